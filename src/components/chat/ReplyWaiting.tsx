import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ActiveReply } from '../../chat';
import { ProgressBar, spacing, Spinner, Text } from '../../design';

const PHASE_TEXTS: Record<Exclude<ActiveReply['phase'], 'calling_tool'>, string> = {
  searching: 'Searching the web…',
  loading: 'Loading the model…',
  summarizing: 'Reading the whole document…',
  generating: 'Reading…',
};

/** Shows what a reply is doing before its first token. */
export function ReplyWaiting({
  liveReply,
}: {
  liveReply: ActiveReply | null;
}): ReactElement | null {
  // The call's own card shows that it runs.
  if (liveReply?.phase === 'calling_tool') return null;
  const text = PHASE_TEXTS[liveReply?.phase ?? 'loading'];
  return (
    <>
      <View style={styles.row}>
        <Spinner color="textMuted" label={text} />
        <Text variant="small" color="textMuted" style={styles.text}>
          {text}
        </Text>
      </View>
      {liveReply?.summaryFraction !== undefined && (
        <ProgressBar label={text} fraction={liveReply.summaryFraction} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
