import { errors, jwtVerify, SignJWT } from 'jose';
import { HubError } from '../common/errors';

type TokenKind = 'access' | 'refresh';

export interface TokenClaims {
  sessionId: string;
  /** Counts the refreshes of the session. */
  generation: number;
}

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '1h';

export function signToken(secret: string, kind: TokenKind, claims: TokenClaims): Promise<string> {
  const token = new SignJWT({ ...claims }).setProtectedHeader({ alg: ALGORITHM }).setAudience(kind);
  // A refresh token expires with its session.
  if (kind === 'access') token.setExpirationTime(ACCESS_TOKEN_LIFETIME);
  return token.sign(Buffer.from(secret));
}

export async function verifyToken(secret: string, kind: TokenKind, token: string): Promise<TokenClaims> {
  try {
    const options = { algorithms: [ALGORITHM], audience: kind };
    const { payload } = await jwtVerify<TokenClaims>(token, Buffer.from(secret), options);
    return payload;
  } catch (error) {
    throw error instanceof errors.JOSEError ? new HubError('unauthenticated') : error;
  }
}
