import { createSeededRandom } from '../../../test/models/seededRandom';
import { createTestPhone } from '../../../test/support/testPhone';
import { photos } from '../../database/schema/mediaSearch';
import { createPhotoIndex, resetPhotoIndex } from './photoQueries';
import { searchPhotos, searchSimilarPhotos, storePhotoEmbeddings } from './photoVectors';

const PHOTO_COUNT = 2000;

/** Every value is positive, so uncentered sign bits could not tell these vectors apart. */
async function storeOffsetVectors() {
  const { database } = await createTestPhone().startRuntime();
  await createPhotoIndex(database);
  await resetPhotoIndex(database, 'model');
  const getRandom = createSeededRandom(1, 0.5);
  const results = Array.from({ length: PHOTO_COUNT }, (_value, photoId) => ({
    photoId,
    embedding: new Float32Array(64).map(() => 1 + getRandom()),
  }));
  await database.insert(photos).values(
    results.map(({ photoId }) => ({
      id: photoId,
      assetId: String(photoId),
      takenAt: new Date(),
      modifiedAt: new Date(),
    }))
  );
  for (let start = 0; start < PHOTO_COUNT; start += 250)
    await storePhotoEmbeddings(database, results.slice(start, start + 250));
  return { database, results };
}

it.each([0, 1000, PHOTO_COUNT - 1])(
  'ranks photo %i first for its own vector among vectors with a shared offset',
  async photoId => {
    const { database, results } = await storeOffsetVectors();

    const [best] = await searchPhotos(database, {
      modelId: 'model',
      embedding: results[photoId].embedding,
      neutralEmbedding: null,
    });

    expect(best.photo.id).toBe(photoId);
  }
);

it('finds nothing for a query of another model', async () => {
  const { database } = await storeOffsetVectors();

  expect(
    await searchPhotos(database, {
      modelId: 'other',
      embedding: new Float32Array(8),
      neutralEmbedding: null,
    })
  ).toEqual([]);
});

it('leaves a photo out of its own similar photos', async () => {
  const { database } = await storeOffsetVectors();

  const matches = await searchSimilarPhotos(database, 7);

  expect(matches.length).toBeGreaterThan(0);
  expect(matches.map(match => match.photo.id)).not.toContain(7);
});
