import type { ErrorResponse, HubErrorCode } from '@stammweg/domain';

/** No response came from the hub, so the request may or may not have taken effect. */
export class HubUnreachableError extends Error {
  readonly isTimeout: boolean;

  constructor(message: string, { isTimeout = false } = {}) {
    super(message);
    this.isTimeout = isTimeout;
  }
}

/** 4xx statuses that say nothing about the request's content. */
const TRANSIENT_CLIENT_STATUSES = [401, 408, 413, 429];

export class HubResponseError extends Error {
  readonly status: number;
  readonly code: HubErrorCode;
  readonly field: string | null;

  constructor(status: number, body: ErrorResponse) {
    super(body.message);
    this.status = status;
    this.code = body.code as HubErrorCode;
    this.field = body.field;
  }
}

export function hasErrorCode(error: unknown, code: HubErrorCode): boolean {
  return error instanceof HubResponseError && error.code === code;
}

/** Whether the hub refused the request's content, so that sending it again would not help. */
export function isContentRejection(error: unknown): error is HubResponseError {
  return (
    error instanceof HubResponseError &&
    error.status < 500 &&
    !TRANSIENT_CLIENT_STATUSES.includes(error.status) &&
    error.code !== 'accountDeactivated'
  );
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
