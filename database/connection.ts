/** One open SQLite database. */
export interface SqlConnection {
  /** Runs one statement, and gives each row as its values in column order. */
  query(sql: string, params: unknown[]): Promise<unknown[][]>;
  /** Runs any number of statements that take no values. */
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
}
