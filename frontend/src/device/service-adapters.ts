import type { AxiosAdapter } from 'axios';

export type SqlValue = string | number | null;
export type Unsubscribe = () => void;

/** One SQLite connection. Transactions and the access queue are built on top of it, in `src/db`. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters: SqlValue[]) => Promise<void>;
  selectRows: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
}

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Files in the documents directory. Paths are relative, because an app update can move that directory. */
export interface FileStore {
  /** Copies a temporary file, such as a capture in the cache directory. Creates missing directories. */
  importFile: (sourceUri: string, relativePath: string) => Promise<void>;
  writeFile: (relativePath: string, bytes: Uint8Array) => Promise<void>;
  /** Returns a URI that `Image` can show, or null if the file does not exist. */
  getFileUri: (relativePath: string) => Promise<string | null>;
  /** Adds the file to `form` as a JPEG part. */
  appendJpegToForm: (form: FormData, fieldName: string, relativePath: string) => Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile: (relativePath: string) => Promise<void>;
}

/** What the services need from the device. Nothing here depends on React, so the services run under Node too. */
export interface ServiceAdapters {
  hubUrl: string;
  httpAdapter: AxiosAdapter;
  /** Returns the body to give `httpAdapter`, with `Content-Encoding: gzip`, so that `text` is sent compressed. */
  createGzipBody: (text: string) => string | Uint8Array;
  openDatabase: () => Promise<SqlConnection>;
  secureStore: KeyValueStore;
  settingsStore: KeyValueStore;
  files: FileStore;
  /** Calls `listener` with the current state and on every change. The state is a hint and can be stale. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => Unsubscribe;
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
  getCurrentTime: () => Date;
  /** Returns a lower-case UUID. It is not unpredictable, so it is never a secret. */
  createId: () => string;
  getSecureRandomBytes: (byteCount: number) => Uint8Array;
}
