export type { DatabaseErrorCode } from './migrateDatabase';
export * from './openDatabase';
