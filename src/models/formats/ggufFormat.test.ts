import { importModelBytes } from '../../../dev/node/importModelBytes';
import { buildChatModel } from '../../../test/models/chatModel';
import { buildProjector } from '../../../test/models/projectorModel';
import { createTestPhone } from '../../../test/support/testPhone';
import { getModelFilePaths } from '..';

const weights = buildChatModel();
const foreignProjector = buildProjector({
  'general.type': { type: 'string', value: 'mmproj' },
  'clip.vision.projection_dim': { type: 'uint32', value: 7 },
});

it('pairs imported weights and projector by content, whatever their names and order', async () => {
  const runtime = await createTestPhone().startRuntime();

  const { id, kind } = await importModelBytes(runtime, {
    'a.gguf': buildProjector(),
    'b.gguf': weights,
  });

  expect(kind).toBe('vision');
  expect(await getModelFilePaths(runtime.database, runtime.services.fileSystem, id)).toEqual({
    projector: `models/${id}/file-0`,
    weights: `models/${id}/file-1`,
  });
});

it.each([
  ['projector_only', { 'mmproj.gguf': buildProjector() }],
  ['projector_mismatch', { 'a.gguf': weights, 'mmproj.gguf': foreignProjector }],
  ['multiple_models', { 'a.gguf': weights, 'b.gguf': weights }],
])('marks an import incompatible with %s', async (errorCode, files) => {
  const runtime = await createTestPhone().startRuntime();

  expect(await importModelBytes(runtime, files)).toMatchObject({
    status: 'incompatible',
    errorCode,
  });
});
