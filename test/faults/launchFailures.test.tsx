import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { DATABASE_FILE_NAME } from '../../src/database/openDatabase';
import migrations from '../../src/database/migrations/statements.json';
import { launchApp, openTab, pressControl } from '../support/launchApp';
import { listContentPaths } from './support/findInconsistencies';
import { createFaultInjector } from './support/injectFault';
import { copyInstall, createInstall, listSavedRows } from './support/installs';

/** A closed install whose database is all in one file. */
async function createCheckpointedInstall() {
  const { phone, savedRows } = await createInstall([]);
  const runtime = await phone.startRuntime();
  await runtime.chat.waitUntilIdle();
  await runtime.database.run(sql`pragma wal_checkpoint(truncate)`);
  await runtime.close();
  return { phone: copyInstall(phone), savedRows };
}

/** Presses Try again, and expects the chat that the install had. */
async function expectRetryToOpenChats() {
  await pressControl('Try again');
  await openTab('Chats');
  expect(await screen.findByText('Earlier')).toBeVisible();
}

it.each([
  ['a damaged header', bytes => Buffer.from(bytes).fill(7, 0, 100)],
  ['a missing second half', bytes => bytes.subarray(0, bytes.length / 2)],
])('explains a database with %s, and changes no file', async (_name, damageBytes) => {
  const { phone } = await createCheckpointedInstall();
  const path = join(phone.rootDirectory, DATABASE_FILE_NAME);
  const damaged = damageBytes(readFileSync(path));
  writeFileSync(path, damaged);
  const contentPaths = listContentPaths(phone);

  await launchApp(phone);

  expect(
    await screen.findByText(/^Your saved data couldn’t be opened\. Nothing was deleted\./)
  ).toBeVisible();
  expect(readFileSync(path).equals(damaged)).toBe(true);
  expect(listContentPaths(phone)).toEqual(contentPaths);
});

it('explains a failed migration, and keeps all data', async () => {
  const { phone, savedRows } = await createCheckpointedInstall();
  const contentPaths = listContentPaths(phone);
  migrations.push(['delete from messages', 'delete from models', 'invalid']);

  await launchApp(phone);

  await screen
    .findByText(/^Your saved data couldn’t be updated for this version\. Nothing was deleted\./)
    .finally(() => migrations.pop());
  await expectRetryToOpenChats();
  expect(await listSavedRows(await phone.startRuntime())).toEqual(savedRows);
  expect(listContentPaths(phone)).toEqual(contentPaths);
});

it('explains a full disk at launch, and opens once there is room', async () => {
  const { phone, savedRows } = await createInstall([]);
  const injector = createFaultInjector(phone, { type: 'fullDisk', callIndex: 1 });
  injector.startCounting();

  await launchApp(phone, injector.overrideServices);

  await screen.findByText('Your phone is out of storage. Free some space and try again.');
  injector.freeSpace();
  await expectRetryToOpenChats();
  expect(await listSavedRows(await phone.startRuntime())).toEqual(savedRows);
});
