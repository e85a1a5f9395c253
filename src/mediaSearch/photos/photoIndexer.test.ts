import { createSamplePhotos } from '../../../dev/fakes/fakePhotoLibrary';
import { importSampleClipModel } from '../../../dev/scenarios/mediaSearch';
import {
  createLibraryOverrides,
  listGoodAssetIds,
  startWithIndex,
  startWithModel,
} from '../../../test/support/mediaSearch';
import { waitUntil } from '../../../test/support/waitUntil';
import { setTaskDefault } from '../../models';
import { countPhotos, findPhotoIndex } from './photoQueries';

const NEVER = new Promise(() => undefined);

function waitForCounts(database, expected) {
  return waitUntil(async () => {
    const counts = await countPhotos(database);
    return Object.entries(expected).every(([status, count]) => counts[status] === count);
  });
}

it('reads no photo until the user turns indexing on', async () => {
  const readAssetIds = [];
  const { phone, photoIndexer } = await startWithModel(
    createLibraryOverrides(createSamplePhotos(2), readAssetIds)
  );
  phone.state.setState({ permissionStatuses: { photos: 'granted' } });

  await photoIndexer.refreshIndex();

  expect(readAssetIds).toEqual([]);
});

it('indexes newest first, whatever order the library lists', async () => {
  const photos = createSamplePhotos(22);
  const readAssetIds = [];

  await startWithIndex(createLibraryOverrides([...photos].reverse(), readAssetIds));

  expect(readAssetIds).toEqual(photos.map(photo => photo.assetId));
});

it('skips and counts a photo that is only in the cloud', async () => {
  const photos = createSamplePhotos(3);
  photos[1].localCopy = 'none';

  const { database } = await startWithIndex(createLibraryOverrides(photos));

  expect(await countPhotos(database)).toEqual({ indexed: 2, skipped: 1, pending: 0 });
});

it('indexes a skipped photo on retry once it is on the phone', async () => {
  const photos = [{ ...createSamplePhotos(1)[0], localCopy: 'none' }];
  const { database, photoIndexer } = await startWithIndex(createLibraryOverrides(photos));
  delete photos[0].localCopy;

  await photoIndexer.retrySkippedPhotos();
  await photoIndexer.refreshIndex();

  expect(await countPhotos(database)).toMatchObject({ indexed: 1 });
});

it('stops with an error instead of skipping photos when the disk is full', async () => {
  const { database, photoIndexer } = await startWithIndex(
    createLibraryOverrides(createSamplePhotos(2), [], () => Promise.reject(new Error('ENOSPC')))
  );

  expect(photoIndexer.store.getState().errorCode).toBe('disk_full');
  expect(await countPhotos(database)).toMatchObject({ pending: 2 });
});

it('notices added and deleted photos on return to the foreground', async () => {
  const photos = createSamplePhotos(6);
  const app = await startWithIndex(createLibraryOverrides(photos));
  app.phone.state.setState({ isForeground: false });
  photos.push({ ...photos.pop(), assetId: 'new-beach' });

  app.phone.state.setState({ isForeground: true });

  await waitUntil(async () => (await listGoodAssetIds(app, 'beach')).includes('new-beach'));
  expect(await listGoodAssetIds(app, 'beach')).toEqual(['new-beach']);
});

it('indexes only an edited photo again', async () => {
  const photos = createSamplePhotos(3);
  const readAssetIds = [];
  const app = await startWithIndex(createLibraryOverrides(photos, readAssetIds));
  Object.assign(photos[1], { scene: 'beach', modifiedAtMs: Date.now() });

  await app.photoIndexer.refreshIndex();

  expect(readAssetIds.slice(3)).toEqual(['asset-1']);
  expect(await listGoodAssetIds(app, 'beach')).toEqual(['asset-1']);
});

it('keeps photos that one listing omitted', async () => {
  const photos = createSamplePhotos(3);
  const listings = [];
  const { database, photoIndexer } = await startWithIndex(services => {
    const { photoLibrary } = createLibraryOverrides(photos)(services);
    return {
      photoLibrary: {
        ...photoLibrary,
        listPhotos: async cursor => listings.pop() ?? photoLibrary.listPhotos(cursor),
      },
    };
  });
  listings.push({ photos: [], nextCursor: null });

  await photoIndexer.refreshIndex();

  expect(await countPhotos(database)).toMatchObject({ indexed: 3 });
});

it('resumes after a kill without reading finished batches again', async () => {
  const photos = createSamplePhotos(20);
  const firstReadIds = [];
  const { phone, photoIndexer } = await startWithModel(
    createLibraryOverrides(photos, firstReadIds, count => count === 18 && NEVER)
  );
  await photoIndexer.enableIndexing();
  await waitUntil(() => firstReadIds.length === 18);
  const secondReadIds = [];

  const { database } = await phone.startRuntime(createLibraryOverrides(photos, secondReadIds));

  await waitForCounts(database, { indexed: 20 });
  expect(secondReadIds).toEqual(['asset-16', 'asset-17', 'asset-18', 'asset-19']);
});

it('stays paused after a restart', async () => {
  const photos = createSamplePhotos(1);
  const { phone, photoIndexer } = await startWithIndex(createLibraryOverrides(photos));
  await photoIndexer.setPaused(true);

  const { database, mediaSearch } = await phone.startRuntime(
    createLibraryOverrides(createSamplePhotos(4))
  );
  await mediaSearch.photoIndexer.refreshIndex();

  expect(await countPhotos(database)).toMatchObject({ indexed: 1, pending: 3 });
});

it('yields to another model after the current photo, then continues', async () => {
  const readAssetIds = [];
  const app = await startWithModel(
    createLibraryOverrides(createSamplePhotos(6), readAssetIds, count => {
      if (count === 2) void runChat();
    })
  );
  let readCountAfterChat;
  function runChat() {
    const request = {
      modelId: 'chat',
      planLoad: async () => ({
        memoryBytes: 1,
        loadSession: async () => ({ release: async () => undefined }),
      }),
    };
    return app.runtime.scheduler.registerEngine().runWithModel(request, async () => {
      await waitForCounts(app.database, { indexed: 2 });
      readCountAfterChat = readAssetIds.length;
    });
  }

  await app.photoIndexer.enableIndexing();

  await waitForCounts(app.database, { indexed: 6 });
  expect(readCountAfterChat).toBe(2);
});

it('reindexes when the default model changes', async () => {
  const readAssetIds = [];
  const { runtime, database } = await startWithIndex(
    createLibraryOverrides(createSamplePhotos(2), readAssetIds)
  );
  const otherModel = await importSampleClipModel(runtime);

  await setTaskDefault(database, 'photo_search', otherModel.id);

  await waitUntil(() => readAssetIds.length === 4);
  await waitForCounts(database, { indexed: 2 });
  expect(await findPhotoIndex(database)).toMatchObject({ modelId: otherModel.id });
});

it('deletes the index when access is withdrawn', async () => {
  const app = await startWithIndex(createLibraryOverrides(createSamplePhotos(6)));
  app.phone.state.setState({ permissionStatuses: { photos: 'denied' } });

  await app.photoIndexer.refreshIndex();

  expect(await listGoodAssetIds(app, 'beach')).toEqual([]);
});
