export const MODELS_DIRECTORY = 'models';

export function getModelDirectory(modelId: string): string {
  return `${MODELS_DIRECTORY}/${modelId}`;
}

/** Picked names and hub paths are untrusted, so files are numbered. */
export function getModelFilePath(modelId: string, fileIndex: number): string {
  return `${getModelDirectory(modelId)}/file-${fileIndex}`;
}

export function sumSizeBytes(files: { sizeBytes: number | null }[]): number {
  return files.reduce((total, file) => total + (file.sizeBytes ?? 0), 0);
}
