import { createNodeFileSystem } from '../../../dev/node/nodeFileSystem';
import { buildChatModel } from '../../../test/models/chatModel';
import { createSeededRandom } from '../../../test/models/seededRandom';
import { createTemporaryDirectory } from '../../../test/support/testPhone';
import { ModelError } from '../modelErrors';
import { describeGgufModel, readGgufHeader, readSpecialTokens } from '.';

async function writeModel(bytes) {
  const fileSystem = createNodeFileSystem(createTemporaryDirectory());
  await fileSystem.writeBytes('model', bytes);
  return fileSystem;
}

it('reads only the start of a large file', async () => {
  const fileSystem = await writeModel(Buffer.concat([buildChatModel(), Buffer.alloc(20e6)]));
  const readBytes = jest.fn(fileSystem.readBytes);

  await readGgufHeader({ ...fileSystem, readBytes }, 'model');

  expect(readBytes.mock.calls).toEqual([['model', 0, 256 * 1024]]);
});

it('reads values that follow a vocabulary of many chunks', async () => {
  const value = Array.from({ length: 100_000 }, (_token, index) => `token${index}`);
  const fileSystem = await writeModel(
    buildChatModel({
      metadata: { large: { type: 'stringArray', value }, last: { type: 'uint32', value: 7 } },
    })
  );

  expect((await readGgufHeader(fileSystem, 'model')).numbers.get('last')).toBe(7);
});

it('lists control tokens and the markers of the chat template as special', async () => {
  const header = await readGgufHeader(await writeModel(buildChatModel()), 'model');

  expect(await readSpecialTokens(header)).toEqual([
    '<|bos|>',
    '<|im_start|>',
    '<|im_end|>',
    '<tool_call>',
    '</tool_call>',
    '<think>',
    '</think>',
  ]);
});

it('throws only ModelError for 500 seeded mutations of the header', async () => {
  const original = buildChatModel();
  const fileSystem = await writeModel(original);
  const getRandom = createSeededRandom(1, 1);
  const errors = [];

  for (let iteration = 0; iteration < 500; iteration++) {
    const bytes = Buffer.from(original);
    bytes[4 + Math.floor(Math.abs(getRandom()) * 6500)] = Math.abs(getRandom()) * 255;
    await fileSystem.writeBytes('model', bytes);
    await readGgufHeader(fileSystem, 'model')
      .then(header => describeGgufModel(header) && readSpecialTokens(header))
      .catch(error => errors.push(error));
  }

  expect(errors.length).toBeGreaterThan(50);
  expect(errors.filter(error => !(error instanceof ModelError))).toEqual([]);
});
