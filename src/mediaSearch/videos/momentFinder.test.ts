import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startWithModel, writeVideo } from '../../../test/support/mediaSearch';
import { writePickedFile } from '../../../test/support/testPhone';
import { findMoments } from './findMoments';
import { listSampleTimesSec } from './sampleTimes';
import { findVideo } from './videoCache';

async function startFinder(onFrame = () => undefined) {
  const sampledTimesSec = [];
  const app = await startWithModel(({ frameSampler }) => ({
    frameSampler: {
      ...frameSampler,
      writeFrame(uri, timeSec, path) {
        sampledTimesSec.push(timeSec);
        onFrame(timeSec);
        return frameSampler.writeFrame(uri, timeSec, path);
      },
    },
  }));
  const getVideo = () =>
    findVideo(app.database, app.momentFinder.store.getState().openVideo.videoId);
  async function searchVideo(text) {
    const { moments, hasGoodMatch } = await findMoments(
      app.database,
      await getVideo(),
      await app.embedQuery(text)
    );
    return { hasGoodMatch, ranges: moments.map(moment => [moment.startSec, moment.endSec]) };
  }
  return { ...app, ...app.momentFinder, sampledTimesSec, getVideo, searchVideo };
}

it('merges neighboring matches, and keeps distant ones apart', async () => {
  const { sampleVideo, searchVideo } = await startFinder();

  await sampleVideo(
    writeVideo([
      ['forest', 2],
      ['beach', 4],
      ['city', 5],
      ['beach', 6],
      ['snow', 10],
      ['beach', 12],
    ])
  );

  expect(await searchVideo('beach')).toEqual({
    hasGoodMatch: true,
    ranges: [
      [2, 5],
      [10, 11],
    ],
  });
});

it('reports no good match for a scene that the video lacks', async () => {
  const { sampleVideo, searchVideo } = await startFinder();

  await sampleVideo(writeVideo([['forest', 2]]));

  expect(await searchVideo('beach')).toMatchObject({ hasGoodMatch: false });
});

it.each([
  ['shorter than a second', [['beach', 0.4]], {}],
  ['in portrait', [['beach', 1]], { width: 36, height: 64 }],
  ['whose sound outlasts its picture', [['beach', 1]], { durationSec: 3 }],
])('searches a video %s', async (_name, shots, properties) => {
  const { sampleVideo, searchVideo } = await startFinder();

  await sampleVideo(writeVideo(shots, properties));

  expect(await searchVideo('beach')).toEqual({ hasGoodMatch: true, ranges: [[0, 0]] });
});

it('spreads 1,800 frames over a two-hour video', () => {
  const timesSec = listSampleTimesSec(7200);

  expect([timesSec.length, timesSec[1], timesSec.at(-1)]).toEqual([1800, 4, 7196]);
});

it('reads only the first frame of a video that is picked again', async () => {
  const { sampleVideo, closeVideo, sampledTimesSec } = await startFinder();
  await sampleVideo(writeVideo([['beach', 5]]));
  await closeVideo();
  sampledTimesSec.length = 0;

  await sampleVideo(writeVideo([['beach', 5]]));

  expect(sampledTimesSec).toEqual([0]);
});

it('keeps the finished batches when canceled', async () => {
  const finder = await startFinder(timeSec => timeSec === 5 && finder.cancelSampling());

  await finder.sampleVideo(writeVideo([['beach', 20]]));

  expect(await finder.getVideo()).toMatchObject({ sampledCount: 4 });
  expect(finder.store.getState()).toMatchObject({ isWorking: false, errorCode: null });
});

it('stops when the video becomes unreadable, and caches no gap', async () => {
  const file = writeVideo([['beach', 20]]);
  const finder = await startFinder(timeSec => timeSec === 5 && writeFileSync(file.uri, ''));

  await finder.sampleVideo(file);

  expect(finder.store.getState().errorCode).toBe('video_unsupported');
  expect(await finder.getVideo()).toMatchObject({ sampledCount: 4 });
});

it('reports a file that is not a video', async () => {
  const { sampleVideo, store } = await startFinder();

  await sampleVideo(writePickedFile('notes.mp4', 'text'));

  expect(store.getState()).toEqual({
    openVideo: null,
    isWorking: false,
    errorCode: 'video_unsupported',
  });
});

it('keeps the frames of three videos', async () => {
  const { phone, sampleVideo } = await startFinder();

  for (const scene of ['beach', 'forest', 'snow', 'city'])
    await sampleVideo(writeVideo([[scene, 1]]));

  expect(readdirSync(join(phone.rootDirectory, 'videoFrames'))).toHaveLength(3);
});
