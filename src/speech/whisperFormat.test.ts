import { importModelBytes } from '../../dev/node/importModelBytes';
import { buildScriptedWhisperModel } from '../../test/models/scriptedWhisperModel';
import { createTestPhone } from '../../test/support/testPhone';
import { whisperFormat } from './whisperFormat';

const MODEL_BYTES = buildScriptedWhisperModel();

async function importBytes(bytes: Uint8Array) {
  return importModelBytes(await createTestPhone().startRuntime(), { 'ggml-test.bin': bytes });
}

it('imports a whisper.cpp file as a speech model', async () => {
  expect(await importBytes(MODEL_BYTES)).toMatchObject({ kind: 'speech_to_text', quant: 'F16' });
});

it.each([20, 100_000, 2_000_000, -1])('refuses a file cut at byte %d', async endIndex => {
  expect(await importBytes(MODEL_BYTES.subarray(0, endIndex))).toMatchObject({
    status: 'incompatible',
    errorCode: 'file_truncated',
  });
});

it('refuses a ggml file of another architecture', async () => {
  const bytes = Buffer.from(MODEL_BYTES);
  bytes.writeUInt32LE(4096, 8);
  expect(await importBytes(bytes)).toMatchObject({
    status: 'incompatible',
    errorCode: 'unsupported_architecture',
  });
});

it('offers each Whisper file of a repository as its own model', () => {
  const files = ['ggml-base.bin', 'ggml-silero-v5.bin', 'pytorch_model.bin'].map(name => ({
    name,
    sizeBytes: 1,
  }));
  expect(whisperFormat.listFileSets(files)).toEqual([[files[0]]]);
});
