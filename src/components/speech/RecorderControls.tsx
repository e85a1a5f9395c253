import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../design';
import { SPEECH_ERROR_TEXTS, type Recorder } from '../../speech';
import { useActionRunner } from '../../state';
import { RoundButton } from './RoundButton';

interface RecorderControlsProps {
  recorder: Recorder;
  onDiscard(): void;
  onFinish(): void;
}

export function RecorderControls({
  recorder,
  onDiscard,
  onFinish,
}: RecorderControlsProps): ReactElement {
  const phase = useStore(recorder.state, state => state.phase);
  const runAction = useActionRunner(SPEECH_ERROR_TEXTS);
  return (
    <View style={styles.controls}>
      <RoundButton icon="trash-can-outline" label="Discard" color="danger" onPress={onDiscard} />
      {phase === 'recording' ? (
        <RoundButton
          icon="pause"
          label="Pause"
          onPress={() => runAction(recorder.pauseRecording)}
        />
      ) : (
        <RoundButton
          icon="microphone"
          label="Resume"
          disabled={phase === 'failed'}
          onPress={() => runAction(recorder.resumeRecording)}
        />
      )}
      <RoundButton isPrimary icon="check" label="Done" onPress={onFinish} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'space-evenly', paddingBottom: spacing.md },
});
