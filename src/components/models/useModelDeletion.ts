import { useDialogs } from '../../design';
import type { Model } from '../../models';
import { useActionRunner, useRuntime } from '../../state';

/** Returns a function that deletes `model` after confirmation. */
export function useModelDeletion(model: Model): () => void {
  const { modelLibrary } = useRuntime();
  const { confirmAction } = useDialogs();
  const runAction = useActionRunner();
  const isReady = model.status === 'ready';
  return () =>
    runAction(async () => {
      const isConfirmed = await confirmAction({
        title: `Delete ${model.name}?`,
        message: isReady
          ? 'The model is removed from this phone. Your chats stay.'
          : 'What has been downloaded so far is removed from this phone.',
        confirmLabel: isReady ? 'Delete model' : 'Delete download',
        isDestructive: true,
      });
      if (isConfirmed) await modelLibrary.deleteModel(model.id);
    });
}
