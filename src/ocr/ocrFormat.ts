import {
  assertSelfContained,
  listFileSet,
  ModelError,
  readOnnxFiles,
  type LocalFile,
  type ModelFormat,
  type OnnxFile,
} from '../models';
import type { FileSystem } from '../native';
import { readCharacters } from './readCharacters';

/** The blank and the space. */
const EXTRA_CLASS_COUNT = 2;
const MAX_DICTIONARY_BYTES = 1_000_000;
const LINE_HEIGHT = 48;

function isDetector({ inputs, outputs }: OnnxFile): boolean {
  return (
    inputs[0]?.shape.length === 4 && outputs[0]?.shape.length === 4 && outputs[0].shape[1] !== 3
  );
}

function isRecognizer({ inputs, outputs }: OnnxFile): boolean {
  return (
    inputs[0]?.shape.length === 4 &&
    (inputs[0].shape[2] ?? LINE_HEIGHT) === LINE_HEIGHT &&
    outputs[0]?.shape.length === 3
  );
}

function getClassCount({ outputs }: OnnxFile): number {
  return outputs[0].shape[2] ?? 0;
}

/** Returns the file with the recognizer's classes, or undefined when it holds them itself. */
async function findDictionary(
  recognizer: OnnxFile,
  candidates: LocalFile[],
  fileSystem: FileSystem
): Promise<LocalFile | undefined> {
  const classCount = getClassCount(recognizer);
  for (const dictionary of [undefined, ...candidates]) {
    const { length } = await readCharacters(
      fileSystem,
      recognizer.file.localPath,
      dictionary?.localPath
    );
    if (length > 0 && (classCount === 0 || length + EXTRA_CLASS_COUNT === classCount))
      return dictionary;
  }
  throw new ModelError(
    'files_missing',
    `No dictionary has ${classCount - EXTRA_CLASS_COUNT} characters`
  );
}

export const ocrFormat: ModelFormat = {
  id: 'pp_ocr',
  kinds: ['ocr'],
  filesHint:
    'A PP-OCR detector and recognizer as .onnx files, with the recognizer’s .txt dictionary.',
  listFileSets: files =>
    listFileSet(files, [/ocr.*det.*\.onnx$/i, /ocr.*rec.*\.onnx$/i, /(dict|keys).*\.txt$/i]),
  async inspectFiles(files, fileSystem) {
    const onnxFiles = files.length > 1 ? await readOnnxFiles(files, fileSystem) : [];
    const detector = onnxFiles.find(isDetector);
    // The recognizer with the most classes covers the most scripts, so it is tried first.
    const recognizers = onnxFiles
      .filter(isRecognizer)
      .sort((left, right) => getClassCount(right) - getClassCount(left));
    if (!detector || recognizers.length === 0) return null;
    onnxFiles.forEach(assertSelfContained);

    const dictionaries = files.filter(
      file => /\.txt$/i.test(file.name) && file.sizeBytes <= MAX_DICTIONARY_BYTES
    );
    const filesByRole: Record<string, LocalFile> = { detector: detector.file };
    for (const [index, recognizer] of recognizers.entries()) {
      filesByRole[`recognizer-${index}`] = recognizer.file;
      const dictionary = await findDictionary(recognizer, dictionaries, fileSystem);
      if (dictionary) filesByRole[`dictionary-${index}`] = dictionary;
    }
    return { kind: 'ocr', name: 'PP-OCR', quant: null, contextLength: null, filesByRole };
  },
};
