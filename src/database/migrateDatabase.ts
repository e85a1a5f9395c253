import { AppError } from '../common';
import type { SqlConnection } from '../native';

export type DatabaseErrorCode = 'database_unreadable' | 'database_too_new' | 'migration_failed';

/** Applies each pending migration in its own transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[][]
): Promise<void> {
  const [[storedVersion]] = await connection.executeSql('PRAGMA user_version', []);
  const appliedCount = Number(storedVersion);
  if (appliedCount > migrations.length) {
    throw new AppError<DatabaseErrorCode>(
      'database_too_new',
      `user_version is ${appliedCount}, expected at most ${migrations.length}`
    );
  }

  for (let version = appliedCount + 1; version <= migrations.length; version++) {
    try {
      for (const statement of [
        'BEGIN',
        ...migrations[version - 1],
        `PRAGMA user_version = ${version}`,
        'COMMIT',
      ]) {
        await connection.executeSql(statement, []);
      }
    } catch (cause) {
      // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
      await connection.executeSql('ROLLBACK', []).catch(() => undefined);
      throw new AppError<DatabaseErrorCode>(
        'migration_failed',
        `Migration ${version} failed: ${cause}`,
        { cause }
      );
    }
  }
}
