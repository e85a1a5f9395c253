import { open, type Scalar } from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlValue } from '../native';
import { ROOT_DIRECTORY } from './phonePaths';

export function createPhoneSqlDriver(): SqlDriver {
  return {
    async openConnection(fileName) {
      const connection = open({ name: fileName, location: ROOT_DIRECTORY });
      return {
        async executeSql(sql, parameters) {
          const { rawRows } = await connection.executeRaw(sql, parameters);
          return rawRows.map(row => row.map(convertColumnValue));
        },
        close: async () => connection.close(),
      };
    },
  };
}

function convertColumnValue(value: Scalar): SqlValue {
  if (value instanceof ArrayBuffer) return new Uint8Array(value);
  if (ArrayBuffer.isView(value))
    return new Uint8Array(value.buffer, value.byteOffset, value.byteLength);
  return typeof value === 'boolean' ? Number(value) : value;
}
