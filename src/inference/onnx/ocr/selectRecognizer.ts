import type { Reading } from './readTextBox';

const TRUSTED_CONFIDENCE = 0.85;
const SAMPLE_LINE_COUNT = 3;

/** A recognizer skips the letters of a script that it lacks, so length counts beside confidence. */
function rateReading({ text, confidence }: Reading): number {
  return confidence ** 3 * text.replace(/\s/g, '').length;
}

interface LineSource {
  recognizerCount: number;
  /** Each line's width divided by its height. */
  aspectRatios: number[];
  readLine(recognizerIndex: number, lineIndex: number): Promise<Reading>;
}

/**
 * Reads each line with the first recognizer. When lines are doubtful, the other recognizers compete
 * on the longest of them, and the winner reads all of them again.
 */
export async function readLinesInAnyScript({
  recognizerCount,
  aspectRatios,
  readLine,
}: LineSource): Promise<Reading[]> {
  const readings: Reading[] = [];
  for (const lineIndex of aspectRatios.keys()) readings.push(await readLine(0, lineIndex));

  const doubtfulIndexes = [...readings.keys()]
    .filter(
      index =>
        readings[index].confidence < TRUSTED_CONFIDENCE ||
        readings[index].text.length < aspectRatios[index] / 2
    )
    .sort((left, right) => aspectRatios[right] - aspectRatios[left]);
  const sampleIndexes = doubtfulIndexes.slice(0, SAMPLE_LINE_COUNT);

  let best = {
    recognizerIndex: 0,
    rating: sampleIndexes.reduce((sum, index) => sum + rateReading(readings[index]), 0),
  };
  for (let recognizerIndex = 1; recognizerIndex < recognizerCount; recognizerIndex++) {
    let rating = 0;
    for (const lineIndex of sampleIndexes)
      rating += rateReading(await readLine(recognizerIndex, lineIndex));
    if (rating > best.rating) best = { recognizerIndex, rating };
  }
  if (best.recognizerIndex === 0) return readings;

  for (const lineIndex of doubtfulIndexes) {
    const reading = await readLine(best.recognizerIndex, lineIndex);
    if (rateReading(reading) > rateReading(readings[lineIndex])) readings[lineIndex] = reading;
  }
  return readings;
}
