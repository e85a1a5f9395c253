import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { getErrorCodeText } from '../../common';
import { Notice, Screen, ScrollContent, spacing, Touchable, useFontScale } from '../../design';
import { SPEECH_ERROR_TEXTS, type VoiceSession } from '../../speech';
import { RoundButton } from '../speech/RoundButton';
import { Orb } from './Orb';
import { VoiceCaption } from './VoiceCaption';

const MAX_ORB_SIZE = 380;
const ORB_HEIGHT_RATIO = 0.38;

interface VoiceConversationProps {
  header: ReactNode;
  session: VoiceSession;
}

export function VoiceConversation({ header, session }: VoiceConversationProps): ReactElement {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const phase = useStore(session.state, state => state.phase);
  const errorCode = useStore(session.state, state => state.errorCode);
  const endAction = { label: 'End conversation', onPress: () => navigation.goBack() };
  const interruptAction = { label: 'Interrupt', onPress: session.interruptReply };
  const orbAction = {
    starting: endAction,
    listening: endAction,
    thinking: interruptAction,
    speaking: interruptAction,
    paused: { label: 'Keep talking', onPress: session.startListening },
  }[phase];

  const footer = (
    <>
      {errorCode && <Notice text={getErrorCodeText(errorCode, SPEECH_ERROR_TEXTS)} />}
      <View style={styles.controls}>
        {phase === 'paused' ? (
          <RoundButton
            isPrimary
            icon="microphone"
            label="Resume"
            onPress={session.startListening}
          />
        ) : (
          <RoundButton icon="microphone-off" label="Pause" onPress={session.pauseSession} />
        )}
        <RoundButton icon="close" label="End" color="danger" onPress={endAction.onPress} />
      </View>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent contentContainerStyle={styles.content}>
        <Touchable aria-label={orbAction.label} onPress={orbAction.onPress} style={styles.orb}>
          <Orb
            session={session}
            phase={phase}
            size={Math.min(
              MAX_ORB_SIZE,
              width - spacing.xxxl,
              (height * ORB_HEIGHT_RATIO) / fontScale
            )}
          />
        </Touchable>
        <VoiceCaption session={session} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: 0 },
  orb: { alignSelf: 'center' },
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.md,
  },
});
