import type { OnnxSignature } from '../../inference/onnx/readOnnxSignature';
import type { FileSystem } from '../../native';
import { ModelError } from '../modelErrors';
import { convertToModelErrors } from './inspection';
import type { LocalFile } from './modelFormat';

export type OnnxFile = OnnxSignature & { file: LocalFile };

/** Returns the ONNX models among `files`. */
export async function readOnnxFiles(
  files: LocalFile[],
  fileSystem: FileSystem
): Promise<OnnxFile[]> {
  const { readOnnxSignature } = await import('../../inference/onnx/readOnnxSignature');
  const onnxFiles: OnnxFile[] = [];
  for (const file of files) {
    const signature = await convertToModelErrors(() =>
      readOnnxSignature(fileSystem, file.localPath)
    );
    if (signature) onnxFiles.push({ ...signature, file });
  }
  return onnxFiles;
}

/** Files are stored under new names, which would break a reference from one to another. */
export function assertSelfContained({ hasExternalData, file }: OnnxFile): void {
  if (hasExternalData)
    throw new ModelError('unsupported_architecture', `${file.localPath} refers to external data`);
}
