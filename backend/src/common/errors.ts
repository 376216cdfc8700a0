import {
  createRejection,
  createSchemaRejection,
  type HubErrorCode,
  type Rejection,
  type RequestErrorCode,
} from '@stammweg/domain';
import type { z } from 'zod';

const REQUEST_ERROR_MESSAGES: Record<RequestErrorCode, string> = {
  invalidCredentials: 'E-mail address or password is incorrect',
  invalidCode: 'Sign-in code is incorrect, expired or used',
  unauthenticated: 'Token is missing, invalid or expired',
  accountDeactivated: 'Account is deactivated',
  notFound: 'Resource does not exist',
  payloadTooLarge: 'Request body exceeds the size limit',
  unsupportedMediaType: 'Content type, charset or encoding is not supported',
  rateLimited: 'Rate limit exceeded',
  internalError: 'Internal error',
  unavailable: 'Hub is temporarily unavailable',
};

const HTTP_STATUSES: Record<HubErrorCode, number> = {
  invalidInput: 400,
  invalidCode: 400,
  invalidCredentials: 401,
  unauthenticated: 401,
  accountDeactivated: 401,
  notPermitted: 403,
  notFound: 404,
  orderNotFound: 404,
  alreadyTaken: 409,
  blockedByEarlierItem: 409,
  deliveryNumberUnavailable: 409,
  fieldLocked: 409,
  idInUse: 409,
  invalidStatus: 409,
  pileInUse: 409,
  timberNotReleased: 409,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  duplicatePile: 422,
  emptyFeedback: 422,
  endBeforeStart: 422,
  fieldNotApplicable: 422,
  fieldRequired: 422,
  fractionalPieces: 422,
  noteRequired: 422,
  pileMismatch: 422,
  processingFailed: 422,
  splitMultipleLines: 422,
  splitSumMismatch: 422,
  tooManyLoads: 422,
  tooManyPartners: 422,
  tooManyPhotos: 422,
  tooManyTransmissions: 422,
  unitNotAllowed: 422,
  unknownArticle: 422,
  unknownDocument: 422,
  unknownForester: 422,
  unknownHaulier: 422,
  unknownLine: 422,
  unknownLoad: 422,
  unknownLocation: 422,
  unknownPartner: 422,
  unknownPile: 422,
  rateLimited: 429,
  internalError: 500,
  unavailable: 503,
};

function isRequestErrorCode(code: HubErrorCode): code is RequestErrorCode {
  return code in REQUEST_ERROR_MESSAGES;
}

interface HubErrorOptions {
  field?: string | null;
  message?: string;
  status?: number;
  retryAfterSeconds?: number;
}

/** An error that is reported to the API client. */
export class HubError extends Error {
  readonly code: HubErrorCode;
  readonly field: string | null;
  readonly status: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: HubErrorCode,
    { field = null, message, status, retryAfterSeconds }: HubErrorOptions = {},
  ) {
    super(
      message ??
        (isRequestErrorCode(code) ? REQUEST_ERROR_MESSAGES[code] : createRejection(code, field).message),
    );
    this.code = code;
    this.field = field;
    this.status = status ?? HTTP_STATUSES[code];
    this.retryAfterSeconds = retryAfterSeconds;
  }

  static fromRejection(rejection: Rejection): HubError {
    return new HubError(rejection.code, rejection);
  }
}

/** An error that the operator can correct. Entry points print its message without a stack trace. */
export class OperatorError extends Error {}

/** Validates a request's body, query or parameters, and throws a 400 that names the field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw HubError.fromRejection(createSchemaRejection(result.error));
  return result.data;
}
