import { createSilence, readClip } from '../../../dev/fakes/fakeAudio';
import { createNodeBundledModels } from '../../../dev/node/nodeBundledModels';
import { createNodeOnnxBinding } from '../../../dev/node/nodeOnnxBinding';
import { createNoise } from '../../../test/support/speech';
import { SAMPLE_RATE } from '../../native';
import { joinSamples } from '../audio/samples';
import { openSpeechDetector } from './speechDetector';

async function detectChunks(parts: Float32Array[], maxChunkSec = 29) {
  const detector = await openSpeechDetector(
    { bundledModels: createNodeBundledModels(), onnx: createNodeOnnxBinding() },
    { pauseSec: 0.7, maxChunkSec }
  );
  const chunks = await detector.addSamples(joinSamples([...parts, createSilence(1.5)]));
  await detector.release();
  return chunks.map(({ startSec, samples }) => ({
    startSec,
    endSec: startSec + samples.length / SAMPLE_RATE,
  }));
}

it.each(['question', 'word', 'german'] as const)(
  'finds the clip "%s" between silences',
  async name => {
    const clip = await readClip(name);
    const chunks = await detectChunks([createSilence(2), clip]);

    expect(chunks).toHaveLength(1);
    expect(chunks[0].startSec).toBeGreaterThan(1.5);
    expect(chunks[0].startSec).toBeLessThanOrEqual(2);
    expect(chunks[0].endSec).toBeCloseTo(2 + clip.length / SAMPLE_RATE, 0);
  }
);

it('finds nothing in silence', async () => {
  expect(await detectChunks([createSilence(5)])).toEqual([]);
});

it('finds nothing in loud noise', async () => {
  expect(await detectChunks([createNoise(5)])).toEqual([]);
});

it('finds speech under noise', async () => {
  const noise = createNoise(5);
  const clip = (await readClip('question')).map((value, index) => value + noise[index] / 5);
  expect(await detectChunks([clip])).toHaveLength(1);
});

it('cuts continuous speech between two sentences, and drops none of it', async () => {
  const clip = await readClip('question');
  const [first, second] = await detectChunks([clip, clip, clip], 5.5);

  expect(first.endSec).toBeCloseTo((2 * clip.length) / SAMPLE_RATE, 0);
  expect(second.startSec).toBeCloseTo(first.endSec);
});
