import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatTimestamp, getErrorCodeText } from '../../common';
import { MessageCard, Notice, ProgressCard } from '../../design';
import { SPEECH_ERROR_TEXTS, type Transcript } from '../../speech';
import { useActionRunner, useRuntime, useTaskModel } from '../../state';
import { ModelRequiredCard } from '../models/ModelRequiredCard';

export function TranscriptStatus({ transcript }: { transcript: Transcript }): ReactElement | null {
  const { transcripts } = useRuntime().speech;
  const { id, status, errorCode, language, transcribedSec, durationSec } = transcript;
  const percent = useStore(transcripts.progressPercents, percents => percents[id]);
  const model = useTaskModel('transcription');
  const runAction = useActionRunner(SPEECH_ERROR_TEXTS);

  function continueTranscription(): void {
    runAction(() => transcripts.runTranscription(id));
  }

  if (percent !== undefined || status === 'transcribing') {
    const fraction = Math.max(transcribedSec / durationSec, (percent ?? 0) / 100);
    return (
      <ProgressCard
        title="Transcribing"
        fraction={fraction}
        action={{ label: 'Cancel', onPress: () => transcripts.cancelTranscription(id) }}
      />
    );
  }
  if (status === 'done') {
    return language ? null : (
      <MessageCard
        icon="volume-off"
        title="No speech found"
        message="This audio holds only silence or noise. You can still play it below."
      />
    );
  }
  if (model === null)
    return <ModelRequiredCard task="transcription" title="This needs a speech model" />;
  if (status === 'failed') {
    return (
      <Notice
        text={getErrorCodeText(errorCode, SPEECH_ERROR_TEXTS)}
        action={{ label: 'Try again', onPress: continueTranscription }}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="pause-circle-outline"
      text={
        transcribedSec > 0
          ? `Transcribed up to ${formatTimestamp(transcribedSec)}.`
          : 'The audio is saved, but not transcribed yet.'
      }
      action={{ label: 'Continue', onPress: continueTranscription }}
    />
  );
}
