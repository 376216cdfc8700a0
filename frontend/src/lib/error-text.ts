import { RejectionError } from '@stammweg/domain';
import { i18n, isTextKey, type TextKey } from '../i18n';

/** Returns the key of the users' text for a rejection or request error code. A newer hub may send unknown codes. */
export function getErrorTextKey(code: string): TextKey {
  const key = `common.error.${code}`;
  return isTextKey(key) ? key : 'common.error.unknown';
}

/** For event handlers. While rendering, use `t(getErrorTextKey(code))`, which follows a change of language. */
export function describeErrorCode(code: string): string {
  return i18n.t(getErrorTextKey(code));
}

export function getErrorCode(error: unknown): string {
  if (error instanceof RejectionError) return error.rejection.code;
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : 'unknown';
}

/** Returns the users' text for anything thrown. It never exposes `error.message`. */
export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
