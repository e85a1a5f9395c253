import { readLineWithLinks } from './readLineWithLinks';

function createReader(...texts) {
  return jest.fn(async () => ({ text: texts.shift(), confidence: 1 }));
}

it.each([
  ['without a link', 'See you soon'],
  ['in Devanagari', 'यहाँ देखें shop.com'],
])('reads a line %s only as it is', async (_description, text) => {
  const readLine = createReader(text);

  await readLineWithLinks(readLine);

  expect(readLine.mock.calls).toEqual([[expect.objectContaining({ erasesUnderline: false })]]);
});

it('takes the reading of a link that two widths agree on', async () => {
  const readLine = createReader('biling.com', 'biling.com', 'billing.com', 'billing.com');

  expect((await readLineWithLinks(readLine)).text).toBe('billing.com');
});
