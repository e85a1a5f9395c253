// The tokenizers, safetensors and WAV have their property tests beside their modules.

import { CODE_REPLY, DINNER_REPLY } from '../../dev/fakes/sampleReplies/chatReplies';
import {
  formatEditBlock,
  formatFileBlocks,
  SAMPLE_APP_FILES,
} from '../../dev/fakes/sampleReplies/vibecodeReplies';
import { readOnnxMetadata, readOnnxSignature } from '../../src/inference/onnx/readOnnxSignature';
import { createStreamingParser } from '../../src/markdown';
import { describeGgufModel, readGgufHeader, readSpecialTokens } from '../../src/models/gguf';
import { whisperFormat } from '../../src/speech';
import { applyModelOutput } from '../../src/vibecode/applyModelOutput';
import { buildChatModel } from '../models/chatModel';
import { buildDepthModel } from '../models/mediaModels';
import { buildScriptedWhisperModel } from '../models/scriptedWhisperModel';
import { collectErrors, createSingleFileSystem, listMutations } from '../support/mutateBytes';

/** A larger read throws an untyped error, so a length from the file cannot size a buffer. */
const MAX_READ_BYTES = 2 ** 20;
const GGUF_HEADER_BYTES = 6500;
const WHISPER_HEADER_BYTES = 56;
const TOKEN_LENGTH = 16;

function openBytes(bytes: Buffer) {
  return createSingleFileSystem(bytes, MAX_READ_BYTES);
}

it('GGUF: throws only AppError for truncated and mutated headers', async () => {
  const mutations = listMutations(buildChatModel(), 200, GGUF_HEADER_BYTES);

  const errors = await collectErrors(mutations, async bytes => {
    const header = await readGgufHeader(openBytes(bytes), 'model');
    return header && [describeGgufModel(header), await readSpecialTokens(header)];
  });

  expect(errors.typed.length).toBeGreaterThan(50);
  expect(errors.untyped).toEqual([]);
});

it('Whisper: throws only AppError for truncated and mutated headers', async () => {
  const mutations = listMutations(buildScriptedWhisperModel(), 40, WHISPER_HEADER_BYTES);

  const errors = await collectErrors(mutations, bytes =>
    whisperFormat.inspectFiles(
      [{ name: 'ggml.bin', localPath: 'model', sizeBytes: bytes.length }],
      openBytes(bytes)
    )
  );

  expect(errors.typed.length).toBeGreaterThan(10);
  expect(errors.untyped).toEqual([]);
});

it('ONNX: throws only AppError for truncated and mutated models', async () => {
  const errors = await collectErrors(listMutations(buildDepthModel(), 1000), async bytes => {
    // An import reads the metadata only of a file that has a signature.
    if (await readOnnxSignature(openBytes(bytes), 'model'))
      await readOnnxMetadata(openBytes(bytes), 'model');
  });

  expect(errors.typed.length).toBeGreaterThan(100);
  expect(errors.untyped).toEqual([]);
});

it('streamed markdown: throws nothing for truncated and mutated answers', async () => {
  const mutations = listMutations(Buffer.from(`${DINNER_REPLY}\n\n${CODE_REPLY}`), 60);

  const errors = await collectErrors(mutations, bytes => {
    const parseStream = createStreamingParser();
    const text = String(bytes);
    for (let length = 0; length < text.length; length += TOKEN_LENGTH)
      parseStream(text.slice(0, length));
  });

  expect(errors).toEqual({ typed: [], untyped: [] });
});

it('code edits: throws only AppError for truncated and mutated output', async () => {
  const edit = formatEditBlock('app.js', 'const GOAL = 8;', 'const GOAL = 9;');
  const output = Buffer.from(`${edit}\n${formatFileBlocks({ 'b.css': 'a {}\n' })}`);

  const errors = await collectErrors(listMutations(output, 1000), bytes =>
    applyModelOutput(SAMPLE_APP_FILES, String(bytes))
  );

  expect(errors.typed.length).toBeGreaterThan(100);
  expect(errors.untyped).toEqual([]);
});
