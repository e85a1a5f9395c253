// Runs drizzle-kit, then collects its SQL files into one JSON module that every bundler can import.

import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATION_DIRECTORY = 'src/database/migrations';

execFileSync('npx', ['drizzle-kit', 'generate', ...process.argv.slice(2)], { stdio: 'inherit' });

const statementLists = readMigrationFiles({ migrationsFolder: MIGRATION_DIRECTORY }).map(
  migration => migration.sql.map(statement => statement.trim())
);
writeFileSync(
  `${MIGRATION_DIRECTORY}/statements.json`,
  `${JSON.stringify(statementLists, null, 2)}\n`
);
