import { importModelBytes } from '../../dev/node/importModelBytes';
import { buildChatModel } from '../../test/models/chatModel';
import { buildRandomBertModel } from '../../test/models/randomBertModel';
import { createTestPhone, writePickedFile } from '../../test/support/testPhone';
import { waitUntil } from '../../test/support/waitUntil';
import { exceedsDeviceMemory, findTaskModel, listModels, setTaskDefault } from '.';

const modelBytes = buildChatModel({ name: 'Tiny', contextLength: 2048 });

function buildModelWith(key, type, value) {
  return buildChatModel({ metadata: { [key]: { type, value } } });
}

it('takes name, quantization and context length from the header', async () => {
  const runtime = await createTestPhone().startRuntime();

  expect(await importModelBytes(runtime, { 'any.bin': modelBytes })).toMatchObject({
    status: 'ready',
    kind: 'llm',
    name: 'Tiny',
    quant: 'F32',
    contextLength: 2048,
  });
});

it('imports a BERT model as an embedding model', async () => {
  const runtime = await createTestPhone().startRuntime();

  expect((await importModelBytes(runtime, { 'bert.gguf': buildRandomBertModel(1) })).kind).toBe(
    'embedding'
  );
});

it.each([
  ['a text file', 'Shopping list', 'not_gguf'],
  ['an empty file', '', 'not_gguf'],
  ['a file cut in its header', modelBytes.subarray(0, 500), 'file_truncated'],
  ['a file cut in its tensors', modelBytes.subarray(0, -1), 'file_truncated'],
  [
    'an unknown architecture',
    buildModelWith('general.architecture', 'string', 'other'),
    'unsupported_architecture',
  ],
  [
    'a LoRA adapter',
    buildModelWith('general.type', 'string', 'adapter'),
    'unsupported_architecture',
  ],
  ['a part of a split model', buildModelWith('split.count', 'uint32', 3), 'split_model'],
  ['a model without blocks', buildModelWith('llama.block_count', 'uint32', 0), 'file_corrupt'],
])('marks %s as incompatible', async (_description, bytes, errorCode) => {
  const runtime = await createTestPhone().startRuntime();

  expect(await importModelBytes(runtime, { 'model.gguf': bytes })).toMatchObject({
    status: 'incompatible',
    errorCode,
  });
});

it('keeps no copy of an incompatible file', async () => {
  const runtime = await createTestPhone().startRuntime();

  await importModelBytes(runtime, { 'model.gguf': 'Shopping list' });

  expect(await runtime.services.fileSystem.listDirectory('models')).toEqual([]);
});

it('refuses a file larger than the free space', async () => {
  const { modelLibrary } = await createTestPhone().startRuntime();
  const file = { ...writePickedFile('model.gguf', modelBytes), sizeBytes: 1e15 };

  await expect(modelLibrary.importFiles([file])).rejects.toMatchObject({
    code: 'insufficient_storage',
  });
});

it('adds no model when the import is canceled', async () => {
  const { database, modelLibrary } = await createTestPhone().startRuntime();

  const importing = modelLibrary.importFiles([writePickedFile('model.gguf', modelBytes)]);
  modelLibrary.activeImports.getState()[0].controller.abort();

  await expect(importing).rejects.toMatchObject({ code: 'aborted' });
  expect(await listModels(database)).toEqual([]);
});

it('keeps the order of running imports when one reports progress', async () => {
  const progressListeners = {};
  const { modelLibrary } = await createTestPhone().startRuntime({
    copyPickedFile: ({ name }, _path, onProgress) =>
      new Promise(() => (progressListeners[name] = onProgress)),
  });
  modelLibrary.importFiles([writePickedFile('first.gguf', modelBytes)]);
  modelLibrary.importFiles([writePickedFile('second.gguf', modelBytes)]);
  await waitUntil(() => progressListeners['first.gguf']);

  progressListeners['first.gguf'](7);

  expect(modelLibrary.activeImports.getState()).toMatchObject([
    { name: 'first.gguf', copiedBytes: 7 },
    { name: 'second.gguf', copiedBytes: 0 },
  ]);
});

it('deletes the partial copy of a killed import at the next launch', async () => {
  const phone = createTestPhone();
  const { modelLibrary, services } = await phone.startRuntime({
    copyPickedFile: () => new Promise(() => {}),
  });
  modelLibrary.importFiles([writePickedFile('model.gguf', modelBytes)]);
  await waitUntil(async () => (await services.fileSystem.listDirectory('models')).length > 0);

  const relaunched = await phone.startRuntime();

  expect(await relaunched.services.fileSystem.listDirectory('models')).toEqual([]);
});

it('falls back to another model when the default is deleted', async () => {
  const runtime = await createTestPhone().startRuntime();
  const first = await importModelBytes(runtime, { 'first.gguf': modelBytes });
  const second = await importModelBytes(runtime, { 'second.gguf': modelBytes });
  await setTaskDefault(runtime.database, 'chat', second.id);

  await runtime.modelLibrary.deleteModel(second.id);

  expect(await findTaskModel(runtime.database, 'chat')).toEqual(first);
});

it.each([
  [5e9, false],
  [5.1e9, true],
])('compares 1.2 times %d bytes with 6 GB of memory', (sizeBytes, expected) => {
  expect(exceedsDeviceMemory(sizeBytes, 6e9)).toBe(expected);
});
