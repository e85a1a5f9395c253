export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Runs one statement, and returns each row as its column values in order. */
  executeSql(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens or creates `fileName` in the app's directory, with FTS5 and sqlite-vec loaded. */
  openConnection(fileName: string): Promise<SqlConnection>;
}
