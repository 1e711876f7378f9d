export type SqlValue = string | number | null;

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqlConnection {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  closeAsync: () => Promise<void>;
}

export interface DatabaseFiles {
  open: (name: string) => Promise<SqlConnection>;
  /** The database must be closed, and need not exist. */
  remove: (name: string) => Promise<void>;
}
