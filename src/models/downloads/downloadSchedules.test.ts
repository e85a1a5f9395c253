import { appendFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { createSeededRandom } from '../../../test/models/seededRandom';
import { createDownloadTest, MODEL_BYTES, SEGMENT_BYTES } from '../../../test/support/downloads';
import { waitUntil } from '../../../test/support/waitUntil';
import { DOWNLOAD_ERROR_TEXTS } from '..';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);
const INTERRUPTIONS = ['none', 'pause', 'offline', 'kill', 'kill_in_write'];

function createSchedule(seed) {
  const getRandom = createSeededRandom(seed, 0.5);
  const pickInteger = count => Math.floor((getRandom() + 0.5) * count);
  const pickItem = items => items[pickInteger(items.length)];
  function pickFault() {
    const type = pickItem([
      'drop',
      'drop',
      'status',
      'status',
      'ignore_range',
      'range_as_200',
      'wrong_offset',
      'error_page',
      'corrupt',
      null,
      null,
      null,
    ]);
    if (type === 'drop') return { type, afterBytes: pickInteger(SEGMENT_BYTES) };
    if (type === 'status') return { type, status: pickItem([403, 404, 416, 429, 500, 503]) };
    return type ? { type } : undefined;
  }
  return Array.from({ length: 1 + pickInteger(3) }, () => ({
    faults: Array.from({ length: pickInteger(6) }, pickFault),
    interruption: pickItem(INTERRUPTIONS),
    byteOffset: pickInteger(SEGMENT_BYTES),
  }));
}

/** `hasStopped` reads no table, so that polling it does not slow the download. */
async function startAttempt({ downloads, runtime }, request) {
  // A kill ends the process and not the system, so a commit needs no fsync to survive it.
  await runtime.database.run(sql`PRAGMA synchronous = OFF`);
  let isRunning = true;
  downloads.progress.subscribe(progress => (isRunning = Object.values(progress).some(Boolean)));
  const { id, status } = await downloads.startDownload(request);
  return { id, hasStopped: () => status === 'ready' || !isRunning };
}

it.each(SEEDS)('ends with an identical file or a clear status for seed %i', async seed => {
  let killOffset = null;
  let hasDied = false;
  const test = await createDownloadTest({
    overrideFileSystem: ({ rootDirectory }) => ({
      // Synchronous, because a killed process does not finish its write.
      async appendFile(sourcePath, destinationPath) {
        const bytes = readFileSync(join(rootDirectory, sourcePath));
        appendFileSync(
          join(rootDirectory, destinationPath),
          bytes.subarray(0, killOffset ?? undefined)
        );
        if (killOffset === null) return;
        hasDied = true;
        await new Promise(() => undefined);
      },
    }),
  });
  const { hub, phone, request } = test;
  let app = test;

  for (const { faults, interruption, byteOffset } of createSchedule(seed)) {
    const isHeldOpen = ['pause', 'offline', 'kill'].includes(interruption);
    hub.downloadFaults = isHeldOpen
      ? [...faults, { type: 'stall', afterBytes: byteOffset }]
      : faults;
    killOffset = interruption === 'kill_in_write' ? byteOffset : null;
    hasDied = false;
    const { id, hasStopped } = await startAttempt(app, request);
    await waitUntil(
      () => hasDied || hasStopped() || (killOffset === null && hub.downloadFaults.length === 0)
    );

    if (interruption === 'pause') await app.downloads.pauseDownload(id);
    if (interruption === 'offline') phone.state.setState({ isOnline: false });
    if (interruption.startsWith('kill')) app = await test.startProcess();
    else await waitUntil(hasStopped);
    const model = await app.waitUntilStopped();
    phone.state.setState({ isOnline: true });

    if (model.status === 'ready') break;
    expect(['paused', 'failed']).toContain(model.status);
    expect([null, ...Object.keys(DOWNLOAD_ERROR_TEXTS)]).toContain(model.errorCode);
  }

  // On a healthy hub, one attempt may only discover earlier corruption. The second must succeed.
  hub.downloadFaults = [];
  killOffset = null;
  for (let attemptCount = 0; attemptCount < 2; attemptCount++) {
    const { hasStopped } = await startAttempt(app, request);
    await waitUntil(hasStopped);
  }
  const model = await app.waitUntilStopped();
  expect(model.status).toBe('ready');
  expect(test.readModelFile(model).equals(MODEL_BYTES)).toBe(true);
});
