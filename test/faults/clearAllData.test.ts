import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openRuntime } from '../../src/runtime';
import { eraseStoredData, markErasePending } from '../../src/settings';
import type { TestPhone } from '../support/testPhone';
import { findFaultProblems } from './support/findFaultProblems';
import {
  findInconsistencies,
  listContentPaths,
  listFilePaths,
} from './support/findInconsistencies';
import { startFaultyRuntime } from './support/injectFault';
import { copyInstall, createInstall, selectCallIndexes } from './support/installs';
import { MARKER_TEXT, OPERATIONS } from './support/operations';
import { getOutcome, runToEnd } from './support/runOperations';

// With an empty cache, Jest first transforms PDF.js and the other libraries that load on use.
jest.setTimeout(180_000);

/** Names each store and file that holds the marker text. */
function findMarker({ rootDirectory, state }: TestPhone) {
  const { storedValues, secrets } = state.getState();
  return [
    ['storedValues', JSON.stringify(storedValues)],
    ['secrets', JSON.stringify(secrets)],
    ...listFilePaths(rootDirectory).map(path => [path, readFileSync(join(rootDirectory, path))]),
  ].flatMap(([name, content]) => (content.includes(MARKER_TEXT) ? [name] : []));
}

async function createUsedInstall(operations) {
  const { phone } = await createInstall(operations);
  for (const operation of operations)
    await runToEnd(operation, await phone.startRuntime(operation.overrides));
  const runtime = await phone.startRuntime();
  await runtime.settings.updateSettings({ customInstructions: MARKER_TEXT });
  await runtime.services.secretStore.setSecret('token', MARKER_TEXT);
  await runtime.close();
  expect(findMarker(phone)).toEqual(
    expect.arrayContaining(['storedValues', 'secrets', expect.stringContaining('atoll.sqlite')])
  );
  return phone;
}

async function clearAllData(runtime) {
  await markErasePending(runtime.services.keyValueStore);
  await runtime.close();
  await eraseStoredData(runtime.services);
}

it('leaves no content of any feature', async () => {
  const phone = await createUsedInstall(OPERATIONS);

  await clearAllData(await phone.startRuntime());
  await phone.startRuntime();

  expect([...findMarker(phone), ...listContentPaths(phone)]).toEqual([]);
});

it.each(OPERATIONS)('leaves no content of a running $name', async operation => {
  const problems = await findFaultProblems(
    operation,
    'none',
    async ({ phone, runtime, faultReached }) => {
      const ended = runToEnd(operation, runtime).catch(() => undefined);
      await Promise.race([faultReached, ended]);

      await clearAllData(runtime);
      const reopened = await openRuntime(runtime.services);
      await ended;
      await reopened.close();

      return [...findMarker(phone), ...listContentPaths(phone)];
    }
  );

  expect(problems).toEqual([]);
});

it('finishes at the next launch after a kill', async () => {
  const original = await createUsedInstall(
    OPERATIONS.filter(({ name }) => /chat|audio/.test(name))
  );
  const counted = await startFaultyRuntime(copyInstall(original), {
    type: 'kill',
    callIndex: Infinity,
  });
  await clearAllData(counted.runtime);

  for (const callIndex of selectCallIndexes(counted.callLabels.length, 'kill')) {
    const phone = copyInstall(original);
    const { runtime, faultReached } = await startFaultyRuntime(phone, { type: 'kill', callIndex });
    await Promise.race([faultReached, clearAllData(runtime)]);

    const relaunched = await phone.startRuntime();

    expect([
      ...findMarker(phone),
      ...listContentPaths(phone),
      ...(await findInconsistencies(relaunched)),
    ]).toEqual([]);
  }
});

it('erases when the disk is too full to record that it started', async () => {
  const phone = await createUsedInstall(OPERATIONS.slice(0, 1));
  const services = await phone.startProcess();
  const keyValueStore = {
    ...services.keyValueStore,
    setItem: () => Promise.reject(new Error('ENOSPC')),
  };

  await eraseStoredData({ ...services, keyValueStore });
  await phone.startRuntime();

  expect(findMarker(phone)).toEqual([]);
});

it('stops a recording that a full disk cannot save, and erases it', async () => {
  const phone = await createUsedInstall(OPERATIONS.slice(0, 1));
  const recording = OPERATIONS.find(({ name }) => name === 'recording');
  const fault = { type: 'fullDisk', callIndex: 4 } as const;
  const { runtime } = await startFaultyRuntime(phone, fault, recording.overrides);
  expect(await getOutcome(recording, runtime)).toBe('disk_full');

  await clearAllData(runtime);

  expect(existsSync(phone.rootDirectory)).toBe(false);
});
