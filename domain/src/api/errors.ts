import { z } from 'zod';
import type { RejectionCode } from '../rules/rejection';

/** Errors of a request as a whole. The rules' rejection codes are valid error codes too. */
export const REQUEST_ERROR_CODES = [
  'invalidCredentials',
  'invalidCode',
  'unauthenticated',
  'accountDeactivated',
  'notFound',
  'payloadTooLarge',
  'unsupportedMediaType',
  'rateLimited',
  'internalError',
  'unavailable',
] as const;
export type RequestErrorCode = (typeof REQUEST_ERROR_CODES)[number];
export type HubErrorCode = RequestErrorCode | RejectionCode;

/** The body of every 4xx and 5xx response. `code` stays open, so that an older app can read a newer hub. */
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().nullable(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
