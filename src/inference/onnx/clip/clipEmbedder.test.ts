import reference from '../../../../test/fixtures/mediaSearch/clip-reference.json';
import { buildClipImages } from '../../../../test/models/clipImages';
import { buildClipFiles, CLIP_FILE_PATHS } from '../../../../test/models/clipModel';
import { registerCleanup } from '../../../../test/support/cleanup';
import { computeMaxDifference, createPipeline } from '../../../../test/support/media';
import { createClipEmbedder } from './clipEmbedder';

/** Pillow rounds a resized image to bytes, whereas the graph keeps floats. */
const RESIZED_TOLERANCE = 1e-3;
const TOLERANCE = 1e-5;

async function loadRandomModel(files = {}) {
  const { dependencies } = createPipeline({ ...buildClipFiles(), ...files });
  const session = await createClipEmbedder(dependencies).loadModel(CLIP_FILE_PATHS);
  registerCleanup(session.release);
  return session;
}

it.each(reference.texts)('embeds the text %j as transformers does', async (text, expected) => {
  const session = await loadRandomModel();

  expect(computeMaxDifference(await session.embedText(text), expected)).toBeLessThan(TOLERANCE);
});

it.each(reference.images)('embeds %s as transformers does', async (fileName, expected) => {
  const session = await loadRandomModel(await buildClipImages());

  expect(computeMaxDifference(await session.embedImage(fileName), expected)).toBeLessThan(
    fileName === 'exact.png' ? TOLERANCE : RESIZED_TOLERANCE
  );
});

it('rejects a file that is not an image with image_unreadable', async () => {
  const session = await loadRandomModel({ 'notes.jpg': 'text' });

  await expect(session.embedImage('notes.jpg')).rejects.toMatchObject({ code: 'image_unreadable' });
});
