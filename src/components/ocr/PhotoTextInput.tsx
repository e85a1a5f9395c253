import type { ReactElement } from 'react';
import { getErrorCodeText } from '../../common';
import { Button, MessageCard, Notice, ProgressBar } from '../../design';
import type { PhotoSource } from '../../native';
import { OCR_ERROR_TEXTS } from '../../ocr';
import {
  useActionRunner,
  usePhotoPicker,
  useRuntime,
  useTaskModel,
  useTextTask,
} from '../../state';
import { PermissionCard } from '../app/PermissionCard';
import { ModelRequiredCard } from '../models/ModelRequiredCard';

interface PhotoTextInputProps {
  title: string;
  message: string;
  hasCamera?: boolean;
  onText(text: string): void;
}

/** Lets the user pick or take a photo, and hands back the text in it. */
export function PhotoTextInput({
  title,
  message,
  hasCamera,
  onText,
}: PhotoTextInputProps): ReactElement {
  const { ocr } = useRuntime();
  const model = useTaskModel('ocr');
  const { isCameraDenied, pickPhoto } = usePhotoPicker();
  const runAction = useActionRunner();
  const task = useTextTask();

  async function readPhoto(source: PhotoSource): Promise<void> {
    task.resetTask();
    const photo = await pickPhoto(source);
    if (!photo) return;
    task.startTask(async ({ signal, onProgress }) => {
      const text = await ocr.readPhotoText(photo.uri, {
        signal,
        onProgress: fraction => onProgress({ text: '', fraction }),
      });
      onText(text);
      return text;
    });
  }

  if (model === null)
    return <ModelRequiredCard task="ocr" title="Reading text in photos needs a model" />;
  if (task.status === 'running') {
    return (
      <MessageCard
        icon="text-recognition"
        title="Reading the text…"
        message="The photo stays on this phone."
      >
        <ProgressBar label="Reading the text" fraction={task.fraction} />
        <Button label="Cancel" variant="ghost" onPress={task.resetTask} />
      </MessageCard>
    );
  }

  const libraryButton = (
    <Button
      label={hasCamera ? 'Choose a photo' : 'Choose a screenshot'}
      icon="image-outline"
      variant={hasCamera ? 'secondary' : 'primary'}
      onPress={() => runAction(() => readPhoto('library'))}
    />
  );
  return (
    <>
      {task.status === 'failed' && (
        <Notice text={getErrorCodeText(task.errorCode, OCR_ERROR_TEXTS)} />
      )}
      {isCameraDenied ? (
        <PermissionCard permission="camera">{libraryButton}</PermissionCard>
      ) : (
        <MessageCard icon="text-recognition" title={title} message={message}>
          {hasCamera && (
            <Button
              label="Take a photo"
              icon="camera-outline"
              onPress={() => runAction(() => readPhoto('camera'))}
            />
          )}
          {libraryButton}
        </MessageCard>
      )}
    </>
  );
}
