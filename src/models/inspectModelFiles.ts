import type { FileSystem } from '../native';
import type { LocalFile, ModelFormat, ModelInspection } from './formats/modelFormat';
import { ModelError } from './modelErrors';

/** Finds the first of `formats` that `files` belong to, or throws a ModelError that names the cause. */
export async function inspectModelFiles(
  formats: ModelFormat[],
  files: LocalFile[],
  fileSystem: FileSystem
): Promise<ModelInspection & { format: string }> {
  for (const format of formats) {
    const inspection = await format.inspectFiles(files, fileSystem);
    if (inspection) return { ...inspection, format: format.id };
  }
  throw new ModelError('not_gguf', `No model format matches the ${files.length} given files`);
}
