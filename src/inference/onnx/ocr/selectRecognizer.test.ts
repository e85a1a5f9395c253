import { readLinesInAnyScript } from './selectRecognizer';

const LATIN = [
  { text: 'Open daily', confidence: 0.98 },
  { text: 'BbIXOA', confidence: 0.6 },
];
const KOREAN = [
  { text: 'Open daily', confidence: 0.9 },
  { text: '', confidence: 0 },
];
const CYRILLIC = [
  { text: 'Ореn dаilу', confidence: 0.9 },
  { text: 'ВЫХОД', confidence: 0.97 },
];

it('takes each doubtful line from the recognizer of its script', async () => {
  const readings = await readLinesInAnyScript({
    recognizerCount: 3,
    aspectRatios: [5, 3],
    readLine: async (recognizerIndex, lineIndex) =>
      [LATIN, KOREAN, CYRILLIC][recognizerIndex][lineIndex],
  });

  expect(readings.map(reading => reading.text)).toEqual(['Open daily', 'ВЫХОД']);
});

it('loads no other recognizer when every line is certain', async () => {
  const readLine = jest.fn(async () => LATIN[0]);

  await readLinesInAnyScript({ recognizerCount: 3, aspectRatios: [5], readLine });

  expect(readLine.mock.calls).toEqual([[0, 0]]);
});
