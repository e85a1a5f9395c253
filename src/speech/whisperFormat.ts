import { ModelError, type ModelFormat } from '../models';
import { assertTensorsComplete, readWhisperHeader, type WhisperHeader } from './whisperHeader';

/** `FileSystem.readBytes` takes no larger offset, and no phone runs a larger Whisper. */
const MAX_MODEL_BYTES = 2 ** 31;
const SIZE_BY_LAYER_COUNT: Record<number, string | undefined> = {
  4: 'Tiny',
  6: 'Base',
  12: 'Small',
  24: 'Medium',
  32: 'Large',
};

function getModelName({ encoderLayerCount, isMultilingual }: WhisperHeader): string | null {
  const size = SIZE_BY_LAYER_COUNT[encoderLayerCount];
  return size ? `Whisper ${size}${isMultilingual ? '' : ' (English)'}` : null;
}

export const whisperFormat: ModelFormat = {
  id: 'whisper',
  kinds: ['speech_to_text'],
  filesHint: 'One whisper.cpp file, such as ggml-base.bin.',
  listFileSets: repositoryFiles =>
    repositoryFiles
      .filter(({ name }) => /(^|\/)ggml-(?!silero)[^/]*\.bin$/i.test(name))
      .filter(({ sizeBytes }) => sizeBytes < MAX_MODEL_BYTES)
      .map(file => [file]),
  async inspectFiles(files, fileSystem) {
    const [weights] = files;
    const header = await readWhisperHeader(fileSystem, weights.localPath);
    if (!header) return null;
    if (files.length > 1)
      throw new ModelError('multiple_models', `Got ${files.length} files, expected 1`);
    if (weights.sizeBytes >= MAX_MODEL_BYTES) {
      throw new ModelError(
        'insufficient_memory',
        `sizeBytes is ${weights.sizeBytes}, expected below ${MAX_MODEL_BYTES}`
      );
    }
    await assertTensorsComplete(fileSystem, weights.localPath, weights.sizeBytes, header);
    return {
      kind: 'speech_to_text',
      name: getModelName(header),
      quant: header.quant,
      contextLength: null,
      filesByRole: { weights },
    };
  },
};
