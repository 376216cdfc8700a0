import type { SessionResponse, SignInRequest, User } from '@stammweg/domain';
import { subDays } from 'date-fns/subDays';
import { createStore } from 'zustand/vanilla';
import { getErrorMessage } from '../../api/hub-errors';
import { deleteConfirmedEntries } from '../../db/outbox';
import { runInBackground } from '../background-task';
import { deleteOrphanedPhotos } from '../photo-storage';
import type { ServiceContext } from '../service-context';
import type { UserSettings } from '../settings-service';
import type { SyncEngine } from '../sync/sync-engine';
import type { UserValueStore } from '../user-value-store';
import type { PasswordVerifier } from './password-verifier';
import { readSession, storeSignIn, storeSignOut } from './session-storage';
import type { TokenManager } from './token-manager';

const SENT_ITEM_RETENTION_DAYS = 30;

type SignOutReason = 'expired' | 'deactivated';

export interface SessionState {
  /** `unavailable`: the database could not be opened, and `startError` says why. */
  status: 'loading' | 'unavailable' | 'signedOut' | 'signedIn';
  /** Stays set after a sign-out, for the screens that are still mounted. */
  user: User | null;
  lastEmail: string | null;
  /** Null if the user signed out themselves. */
  signOutReason: SignOutReason | null;
  startError: string | null;
}

export interface SessionDependencies extends ServiceContext {
  tokens: TokenManager;
  passwordVerifier: PasswordVerifier;
  sync: SyncEngine;
  settings: UserValueStore<UserSettings>;
}

/** Opens and ends sessions. Whether a user is signed in is stored in the database, not derived from the tokens. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({
    status: 'loading',
    user: null,
    lastEmail: null,
    signOutReason: null,
    startError: null,
  }));
  private readonly dependencies: SessionDependencies;
  private isSuspended = false;

  constructor(dependencies: SessionDependencies) {
    this.dependencies = dependencies;
  }

  /** Continues the stored session. It needs neither the hub nor the secure store. */
  async restoreSession(): Promise<void> {
    const { database, settings, tokens } = this.dependencies;
    this.isSuspended = false;
    try {
      const session = await database.read(readSession);
      if (session?.isSignedIn) {
        tokens.resumeSession(session.user.id);
        await this.activateSession(session.user.id);
      } else {
        await settings.loadValue(session?.user.id ?? null);
        this.store.setState({ status: 'signedOut', lastEmail: session?.user.email ?? null });
      }
    } catch (error) {
      this.store.setState({ status: 'unavailable', startError: getErrorMessage(error) });
    }
  }

  /** Stops all background work and leaves the stored session as it is. */
  suspendSession(): void {
    this.isSuspended = true;
    this.dependencies.sync.stopSyncing();
  }

  startSyncingIfActive(): void {
    if (!this.isSuspended && this.store.getState().status === 'signedIn')
      this.dependencies.sync.startSyncing();
  }

  async openOnlineSession(response: SessionResponse, password: string): Promise<void> {
    const { database, passwordVerifier, sync, tokens } = this.dependencies;
    sync.stopSyncing();
    await tokens.startSession(response);
    await database.write((sql) => storeSignIn(sql, response.user));
    await deleteOrphanedPhotos(this.dependencies);
    await this.activateSession(response.user.id);
    runInBackground(passwordVerifier.savePassword(response.user.id, password, sync.waitUntilIdle()));
  }

  async openOfflineSession(user: User, credentials: SignInRequest): Promise<void> {
    this.dependencies.tokens.resumeSession(user.id, credentials);
    await this.dependencies.database.write((sql) => storeSignIn(sql, user));
    await this.activateSession(user.id);
  }

  /** Unsent work always stays. The cached data stays too, unless the account was deactivated. */
  async endSession(signOutReason: SignOutReason | null): Promise<void> {
    const { database, passwordVerifier, sync, tokens } = this.dependencies;
    const isDeactivated = signOutReason === 'deactivated';
    sync.stopSyncing();
    await database.write((sql) => storeSignOut(sql, { deletesCache: isDeactivated }));
    runInBackground(tokens.endSession());
    this.store.setState({ status: 'signedOut', signOutReason });
    if (isDeactivated)
      await Promise.all([passwordVerifier.deletePassword(), deleteOrphanedPhotos(this.dependencies)]);
  }

  async refreshUser(): Promise<void> {
    const session = await this.dependencies.database.read(readSession);
    // An unchanged user keeps its identity, so that a master data pull does not render every screen again.
    if (!session || JSON.stringify(session.user) === JSON.stringify(this.store.getState().user)) return;
    this.store.setState({ user: session.user, lastEmail: session.user.email });
  }

  private async activateSession(userId: string): Promise<void> {
    const { adapters, database, settings, sync } = this.dependencies;
    await Promise.all([
      settings.loadValue(userId),
      sync.log.loadValue(userId),
      sync.refreshStatus(),
      this.refreshUser(),
    ]);
    this.store.setState({ status: 'signedIn', signOutReason: null, startError: null });
    this.startSyncingIfActive();
    const retentionStart = subDays(adapters.getCurrentTime(), SENT_ITEM_RETENTION_DAYS).toISOString();
    runInBackground(database.write((sql) => deleteConfirmedEntries(sql, retentionStart)));
  }
}
