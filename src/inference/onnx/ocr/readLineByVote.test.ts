import { readLineByVote } from './readLineByVote';

function createReader(...texts) {
  return jest.fn(async () => ({ text: texts.shift(), confidence: 1 }));
}

it('reads a line without a link once', async () => {
  const readAtWidth = createReader('See you soon');

  await readLineByVote(readAtWidth);

  expect(readAtWidth).toHaveBeenCalledTimes(1);
});

it('takes the reading of a link that two widths agree on', async () => {
  const reading = await readLineByVote(createReader('biling.com', 'billing.com', 'billing.com'));

  expect(reading.text).toBe('billing.com');
});
