import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type RemoteCallback, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import type { StoreApi } from 'zustand/vanilla';
import { AppError } from '../common';
import type { SqlConnection, SqlDriver } from '../native';
import { createDeferredWrites } from './deferredWrites';
import { migrateDatabase, type DatabaseErrorCode } from './migrateDatabase';
import migrations from './migrations/statements.json';

export const DATABASE_FILE_NAME = 'atoll.sqlite';

const ROLLBACK_PATTERN = /^rollback/i;
const WRITTEN_TABLE_PATTERN = /^\s*(?:insert into|update|delete from) "?(\w+)/i;

/** The database or a transaction. Inside a transaction, a query on the database deadlocks. */
export type Queryable = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

export interface Database extends Queryable {
  /** Reports each table that a finished write named. Cascaded deletes are not reported. */
  subscribeToWrites(listener: (tableName: string) => void): () => void;
  /**
   * Runs the transaction that ends a status such as `running`. If a full disk refuses it, it rejects,
   * and is repeated before each later query until it succeeds, so that the status is not stuck.
   */
  writeFinalStatus(write: (transaction: Queryable) => Promise<unknown>): Promise<void>;
  /** True while a final status waits for free space. */
  hasDeferredWrites: StoreApi<boolean>;
  close(): Promise<void>;
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  let connection: SqlConnection | undefined;
  try {
    connection = await driver.openConnection(DATABASE_FILE_NAME);
    await connection.executeSql('PRAGMA journal_mode = WAL', []);
    // Overwrites deleted content, so that a deleted message cannot be read from the file.
    await connection.executeSql('PRAGMA secure_delete = ON', []);
    // A migration that rebuilds a table drops it first, which must not cascade.
    await connection.executeSql('PRAGMA foreign_keys = OFF', []);
    await migrateDatabase(connection, migrations);
    await connection.executeSql('PRAGMA foreign_keys = ON', []);
    return wrapConnection(connection);
  } catch (cause) {
    await connection?.close();
    if (cause instanceof AppError) throw cause;
    throw new AppError<DatabaseErrorCode>(
      'database_unreadable',
      `Cannot open ${DATABASE_FILE_NAME}: ${cause}`,
      { cause }
    );
  }
}

function createDrizzle(executeQuery: RemoteCallback): Queryable {
  // The driver reads `casing` only from its third parameter.
  return drizzle(executeQuery, undefined, { casing: 'snake_case' });
}

function wrapConnection(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const listeners = new Set<(tableName: string) => void>();
  const writtenTableNames = new Set<string>();
  const { hasDeferredWrites, runOrDeferWrite, retryWrites } = createDeferredWrites();

  const executeQuery: RemoteCallback = async (sql, parameters, method) => {
    const rows = await connection.executeSql(sql, parameters).catch(error => {
      // On a full disk SQLite has already rolled back, and this error would replace that cause.
      if (ROLLBACK_PATTERN.test(sql)) return [];
      throw error;
    });
    const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (tableName) writtenTableNames.add(tableName);
    return { rows: method === 'get' ? rows[0] : rows };
  };

  async function runAndReportWrites<Result>(operation: () => Promise<Result>): Promise<Result> {
    writtenTableNames.clear();
    const result = await operation();
    writtenTableNames.forEach(tableName => listeners.forEach(listener => listener(tableName)));
    return result;
  }

  // There is one connection, so a query that ran during a transaction would become part of it.
  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (hasDeferredWrites.getState()) await retryWrites();
      return runAndReportWrites(operation);
    });
  }

  const unlocked = createDrizzle(executeQuery);
  const locked = createDrizzle((...query) => runExclusively(() => executeQuery(...query)));
  locked.transaction = (operation, config) =>
    runExclusively(() => unlocked.transaction(operation, config));

  return Object.assign(locked, {
    hasDeferredWrites,
    writeFinalStatus: (write: (transaction: Queryable) => Promise<unknown>) =>
      mutex.runExclusive(() =>
        runOrDeferWrite(() => runAndReportWrites(() => unlocked.transaction(write)))
      ),
    subscribeToWrites(listener: (tableName: string) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  });
}
