import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { DATABASE_FILE_NAME } from '../../src/database/openDatabase';
import migrations from '../../src/database/migrations/statements.json';
import { listFilePaths } from './support/findInconsistencies';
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

function listContentPaths({ rootDirectory }) {
  return listFilePaths(rootDirectory).filter(path => !path.startsWith(DATABASE_FILE_NAME));
}

it.each([
  ['a damaged header', bytes => Buffer.from(bytes).fill(7, 0, 100)],
  ['a missing second half', bytes => bytes.subarray(0, bytes.length / 2)],
])('refuses a database with %s, and changes no file', async (_name, damageBytes) => {
  const { phone } = await createCheckpointedInstall();
  const path = join(phone.rootDirectory, DATABASE_FILE_NAME);
  const damaged = damageBytes(readFileSync(path));
  writeFileSync(path, damaged);
  const contentPaths = listContentPaths(phone);

  await expect(phone.startRuntime()).rejects.toMatchObject({ code: 'database_unreadable' });

  expect(readFileSync(path).equals(damaged)).toBe(true);
  expect(listContentPaths(phone)).toEqual(contentPaths);
});

it('keeps all data when a migration fails', async () => {
  const { phone, savedRows } = await createCheckpointedInstall();
  const contentPaths = listContentPaths(phone);

  migrations.push(['delete from messages', 'delete from models', 'invalid']);
  await expect(phone.startRuntime().finally(() => migrations.pop())).rejects.toMatchObject({
    code: 'migration_failed',
  });

  expect(await listSavedRows(await phone.startRuntime())).toEqual(savedRows);
  expect(listContentPaths(phone)).toEqual(contentPaths);
});
