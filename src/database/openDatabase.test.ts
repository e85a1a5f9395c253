import { sql } from 'drizzle-orm';
import { createNodeSqlDriver } from '../../dev/node/nodeSqlDriver';
import { registerCleanup } from '../../test/support/cleanup';
import { createTemporaryDirectory } from '../../test/support/testPhone';
import { getErrorCode } from '../common';
import { migrateDatabase } from './migrateDatabase';
import { openDatabase } from './openDatabase';
import { drafts, messages } from './schema/chat';

async function openTemporaryDatabase() {
  const database = await openDatabase(createNodeSqlDriver(createTemporaryDirectory()));
  registerCleanup(database.close);
  return database;
}

async function openTemporaryConnection() {
  const connection = await createNodeSqlDriver(createTemporaryDirectory()).openConnection('test');
  registerCleanup(connection.close);
  return connection;
}

it('enforces foreign keys', async () => {
  const database = await openTemporaryDatabase();

  const inserting = database
    .insert(messages)
    .values({ conversationId: 'missing', sequence: 1, role: 'user', text: '' });

  await expect(inserting).rejects.toMatchObject({
    cause: { code: 'SQLITE_CONSTRAINT_FOREIGNKEY' },
  });
});

it('rolls back a failed transaction, but not a write issued during it', async () => {
  const database = await openTemporaryDatabase();

  await Promise.allSettled([
    database.transaction(async transaction => {
      await transaction.insert(drafts).values({ key: 'inside', text: '' });
      throw new Error('Failure');
    }),
    database.insert(drafts).values({ key: 'outside', text: '' }),
  ]);

  expect(await database.select().from(drafts)).toEqual([{ key: 'outside', text: '' }]);
});

it('reports the table of a write', async () => {
  const database = await openTemporaryDatabase();
  const listener = jest.fn();
  database.subscribeToWrites(listener);

  await database.insert(drafts).values({ key: 'key', text: '' });

  expect(listener.mock.calls).toEqual([['drafts']]);
});

it('leaves the data unchanged when a migration fails', async () => {
  const connection = await openTemporaryConnection();
  const migrations = [
    ['create table notes (text)', "insert into notes values ('kept')"],
    ['delete from notes', 'invalid'],
  ];

  await expect(migrateDatabase(connection, migrations)).rejects.toMatchObject({
    code: 'migration_failed',
  });
  expect(await connection.executeSql('select * from notes', [])).toEqual([['kept']]);
});

it('refuses a database from a newer release', async () => {
  const connection = await openTemporaryConnection();
  await connection.executeSql('PRAGMA user_version = 2', []);

  await expect(migrateDatabase(connection, [[]])).rejects.toMatchObject({
    code: 'database_too_new',
  });
});

it('reports a full disk that made SQLite roll the transaction back', async () => {
  const database = await openTemporaryDatabase();
  await database.run(sql`PRAGMA max_page_count = 1`);

  const error = await database
    .transaction(transaction =>
      transaction.insert(drafts).values({ key: 'key', text: 'x'.repeat(1e6) })
    )
    .catch(cause => cause);

  expect(getErrorCode(error)).toBe('disk_full');
});
