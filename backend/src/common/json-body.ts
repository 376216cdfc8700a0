import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { HubError } from './errors';

const DEFAULT_MAX_BODY_BYTES = 16 * 1024;
const MAX_JSON_DEPTH = 32;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Returns a function that parses the request's JSON into `request.body`. A missing body becomes `{}`. */
export function createJsonBodyReader(
  maxBodyBytes = DEFAULT_MAX_BODY_BYTES,
): (request: Request, response: Response) => Promise<void> {
  const parseJson = promisify(express.json({ limit: maxBodyBytes }));
  return async (request, response) => {
    if (request.is('json') === false && request.get('content-length') !== '0') {
      throw new HubError('unsupportedMediaType', { message: 'Content-Type must be application/json' });
    }
    await parseJson(request, response);
    request.body ??= {};
    if (exceedsDepth(request.body, MAX_JSON_DEPTH)) {
      throw new HubError('invalidInput', {
        message: `Request body is nested deeper than ${MAX_JSON_DEPTH} levels`,
      });
    }
  };
}
