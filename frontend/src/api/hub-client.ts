import type {
  ChangesQuery,
  ChangesResponse,
  DeliveryNumber,
  ExchangeResponse,
  MasterResponse,
  PasswordChangeRequest,
  PreferencesRequest,
  RedeemCodeRequest,
  ReservationRequest,
  SessionResponse,
  SignInRequest,
  SyncRequest,
  SyncResponse,
  User,
} from '@stammweg/domain';

// Every method rejects with `HubUnreachableError` or `HubResponseError`.

/** The routes that need no access token. */
export interface PublicHubClient {
  signIn: (request: SignInRequest) => Promise<SessionResponse>;
  refreshSession: (refreshToken: string) => Promise<SessionResponse>;
  signOut: (refreshToken: string) => Promise<void>;
  requestCode: (email: string) => Promise<void>;
  redeemCode: (request: RedeemCodeRequest) => Promise<SessionResponse>;
}

/** The routes of a signed-in user. */
export interface HubClient {
  changePassword: (request: PasswordChangeRequest) => Promise<void>;
  savePreferences: (request: PreferencesRequest, signal: AbortSignal) => Promise<User>;
  fetchMasterData: (since: string | null, signal: AbortSignal) => Promise<MasterResponse>;
  syncOrders: (request: SyncRequest, signal: AbortSignal) => Promise<SyncResponse>;
  waitForChanges: (query: ChangesQuery, signal: AbortSignal) => Promise<ChangesResponse>;
  fetchExchange: () => Promise<ExchangeResponse>;
  acceptPosting: (postingId: string) => Promise<void>;
  reserveDeliveryNumbers: (request: ReservationRequest) => Promise<DeliveryNumber[]>;
  uploadPhoto: (form: FormData, signal: AbortSignal, onProgress: () => void) => Promise<void>;
  downloadPhoto: (orderId: string, photoId: string) => Promise<Uint8Array>;
}

export interface AccessTokenSource {
  getAccessToken: () => Promise<string | null>;
  /** Returns the successor of `rejectedToken`. Concurrent calls share one refresh. */
  renewAccessToken: (rejectedToken: string | null) => Promise<string>;
}
