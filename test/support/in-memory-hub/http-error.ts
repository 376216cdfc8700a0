import { createSchemaRejection, type ErrorResponse, type Rejection } from '@stammweg/domain';
import type { ErrorRequestHandler } from 'express';
import { ZodError } from 'zod';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorResponse,
  ) {
    super(body.message);
  }
}

const STATUS_BY_REJECTION: Record<string, number> = {
  orderNotFound: 404,
  notPermitted: 403,
  alreadyTaken: 409,
};

export function convertRejection(rejection: Rejection) {
  return new HttpError(STATUS_BY_REJECTION[rejection.code] ?? 422, rejection);
}

export const sendErrorResponse: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof ZodError) response.status(400).json(createSchemaRejection(error));
  else if (error instanceof HttpError) response.status(error.status).json(error.body);
  else next(error);
};
