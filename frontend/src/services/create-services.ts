import type { DeliveryNumber } from '@stammweg/domain';
import { createStore } from 'zustand/vanilla';
import { createHubClient, createPublicHubClient } from '../api/http-hub-client';
import { createHttpTransport } from '../api/http-transport';
import type { HubResponseError } from '../api/hub-errors';
import { LocalDatabase } from '../db/local-database';
import type { OrderListRow } from '../db/order-list';
import type { ServiceAdapters } from '../device/service-adapters';
import { runInBackground } from './background-task';
import { reserveDeliveryNumbers } from './delivery-number-reservation';
import { createExchangeService, type ExchangeService } from './exchange-service';
import { createFailedItemCommands, type FailedItemCommands } from './failed-items';
import { createOrderCommands, type OrderCommands, type SavedRowsStore } from './order-commands';
import { createPhotoService, type PhotoService } from './photo-service';
import { createQueries, type Queries } from './queries';
import { createReportDraftCommands, type ReportDraftCommands } from './report-draft-commands';
import type { RequestResult } from './request-result';
import { PasswordVerifier } from './session/password-verifier';
import { createSessionCommands, type SessionCommands } from './session/session-commands';
import { SessionManager } from './session/session-manager';
import { TokenManager } from './session/token-manager';
import { createSettingsStore, type UserSettings } from './settings-service';
import { SyncEngine } from './sync/sync-engine';
import type { UserValueStore } from './user-value-store';

export interface Services {
  session: SessionManager;
  sessionCommands: SessionCommands;
  sync: SyncEngine;
  settings: UserValueStore<UserSettings>;
  queries: Queries;
  createAbortableQueries: (signal: AbortSignal) => Queries;
  commands: OrderCommands;
  savedRows: SavedRowsStore;
  failedItems: FailedItemCommands;
  reportDrafts: ReportDraftCommands;
  photos: PhotoService;
  exchange: ExchangeService;
  reserveDeliveryNumbers: (count: number) => Promise<RequestResult<DeliveryNumber[]>>;
  subscribeToChanges: LocalDatabase['subscribeToChanges'];
}

/** Wires the services together. Nothing runs until `session.restoreSession()` is called. */
export function createServices(adapters: ServiceAdapters): Services {
  const database = new LocalDatabase(adapters.openDatabase);
  const transport = createHttpTransport(adapters);
  const publicHub = createPublicHubClient(transport);
  const tokens = new TokenManager(adapters.secureStore, publicHub, handleSessionRefused);
  const context = { adapters, database, hub: createHubClient(transport, tokens) };

  const sync = new SyncEngine(context, () => runInBackground(session.endSession('deactivated')));
  const savedRows: SavedRowsStore = createStore(() => ({ rows: [] as OrderListRow[] }));
  const commands = createOrderCommands(context, sync.requestSync, savedRows);
  const settings = createSettingsStore(adapters.settingsStore);
  const passwordVerifier = new PasswordVerifier(adapters);
  const sessionDependencies = { ...context, tokens, passwordVerifier, sync, settings };
  const session: SessionManager = new SessionManager(sessionDependencies);

  function handleSessionRefused({ code }: HubResponseError): void {
    // The password of an offline sign-in has been changed on the hub.
    if (code === 'invalidCredentials') runInBackground(passwordVerifier.deletePassword());
    runInBackground(session.endSession(code === 'accountDeactivated' ? 'deactivated' : 'expired'));
  }

  database.subscribeToChanges((topics) => {
    if (topics.has('session')) runInBackground(session.refreshUser());
    if (topics.has('outbox') || topics.has('syncState')) {
      // Deferred, so that the screens' queries enter the database queue first.
      queueMicrotask(() => runInBackground(sync.refreshStatus()));
    }
  });

  return {
    session,
    sessionCommands: createSessionCommands(sessionDependencies, publicHub, session),
    sync,
    settings,
    queries: createQueries(database),
    createAbortableQueries: (signal) => createQueries(database, signal),
    commands,
    savedRows,
    failedItems: createFailedItemCommands(context, sync.requestSync),
    reportDrafts: createReportDraftCommands(database),
    photos: createPhotoService(context, commands),
    exchange: createExchangeService(context, sync.requestSync),
    reserveDeliveryNumbers: (count) => reserveDeliveryNumbers(context, count),
    subscribeToChanges: (listener) => database.subscribeToChanges(listener),
  };
}
