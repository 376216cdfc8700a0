import type { SessionResponse, SignInRequest } from '@stammweg/domain';
import type { AccessTokenSource, PublicHubClient } from '../../api/hub-client';
import { hasErrorCode, HubResponseError } from '../../api/hub-errors';
import type { KeyValueStore } from '../../device/service-adapters';
import { runInBackground } from '../background-task';

const TOKENS_KEY = 'tokens';

interface StoredTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

/** One user's time between sign-in and sign-out. A request that outlives it gets no token of the next. */
interface TokenSession {
  userId: string;
  /** Undefined until the secure store has been read. */
  tokens?: StoredTokens | null;
  /** Kept in memory after an offline sign-in, and exchanged for tokens once the hub is reachable. */
  offlineCredentials?: SignInRequest;
  supersededTokens: Set<string | null>;
  renewal?: Promise<string>;
}

function createUnauthenticatedError(): HubResponseError {
  return new HubResponseError(401, {
    code: 'unauthenticated',
    message: 'The session has ended',
    field: null,
  });
}

export class TokenManager implements AccessTokenSource {
  private readonly secureStore: KeyValueStore;
  private readonly publicHub: PublicHubClient;
  private readonly onSessionRefused: (error: HubResponseError) => void;
  private session: TokenSession | null = null;

  constructor(
    secureStore: KeyValueStore,
    publicHub: PublicHubClient,
    onSessionRefused: (error: HubResponseError) => void,
  ) {
    this.secureStore = secureStore;
    this.publicHub = publicHub;
    this.onSessionRefused = onSessionRefused;
  }

  startSession(response: SessionResponse): Promise<void> {
    this.session = { userId: response.user.id, supersededTokens: new Set() };
    return this.saveTokens(this.session, response);
  }

  resumeSession(userId: string, offlineCredentials?: SignInRequest): void {
    this.session = { userId, offlineCredentials, supersededTokens: new Set() };
  }

  /** Deletes the tokens, and revokes them if the hub is reachable. */
  async endSession(): Promise<void> {
    const refreshToken = this.session?.tokens?.refreshToken;
    this.session = null;
    if (refreshToken) runInBackground(this.publicHub.signOut(refreshToken));
    await this.secureStore.removeItem(TOKENS_KEY);
  }

  /** A read that throws, as on a locked phone, fails this request only. The next one reads again. */
  async getAccessToken(): Promise<string | null> {
    const { session } = this;
    if (!session) throw createUnauthenticatedError();
    if (session.tokens === undefined) {
      const text = await this.secureStore.getItem(TOKENS_KEY);
      const storedTokens = text === null ? null : (JSON.parse(text) as StoredTokens);
      session.tokens ??= storedTokens?.userId === session.userId ? storedTokens : null;
    }
    return session.tokens?.accessToken ?? null;
  }

  async renewAccessToken(rejectedToken: string | null): Promise<string> {
    const { session } = this;
    if (session && rejectedToken === (session.tokens?.accessToken ?? null)) {
      session.renewal ??= this.renewTokens(session).finally(() => {
        session.renewal = undefined;
      });
      return session.renewal;
    }
    if (session?.tokens && session.supersededTokens.has(rejectedToken)) return session.tokens.accessToken;
    throw createUnauthenticatedError();
  }

  private async renewTokens(session: TokenSession): Promise<string> {
    try {
      const response = await this.requestTokens(session);
      if (this.session !== session || response.user.id !== session.userId) throw createUnauthenticatedError();
      session.supersededTokens.add(session.tokens?.accessToken ?? null);
      session.offlineCredentials = undefined;
      // If this write is lost, the stored refresh token still works, because its successor is unused.
      runInBackground(this.saveTokens(session, response));
      return response.accessToken;
    } catch (error) {
      const isRefused =
        error instanceof HubResponseError &&
        (error.status === 401 || hasErrorCode(error, 'accountDeactivated'));
      if (isRefused && this.session === session) this.onSessionRefused(error);
      throw error;
    }
  }

  private async requestTokens({ tokens, offlineCredentials }: TokenSession): Promise<SessionResponse> {
    if (offlineCredentials) return this.publicHub.signIn(offlineCredentials);
    if (tokens) return this.publicHub.refreshSession(tokens.refreshToken);
    throw createUnauthenticatedError();
  }

  private async saveTokens(
    session: TokenSession,
    { accessToken, refreshToken }: SessionResponse,
  ): Promise<void> {
    session.tokens = { userId: session.userId, accessToken, refreshToken };
    await this.secureStore.setItem(TOKENS_KEY, JSON.stringify(session.tokens));
  }
}
