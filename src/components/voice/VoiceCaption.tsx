import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { spacing, Span, Text } from '../../design';
import type { VoiceSession, VoiceState } from '../../speech';
import { PHASE_COLORS } from './Orb';

const PHASE_TEXTS: Record<VoiceState['phase'], { label: string; hint: string }> = {
  starting: { label: 'Getting ready', hint: '' },
  paused: { label: 'Microphone off', hint: 'Tap the orb to keep talking.' },
  listening: { label: 'Listening', hint: 'Ask anything. Atoll answers when you pause.' },
  thinking: { label: 'Thinking', hint: 'Tap the orb to interrupt.' },
  speaking: { label: 'Speaking', hint: 'Tap the orb to interrupt.' },
};

export function VoiceCaption({ session }: { session: VoiceSession }): ReactElement {
  const { phase, caption, spokenLength, canInterruptByVoice } = useStore(
    session.state,
    useShallow(state => ({ ...state, level: 0 }))
  );
  const { label, hint } = PHASE_TEXTS[phase];
  return (
    <View style={styles.caption}>
      <Text variant="small" font="semibold" color={PHASE_COLORS[phase]} align="center">
        {label}
      </Text>
      {caption !== '' && (
        <Text variant="title" align="center">
          {caption.slice(0, spokenLength)}
          <Span color="textMuted">{caption.slice(spokenLength)}</Span>
        </Text>
      )}
      <Text variant={caption ? 'small' : 'body'} color="textMuted" align="center">
        {phase === 'speaking' && canInterruptByVoice ? 'Speak or tap the orb to interrupt.' : hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of three lines keeps the orb still while captions change.
  caption: { minHeight: 140, gap: spacing.sm, paddingHorizontal: spacing.sm },
});
