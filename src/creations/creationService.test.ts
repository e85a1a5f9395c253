import sharp from 'sharp';
import { PREMIUM_PHONE_STATE } from '../../dev/fakes/fakePhone';
import { buildSampleDepthFiles } from '../../dev/fakes/sampleMediaModels';
import { importModelBytes } from '../../dev/node/importModelBytes';
import { runJobToEnd, stallTask } from '../../dev/scenarios/create';
import { listCreationFiles, PHOTO_PATH } from '../../test/support/media';
import { createTestPhone, writePickedFile } from '../../test/support/testPhone';
import { waitUntil } from '../../test/support/waitUntil';
import { findCreation, listJobs } from './creationQueries';

const UPSCALE = { type: 'upscale', factor: 2 };
const VIDEO = { type: 'video', durationSec: 3, move: 'orbit' };

/** An upscaler that writes part of its output, then ends as `finishTask` says. */
function overrideUpscaler(finishTask) {
  return ({ fileSystem }) => ({
    upscaler: {
      async upscaleImage(_model, _request, task) {
        await fileSystem.writeText(task.outputPath, 'partial');
        await fileSystem.writeText(`${task.temporaryDirectory}/tile`, 'partial');
        await finishTask(task);
      },
    },
  });
}

const STALLED = overrideUpscaler(task => stallTask(task, { stage: 'upscaling', fraction: 0.5 }));

async function startApp(overrides, phoneState) {
  const phone = createTestPhone(phoneState);
  const runtime = await phone.startRuntime(overrides);
  const photo = await runtime.creations.preparePhoto(
    writePickedFile('photo.png', await sharp(PHOTO_PATH).resize(40).toBuffer()).uri
  );
  return { phone, runtime, creations: runtime.creations, photo };
}

async function startStalledJobs(jobCount) {
  const app = await startApp(STALLED);
  const ids = [];
  while (ids.length < jobCount) ids.push(await app.creations.enqueueJob(UPSCALE, app.photo));
  await waitUntil(() => app.creations.progress.getState()?.fraction === 0.5);
  return { ...app, ids };
}

async function listStatuses({ database }) {
  return (await listJobs(database)).map(job => job.status).join();
}

describe('queue', () => {
  it('runs one job and keeps the others queued', async () => {
    const { runtime } = await startStalledJobs(3);

    expect(await listStatuses(runtime)).toBe('running,queued,queued');
  });

  it('estimates the end of the running job', async () => {
    const startedAt = Date.now();

    const { creations } = await startStalledJobs(1);

    expect(creations.progress.getState().estimatedEndAt).toBeGreaterThan(startedAt + 300);
  });

  it('starts the next job after a cancel', async () => {
    const { runtime, creations, ids } = await startStalledJobs(2);

    await creations.cancelJob(ids[0]);

    await waitUntil(() => creations.progress.getState()?.creationId === ids[1]);
    expect(await listStatuses(runtime)).toBe('canceled,running');
  });

  it('keeps only the source photo of a canceled job, and lets the screen sleep', async () => {
    const { phone, creations, ids } = await startStalledJobs(1);

    await creations.cancelJob(ids[0]);

    expect(listCreationFiles(phone)).toEqual(['source.png']);
    expect(phone.state.getState().keepAwakeCount).toBe(0);
  });

  it('keeps only the source photo of a failed job', async () => {
    const { phone, runtime, photo } = await startApp(
      overrideUpscaler(() => Promise.reject(new Error('ENOSPC')))
    );

    const id = await runJobToEnd(runtime, UPSCALE, photo);

    expect(await findCreation(runtime.database, id)).toMatchObject({
      status: 'failed',
      errorCode: 'disk_full',
    });
    expect(listCreationFiles(phone)).toEqual(['source.png']);
  });

  it('leaves no file when a running job is deleted', async () => {
    const { phone, creations, ids } = await startStalledJobs(1);

    await creations.deleteCreation(ids[0]);

    expect(listCreationFiles(phone)).toEqual([]);
  });

  it('runs a job again that is retried before its cancel has finished', async () => {
    const { runtime, creations, ids } = await startStalledJobs(1);

    await Promise.all([creations.cancelJob(ids[0]), creations.retryJob(ids[0])]);

    await waitUntil(() => creations.progress.getState() !== null);
    expect(await listStatuses(runtime)).toBe('running');
  });

  it('refuses a job that cannot fit in memory', async () => {
    const { runtime, photo } = await startApp(undefined, { totalMemoryBytes: 1e8 });

    const id = await runJobToEnd(runtime, UPSCALE, photo);

    expect(await findCreation(runtime.database, id)).toMatchObject({
      status: 'failed',
      errorCode: 'insufficient_memory',
    });
  });

  it('releases other models before a job', async () => {
    const { runtime, photo } = await startApp();
    const release = jest.fn();
    const plan = { memoryBytes: 1, loadSession: async () => ({ release }) };
    await runtime.scheduler
      .registerEngine()
      .runWithModel({ modelId: 'other', planLoad: async () => plan }, async () => null);

    await runJobToEnd(runtime, UPSCALE, photo);

    expect(release).toHaveBeenCalled();
  });
});

