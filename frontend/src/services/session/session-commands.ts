import {
  emailSchema,
  type PasswordChangeRequest,
  type PreferencesRequest,
  type RedeemCodeRequest,
  type SignInRequest,
} from '@stammweg/domain';
import type { PublicHubClient } from '../../api/hub-client';
import { readState, requireUser } from '../../db/device-state';
import { runInBackground } from '../background-task';
import { deleteOrphanedPhotos } from '../photo-storage';
import { attemptRequest, type RequestFailureCode, type RequestResult } from '../request-result';
import { queuePreferences } from './preferences';
import type { SessionDependencies, SessionManager } from './session-manager';
import { clearCacheUnlessPending, ensureDeviceId } from './session-storage';

export interface SessionCommands {
  /** If the hub is unreachable, the device's last user is checked against the stored password hash. */
  signIn: (credentials: Omit<SignInRequest, 'deviceId'>) => Promise<RequestResult>;
  signOut: () => Promise<void>;
  requestCode: (email: string) => Promise<RequestResult>;
  redeemCode: (request: Omit<RedeemCodeRequest, 'deviceId'>) => Promise<RequestResult>;
  changePassword: (request: PasswordChangeRequest) => Promise<RequestResult>;
  updatePreferences: (preferences: PreferencesRequest) => Promise<void>;
  /** Blocked while items are queued or failed. Drafts stay. */
  clearCache: () => Promise<'cleared' | 'blocked'>;
  retryStart: () => Promise<void>;
}

const HUB_OUTAGE_CODES: readonly RequestFailureCode[] = ['unreachable', 'unavailable', 'internalError'];

export function createSessionCommands(
  dependencies: SessionDependencies,
  publicHub: PublicHubClient,
  session: SessionManager,
): SessionCommands {
  const { adapters, database, hub, passwordVerifier, sync } = dependencies;
  const getDeviceId = (): Promise<string> => database.write((sql) => ensureDeviceId(sql, adapters.createId));

  const signIn: SessionCommands['signIn'] = async (credentials) => {
    const request = { ...credentials, deviceId: await getDeviceId() };
    const result = await attemptRequest(async () =>
      session.openOnlineSession(await publicHub.signIn(request), request.password),
    );
    if (result.ok) return result;

    const lastUser = (await database.read((sql) => readState(sql, 'session')))?.user;
    if (!lastUser || lastUser.email !== emailSchema.safeParse(request.email).data) return result;
    if (result.code === 'accountDeactivated') await session.endSession('deactivated');
    if (!HUB_OUTAGE_CODES.includes(result.code)) return result;

    const verdict = await passwordVerifier.checkPassword(lastUser.id, request.password);
    if (verdict === 'unknown') return result;
    if (verdict === 'invalid') return { ok: false, code: 'invalidCredentials' };
    await session.openOfflineSession(lastUser, request);
    return { ok: true, value: undefined };
  };

  return {
    signIn,
    signOut: () => session.endSession(null),
    requestCode: (email) => attemptRequest(() => publicHub.requestCode(email)),
    redeemCode: (request) =>
      attemptRequest(async () => {
        const response = await publicHub.redeemCode({ ...request, deviceId: await getDeviceId() });
        await session.openOnlineSession(response, request.password);
      }),
    changePassword: (request) =>
      attemptRequest(async () => {
        const user = await database.read(requireUser);
        await hub.changePassword(request);
        runInBackground(passwordVerifier.savePassword(user.id, request.newPassword));
      }),
    updatePreferences: async (preferences) => {
      await database.write((sql) => queuePreferences(sql, preferences));
      void sync.requestSync();
    },
    clearCache: async () => {
      // A page in flight would otherwise be stored with a cursor that skips the deleted orders.
      sync.stopSyncing();
      try {
        const outcome = await database.write(clearCacheUnlessPending);
        await deleteOrphanedPhotos(dependencies);
        return outcome;
      } finally {
        session.startSyncingIfActive();
      }
    },
    retryStart: () => session.restoreSession(),
  };
}
