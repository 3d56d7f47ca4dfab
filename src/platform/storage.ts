export type SqliteValue = string | number | Uint8Array | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows, each as values in column order. */
  executeStatement(sql: string, parameters: SqliteValue[]): Promise<SqliteValue[][]>;
  closeConnection(): Promise<void>;
}

export interface SqliteDriver {
  /** Opens or creates an encrypted file. `encryptionKey` is 64 hexadecimal digits. */
  openDatabase(fileName: string, encryptionKey: string): Promise<SqliteConnection>;
  /** Deletes a closed database with its journal files. Does nothing if it does not exist. */
  deleteDatabase(fileName: string): Promise<void>;
}

export interface KeyValueStorage {
  /** Returns null only when `key` is absent; a failure to read throws. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