describe('interruption', () => {
  it('cancels the running job in the background, and continues the queue in the foreground', async () => {
    const { phone, runtime, creations } = await startStalledJobs(2);

    phone.state.setState({ isForeground: false });
    await waitUntil(() => creations.progress.getState() === null);
    expect(await listStatuses(runtime)).toBe('canceled,queued');

    phone.state.setState({ isForeground: true });
    await waitUntil(() => creations.progress.getState() !== null);
    expect(await listStatuses(runtime)).toBe('canceled,running');
  });

  it('marks a killed job canceled and deletes its partial output', async () => {
    const { phone } = await startStalledJobs(1);

    const relaunched = await phone.startRuntime();

    expect(await listStatuses(relaunched)).toBe('canceled');
    expect(listCreationFiles(phone)).toEqual(['source.png']);
  });

  it('finishes a killed job on retry', async () => {
    const { phone, ids } = await startStalledJobs(1);
    const relaunched = await phone.startRuntime();

    await relaunched.creations.retryJob(ids[0]);

    await waitUntil(async () => (await listStatuses(relaunched)) === '');
    expect(listCreationFiles(phone).sort()).toEqual(['output.png', 'source.png', 'thumbnail.png']);
  });
});

describe('input', () => {
  it('rejects a factor other than 2 and 4', async () => {
    const { creations, photo } = await startApp();

    await expect(creations.enqueueJob({ ...UPSCALE, factor: 3 }, photo)).rejects.toThrow(/factor/);
  });

  it('rejects a video for a free user', async () => {
    const { creations, photo } = await startApp();

    await expect(creations.enqueueJob(VIDEO, photo)).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  it('sizes a video in whole macroblocks', async () => {
    const { runtime, photo } = await startApp(undefined, PREMIUM_PHONE_STATE);
    await importModelBytes(runtime, buildSampleDepthFiles());

    const id = await runJobToEnd(runtime, VIDEO, photo);

    expect(await findCreation(runtime.database, id)).toMatchObject({
      status: 'done',
      width: 1024,
      height: 816,
    });
  });

  it.each([
    [1024, false],
    [1025, true],
  ])('caps a photo of %i px at 1,024, with isReduced %s', async (width, isReduced) => {
    const { creations } = await startApp();
    const file = writePickedFile(
      'photo.jpg',
      await sharp(PHOTO_PATH).resize(width, 100).toBuffer()
    );

    expect(await creations.preparePhoto(file.uri)).toMatchObject({ width: 1024, isReduced });
  });

  it('turns a photo upright', async () => {
    const { creations } = await startApp();
    const file = writePickedFile(
      'photo.jpg',
      await sharp(PHOTO_PATH).withMetadata({ orientation: 6 }).toBuffer()
    );

    expect(await creations.preparePhoto(file.uri)).toMatchObject({ width: 400, height: 500 });
  });
});
