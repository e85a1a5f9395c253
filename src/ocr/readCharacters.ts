import type { FileSystem } from '../native';

function splitCharacters(text: string): string[] {
  return text.split(/\r?\n/).filter(line => line !== '');
}

/** A recognizer's classes come from its dictionary file, or else from its own metadata. */
export async function readCharacters(
  fileSystem: FileSystem,
  recognizerPath: string,
  dictionaryPath: string | undefined
): Promise<string[]> {
  if (dictionaryPath) return splitCharacters(await fileSystem.readText(dictionaryPath));
  const { readOnnxMetadata } = await import('../inference/onnx/readOnnxSignature');
  return splitCharacters((await readOnnxMetadata(fileSystem, recognizerPath)).character ?? '');
}
