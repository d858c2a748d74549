export type SqlValue = string | number | null;

/** One SQLite connection. Calls are synchronous, so the statements of two transactions cannot interleave. */
export interface SqlConnection {
  /** Runs one statement with positional `?` parameters and returns its rows. */
  execute<Row>(sql: string, parameters?: readonly SqlValue[]): Row[];
  close(): void;
}

export interface DatabaseService {
  openDatabase(fileName: string): Promise<SqlConnection>;
  /** Deletes a closed database with its journal files. A missing database is not an error. */
  deleteDatabase(fileName: string): Promise<void>;
}

/** Files in the app's private persistent directory. Paths are relative, because the iOS container path changes. */
export interface FileService {
  /** Returns a URI for `readFile` and `CachedImage`, valid until the app restarts. */
  getFileUri(relativePath: string): string;
  /** Reads a URI from `getFileUri` or from the image picker. */
  readFile(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates missing parent directories and replaces an existing file. Text is written as UTF-8. */
  writeFile(relativePath: string, content: Uint8Array<ArrayBuffer> | string): Promise<void>;
  /** Creates missing parent directories. */
  copyFile(sourceUri: string, relativePath: string): Promise<void>;
  /** A missing file is not an error. */
  deleteFile(relativePath: string): Promise<void>;
  /** Deletes recursively. A missing directory is not an error. */
  deleteDirectory(relativePath: string): Promise<void>;
}

/** Secrets in the Keychain or Keystore. */
export interface SecretService {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

/** A local file URI, or an API URL with its Authorization header. */
export interface ImageLocator {
  uri: string;
  headers?: Record<string, string>;
}
