import type { HubErrorCode } from '@stammweg/domain';
import { HubResponseError, HubUnreachableError } from '../api/hub-errors';

export type RequestFailureCode = HubErrorCode | 'unreachable';
export type RequestResult<Value = void> =
  { ok: true; value: Value } | { ok: false; code: RequestFailureCode };

/** Turns the hub's errors into a result that a screen can show. Any other error is rethrown. */
export async function attemptRequest<Value>(request: () => Promise<Value>): Promise<RequestResult<Value>> {
  try {
    return { ok: true, value: await request() };
  } catch (error) {
    if (error instanceof HubUnreachableError) return { ok: false, code: 'unreachable' };
    if (error instanceof HubResponseError) return { ok: false, code: error.code };
    throw error;
  }
}
