import { RejectionError } from '@stammweg/domain';
import { i18n, isTextKey } from '../i18n';

/** Returns the users' text for a rejection or request error code. A newer hub may send unknown codes. */
export function describeErrorCode(code: string): string {
  const key = `common.error.${code}`;
  return i18n.t(isTextKey(key) ? key : 'common.error.unknown');
}

function getErrorCode(error: unknown): string {
  if (error instanceof RejectionError) return error.rejection.code;
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : 'unknown';
}

/** Returns the users' text for anything thrown. It never exposes `error.message`. */
export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
