import { randomBytes, randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import type { Change, LatLng, User } from '@stammweg/domain';
import type {
  FileStore,
  KeyValueStore,
  ServiceAdapters,
  SqlConnection,
  SqlValue,
} from '@stammweg/frontend/src/device/service-adapters';
import { createServices, type Services } from '@stammweg/frontend/src/services/create-services';
import axios, { type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { Database, type Statement } from 'node-sqlite3-wasm';

/** Sits between the device and the hub. It may drop, repeat, delay or answer a request. */
export type RequestInterceptor = (
  request: InternalAxiosRequestConfig,
  sendToHub: AxiosAdapter,
) => Promise<AxiosResponse>;

/** Runs before each storage call, and may throw or hang. `operation` is SQL text, or a name such as `secureStore.getItem`. */
export type StorageInterceptor = (operation: string) => void | Promise<void>;

export interface TestDeviceOptions {
  /** Only a device in the foreground holds the long poll. Defaults to false, so that tests decide when it syncs. */
  isForeground?: boolean;
  /** Defaults to a database in memory, which survives `restartApp` too. */
  databasePath?: string;
  /** Keeps statements prepared, as the app does. Worthwhile in a long run. */
  cachesStatements?: boolean;
}

const nodeHttpAdapter = axios.getAdapter('http');

/** Compresses a body that has the gzip header, as React Native does on Android. */
function sendOverHttp(request: InternalAxiosRequestConfig) {
  const isGzip = request.headers.get('Content-Encoding') === 'gzip';
  return nodeHttpAdapter(isGzip ? { ...request, data: gzipSync(request.data) } : request);
}

function createStateSource(initialValue: boolean) {
  const listeners = new Set<(value: boolean) => void>();
  let value = initialValue;
  return {
    setValue(newValue: boolean) {
      value = newValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      listener(value);
      return () => void listeners.delete(listener);
    },
  };
}

/** The app's real services on SQLite under Node, with storage that outlives the app's process. */
export class TestDevice {
  services!: Services;
  interceptRequest: RequestInterceptor | null = null;
  interceptStorage: StorageInterceptor | null = null;
  /** Whether requests get through, whatever the connectivity hint says. */
  hasSignal = true;
  clockOffsetMs = 0;
  documentsDirectory = 'file:///documents/';

  readonly hubUrl: string;
  readonly database: Database;
  /** File contents by URI. */
  readonly files = new Map<string, Uint8Array>();
  readonly secureValues = new Map<string, string>();
  readonly settingsValues = new Map<string, string>();
  readonly connectivityHint = createStateSource(true);
  readonly foregroundState: ReturnType<typeof createStateSource>;
  private readonly statementCache: Map<string, Statement> | null;
  private appProcess = { isRunning: false };

  constructor(
    hubUrl: string,
    { isForeground = false, databasePath, cachesStatements }: TestDeviceOptions = {},
  ) {
    this.hubUrl = hubUrl;
    this.database = new Database(databasePath);
    this.statementCache = cachesStatements ? new Map() : null;
    this.foregroundState = createStateSource(isForeground);
  }

  /** Resolves when the app shows its first screen, without waiting for the sync that it starts. */
  async startApp() {
    this.appProcess = { isRunning: true };
    this.services = createServices(this.buildAdapters(this.appProcess));
    await this.services.session.restoreSession();
  }

  /** As a killed process: it reaches neither storage nor network again, and its open transaction is lost. */
  killApp() {
    if (!this.appProcess.isRunning) return;
    this.appProcess.isRunning = false;
    this.services.session.suspendSession();
    if (this.database.inTransaction) this.database.exec('ROLLBACK');
  }

  async restartApp() {
    this.killApp();
    await this.startApp();
  }

  dispose() {
    this.killApp();
    this.statementCache?.forEach((statement) => statement.finalize());
    this.database.close();
  }

  goOffline() {
    this.hasSignal = false;
    this.connectivityHint.setValue(false);
  }

  /** Resolves when the sync that the reconnect starts has ended. */
  async goOnline() {
    this.hasSignal = true;
    this.connectivityHint.setValue(true);
    await this.waitUntilIdle();
  }

  syncNow() {
    return this.services.sync.requestSync();
  }

  waitUntilIdle() {
    return this.services.sync.waitUntilIdle();
  }

  getSyncStatus() {
    return this.services.sync.status.getState();
  }

  getSession() {
    return this.services.session.store.getState();
  }

  /** Signs in and waits for the first sync. */
  async signIn({ email }: Pick<User, 'email'>, password: string) {
    const result = await this.services.sessionCommands.signIn({ email, password });
    if (!result.ok) throw new Error(`Sign-in of ${email} failed: ${result.code}`);
    await this.waitUntilIdle();
  }

  /** Throws if the device rejects the changes. It does not wait for the sync. */
  async submitChanges(...changes: Change[]) {
    const rejection = await this.services.commands.submitChanges(changes);
    if (rejection) throw new Error(`Changes were rejected on the device: ${rejection.message}`);
  }

  /** Puts `jpeg` into the cache directory, as the camera does, and adds it to the order. */
  async addPhoto(orderId: string, jpeg: Uint8Array, position?: LatLng) {
    const temporaryUri = `file:///cache/${randomUUID()}.jpg`;
    this.files.set(temporaryUri, jpeg);
    return this.services.photos.addPhoto({ orderId, temporaryUri, position });
  }

  listDocumentUris() {
    return [...this.files.keys()].filter((uri) => uri.startsWith(this.documentsDirectory));
  }

  async requireOrder(orderId: string) {
    const detail = await this.services.queries.loadOrderDetail(orderId);
    if (!detail) throw new Error(`Order ${orderId} is not on the device`);
    return detail;
  }

  async listOrderIds(filter: Parameters<Services['queries']['listOrderRows']>[0] = {}) {
    return (await this.services.queries.listOrderRows(filter)).map(({ id }) => id);
  }

  private executeStatement(sql: string, parameters: SqlValue[]) {
    if (!this.statementCache) return this.database.all(sql, parameters);
    if (!this.statementCache.has(sql)) this.statementCache.set(sql, this.database.prepare(sql));
    return this.statementCache.get(sql)!.all(parameters);
  }

  private buildAdapters(appProcess: { isRunning: boolean }): ServiceAdapters {
    /** Makes each method asynchronous, as on a device, and subject to `interceptStorage` and `killApp`. */
    const wrapStorage = <Adapter>(
      name: string,
      methods: Record<keyof Adapter, (...parameters: never[]) => unknown>,
    ) => {
      const entries = Object.entries<(...parameters: never[]) => unknown>(methods).map(
        ([methodName, method]) => [
          methodName,
          async (...parameters: never[]) => {
            await yieldToEventLoop();
            if (appProcess.isRunning)
              await this.interceptStorage?.(name === 'sql' ? parameters[0] : `${name}.${methodName}`);
            if (!appProcess.isRunning) throw new Error('The app process was killed');
            return method(...parameters);
          },
        ],
      );
      return Object.fromEntries(entries) as Adapter;
    };
    const wrapValues = (name: string, values: Map<string, string>) =>
      wrapStorage<KeyValueStore>(name, {
        getItem: (key: string) => values.get(key) ?? null,
        setItem: (key: string, value: string) => void values.set(key, value),
        removeItem: (key: string) => void values.delete(key),
      });
    const buildUri = (relativePath: string) => this.documentsDirectory + relativePath;
    const readFile = (uri: string) => {
      if (!this.files.has(uri)) throw new Error(`File ${uri} does not exist`);
      return this.files.get(uri)!;
    };

    return {
      hubUrl: this.hubUrl,
      httpAdapter: async (request) => {
        if (!appProcess.isRunning || !this.hasSignal) throw new Error('Network Error');
        return this.interceptRequest ? this.interceptRequest(request, sendOverHttp) : sendOverHttp(request);
      },
      createGzipBody: (text) => text,
      openDatabase: async () =>
        wrapStorage<SqlConnection>('sql', {
          executeScript: (sql: string) => this.database.exec(sql),
          runStatement: (sql: string, parameters: SqlValue[]) => void this.executeStatement(sql, parameters),
          selectRows: (sql: string, parameters: SqlValue[]) => this.executeStatement(sql, parameters),
        }),
      secureStore: wrapValues('secureStore', this.secureValues),
      settingsStore: wrapValues('settingsStore', this.settingsValues),
      files: wrapStorage<FileStore>('files', {
        importFile: (sourceUri: string, path: string) =>
          void this.files.set(buildUri(path), readFile(sourceUri)),
        writeFile: (path: string, bytes: Uint8Array) => void this.files.set(buildUri(path), bytes),
        getFileUri: (path: string) => (this.files.has(buildUri(path)) ? buildUri(path) : null),
        appendJpegToForm: (form: FormData, fieldName: string, path: string) =>
          form.append(fieldName, new Blob([readFile(buildUri(path))], { type: 'image/jpeg' }), 'photo.jpg'),
        deleteFile: (path: string) => void this.files.delete(buildUri(path)),
      }),
      subscribeToConnectivity: this.connectivityHint.subscribe,
      subscribeToForeground: this.foregroundState.subscribe,
      getCurrentTime: () => new Date(Date.now() + this.clockOffsetMs),
      createId: randomUUID,
      getSecureRandomBytes: randomBytes,
    };
  }
}

/** Starts a device, signs `user` in and waits for the first sync. The caller disposes of it. */
export async function startTestDevice(
  { hubUrl, password }: { hubUrl: string; password: string },
  user: Pick<User, 'email'>,
  options?: TestDeviceOptions,
) {
  const device = new TestDevice(hubUrl, options);
  await device.startApp();
  await device.signIn(user, password);
  return device;
}
