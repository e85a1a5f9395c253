import { join } from 'node:path';
import Database from 'libsql';
import * as sqliteVec from 'sqlite-vec';
import type { SqlDriver, SqlValue } from '../../src/native';

/** libsql binds every number as REAL, and a BigInt as INTEGER. */
function convertParameter(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && Number.isSafeInteger(value) ? BigInt(value) : value;
}

function convertColumnValue(value: SqlValue | ArrayBuffer): SqlValue {
  return typeof value === 'object' && value !== null ? new Uint8Array(value) : value;
}

export function createNodeSqlDriver(rootDirectory: string): SqlDriver {
  return {
    async openConnection(fileName) {
      const database = new Database(join(rootDirectory, fileName));
      sqliteVec.load(database);
      return {
        async executeSql(sql, parameters) {
          // Parameters go in one array: libsql aborts the process on a lone Buffer argument.
          const values = parameters.map(convertParameter);
          const statement = database.prepare(sql);
          if (!statement.reader) {
            statement.run(values);
            return [];
          }
          const rows = statement.raw().all(values) as (SqlValue | ArrayBuffer)[][];
          return rows.map(row => row.map(convertColumnValue));
        },
        async close() {
          if (!database.open) return;
          // libsql keeps the connection, with its write lock, until its statements are collected.
          if (database.inTransaction) database.exec('ROLLBACK');
          database.close();
        },
      };
    },
  };
}
