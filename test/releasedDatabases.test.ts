// Each file in test/fixtures/releases is the database of a release, with a row in every table.

import { copyFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { createNodeSqlDriver } from '../dev/node/nodeSqlDriver';
import { searchConversations } from '../src/chat';
import { DATABASE_FILE_NAME, openDatabase } from '../src/database';
import { searchTranscripts } from '../src/speech';
import { registerCleanup } from './support/cleanup';
import { createTestPhone } from './support/testPhone';

const RELEASE_DIRECTORY = 'test/fixtures/releases';
const TABLE_QUERY =
  "select name from sqlite_master where type = 'table' and name not like 'memory_search%'";

async function countRowsByTable(executeSql, tableNames) {
  const counts = {};
  for (const name of tableNames)
    [[counts[name]]] = await executeSql(`select count(*) from "${name}"`);
  return counts;
}

describe.each(readdirSync(RELEASE_DIRECTORY))('the database %s', fileName => {
  let phone;

  beforeEach(() => {
    phone = createTestPhone();
    copyFileSync(join(RELEASE_DIRECTORY, fileName), join(phone.rootDirectory, DATABASE_FILE_NAME));
  });

  it('keeps every row through the migrations', async () => {
    const driver = createNodeSqlDriver(phone.rootDirectory);
    const connection = await driver.openConnection(DATABASE_FILE_NAME);
    const tableNames = (await connection.executeSql(TABLE_QUERY, [])).flat();
    const releasedCounts = await countRowsByTable(
      query => connection.executeSql(query, []),
      tableNames
    );
    await connection.close();

    const database = await openDatabase(driver);
    registerCleanup(() => database.close());

    expect(Object.values(releasedCounts)).not.toContain(0);
    expect(await countRowsByTable(query => database.values(sql.raw(query)), tableNames)).toEqual(
      releasedCounts
    );
  });

  it('launches with its chats searchable', async () => {
    const { database } = await phone.startRuntime();

    expect(await searchConversations(database, 'euros', 10)).toMatchObject([
      { title: 'Trip budget' },
    ]);
  });

  it('launches with its transcripts searchable', async () => {
    const { database } = await phone.startRuntime();

    expect(await searchTranscripts(database, 'raised beds')).toMatchObject([
      { title: 'Garden committee' },
    ]);
  });
});
