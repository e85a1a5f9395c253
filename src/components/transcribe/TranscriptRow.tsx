import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  getAccessibilityActionProps,
  ListRow,
  spacing,
  SwipeRow,
  Text,
  useDialogs,
  type BadgeProps,
} from '../../design';
import type { Transcript, TranscriptSummary } from '../../speech';
import { describeTranscript } from './describeTranscript';
import { useTranscriptActions } from './useTranscriptActions';

const STATUS_BADGES: Partial<Record<Transcript['status'], BadgeProps>> = {
  transcribing: { label: 'Transcribing', tone: 'accent' },
  canceled: { label: 'Unfinished', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function TranscriptRow({ transcript }: { transcript: TranscriptSummary }): ReactElement {
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const actions = useTranscriptActions(transcript);
  const { id, title, excerpt, status } = transcript;
  const badge = STATUS_BADGES[status];
  return (
    <SwipeRow actions={actions}>
      <ListRow
        icon="waveform"
        title={title}
        subtitle={excerpt ?? undefined}
        subtitleLineCount={1}
        onPress={() => navigation.navigate('Transcript', { transcriptId: id })}
        onLongPress={() => showMenu({ title, actions })}
        {...getAccessibilityActionProps(actions)}
      >
        <View style={styles.details}>
          <Text variant="caption" color="textMuted">
            {describeTranscript(transcript)}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
      </ListRow>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: 2,
  },
});
