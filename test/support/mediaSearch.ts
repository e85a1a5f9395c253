import { createFakePhotoLibrary } from '../../dev/fakes/fakePhotoLibrary';
import { importSampleClipModel } from '../../dev/scenarios/mediaSearch';
import { searchPhotos } from '../../src/mediaSearch';
import { createTestPhone, writePickedFile } from './testPhone';

/** Gives the app `photos`, and records in `readAssetIds` each one that it reads. */
export function createLibraryOverrides(photos, readAssetIds = [], beforeRead = () => undefined) {
  return ({ fileSystem }) => {
    const library = createFakePhotoLibrary(fileSystem, photos);
    async function writePhotoCopy(assetId, ...rest) {
      readAssetIds.push(assetId);
      await beforeRead(readAssetIds.length);
      return library.writePhotoCopy(assetId, ...rest);
    }
    return { photoLibrary: { ...library, writePhotoCopy } };
  };
}

export async function startWithModel(overrides) {
  const phone = createTestPhone();
  const runtime = await phone.startRuntime(overrides);
  const model = await importSampleClipModel(runtime);
  return { phone, runtime, model, database: runtime.database, ...runtime.mediaSearch };
}

export async function startWithIndex(overrides) {
  const app = await startWithModel(overrides);
  await app.photoIndexer.enableIndexing();
  await app.photoIndexer.refreshIndex();
  return app;
}

export async function listGoodAssetIds({ database, embedQuery }, text) {
  const matches = await searchPhotos(database, await embedQuery(text));
  return matches.filter(match => match.isGoodMatch).map(match => match.photo.assetId);
}

/** `shots` are [scene, endSec] pairs for the fake frame sampler. */
export function writeVideo(shots, properties = {}) {
  const video = {
    durationSec: shots.at(-1)[1],
    shots: shots.map(([scene, endSec]) => ({ scene, endSec })),
    ...properties,
  };
  return writePickedFile('trip.mp4', JSON.stringify(video));
}
