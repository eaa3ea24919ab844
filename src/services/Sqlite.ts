export type SqliteValue = string | number | Uint8Array | null;

export type SqliteConnection = {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and resolves to its rows, each as an array of column values. */
  executeStatement(sql: string, params: SqliteValue[]): Promise<SqliteValue[][]>;
};

export type Sqlite = {
  openConnection(): Promise<SqliteConnection>;
};
