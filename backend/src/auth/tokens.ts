import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import { HubError } from '../common/errors';

export interface TokenClaims {
  sessionId: string;
  /** Counts the refreshes of the session. */
  generation: number;
}

interface TokenCodec {
  sign(claims: TokenClaims): string;
  /** Throws `unauthenticated` for an invalid or expired token. */
  verify(token: string): TokenClaims;
}

type TokenKind = 'access' | 'refresh';
export type TokenCodecs = Record<TokenKind, TokenCodec>;

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '1h';
/** Only the signature check is cached. The expiry and the session are checked on each request. */
const VERIFIED_TOKEN_CACHE_SIZE = 5_000;

function createTokenCodec(key: string, kind: TokenKind, expiresIn?: string): TokenCodec {
  const verifyToken = createVerifier({
    key,
    algorithms: [ALGORITHM],
    allowedAud: kind,
    requiredClaims: ['aud'],
    cache: VERIFIED_TOKEN_CACHE_SIZE,
  });
  return {
    sign: createSigner({ key, algorithm: ALGORITHM, aud: kind, expiresIn, noTimestamp: true }),
    verify(token) {
      try {
        return verifyToken(token);
      } catch (error) {
        throw error instanceof TokenError ? new HubError('unauthenticated') : error;
      }
    },
  };
}

export function createTokenCodecs(secret: string): TokenCodecs {
  return {
    access: createTokenCodec(secret, 'access', ACCESS_TOKEN_LIFETIME),
    // A refresh token expires with its session.
    refresh: createTokenCodec(secret, 'refresh'),
  };
}
