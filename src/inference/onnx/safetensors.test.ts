import { buildRandomSafetensors } from '../../../test/models/randomSafetensors';
import {
  collectErrors,
  createSingleFileSystem,
  listMutations,
} from '../../../test/support/mutateBytes';
import { readSafetensorsIndex } from './safetensors';

const ORIGINAL = buildRandomSafetensors({
  'a.weight': [16, 12],
  'a.bias': [16],
  'b.weight': [100],
});
const MUTATIONS = listMutations(ORIGINAL, 2000, 8 + ORIGINAL.readUInt32LE(0));

function readIndex(bytes) {
  return readSafetensorsIndex(createSingleFileSystem(bytes, 8e6), 'model');
}

it('throws only AppError for seeded mutations of the header', async () => {
  const errors = await collectErrors(MUTATIONS, readIndex);

  expect(errors.typed.length).toBeGreaterThan(500);
  expect(errors.untyped).toEqual([]);
});

it('accepts only whole shapes, and byte ranges within the file', async () => {
  for (const bytes of MUTATIONS) {
    const index = await readIndex(bytes).catch(() => null);
    for (const {
      shape,
      data_offsets: [start, end],
    } of index?.entries.values() ?? []) {
      const sizes = [...shape, start, end - start, bytes.length - index.dataOffset - end];
      expect(sizes.filter(size => !Number.isInteger(size) || size < 0)).toEqual([]);
    }
  }
});
