import { MODEL_ERROR_TEXTS } from '../../models';
import { useActionRunner, useRuntime } from '../../state';

/** Returns a function that opens the system's file picker and imports the choice. */
export function useModelImport(): () => void {
  const { modelLibrary, services } = useRuntime();
  const runAction = useActionRunner(MODEL_ERROR_TEXTS);
  return () =>
    runAction(async () => {
      const files = await services.filePicker.pickFiles({
        contentType: 'any',
        allowsMultiple: false,
      });
      if (files.length > 0) await modelLibrary.importFiles(files);
    });
}
