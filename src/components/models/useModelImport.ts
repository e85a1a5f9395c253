import { MODEL_ERROR_TEXTS } from '../../models';
import { useActionRunner, useRuntime } from '../../state';

/** Returns a function that opens the system's file picker and imports the choice as one model. */
export function useModelImport(onStart: () => void): () => void {
  const { modelLibrary, services } = useRuntime();
  const runAction = useActionRunner(MODEL_ERROR_TEXTS);
  return () =>
    runAction(async () => {
      const files = await services.filePicker.pickFiles({
        contentType: 'any',
        allowsMultiple: true,
      });
      if (files.length === 0) return;
      onStart();
      await modelLibrary.importFiles(files);
    });
}
