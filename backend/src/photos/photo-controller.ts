import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { LIMITS, PHOTO_FILE_FIELD, photoUploadFieldsSchema, uuidSchema } from '@stammweg/domain';
import type { Request, Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { HubError, parseInput } from '../common/errors';
import type { HubRoute } from '../common/route';
import { findPhotoFile, storePhoto } from './photo-service';

const parametersSchema = z.object({ orderId: uuidSchema, photoId: uuidSchema });

const parseMultipartBody = promisify(
  multer({
    storage: multer.memoryStorage(),
    limits: { fileSize: LIMITS.maxPhotoBytes, files: 1, fields: 10, fieldSize: 200 },
  }).single(PHOTO_FILE_FIELD),
);

function convertMultipartError(error: unknown): HubError {
  if (!(error instanceof multer.MulterError)) {
    return new HubError('invalidInput', { message: 'Multipart body is truncated or malformed' });
  }
  if (error.code !== 'LIMIT_FILE_SIZE') {
    return new HubError('invalidInput', { message: `Multipart body is invalid: ${error.message}` });
  }
  return new HubError('payloadTooLarge', {
    field: PHOTO_FILE_FIELD,
    message: `${PHOTO_FILE_FIELD}: File exceeds ${LIMITS.maxPhotoBytes} bytes`,
  });
}

/** Parses the text fields into `request.body`, and returns the file. */
async function readUpload(request: Request, response: Response): Promise<Buffer> {
  if (!request.is('multipart/form-data')) {
    throw new HubError('unsupportedMediaType', { message: 'Content-Type must be multipart/form-data' });
  }
  await parseMultipartBody(request, response).catch((error: unknown) => {
    throw convertMultipartError(error);
  });
  if (request.file) return request.file.buffer;
  throw new HubError('invalidInput', {
    field: PHOTO_FILE_FIELD,
    message: `${PHOTO_FILE_FIELD}: Expected a file`,
  });
}

export const photoRoutes: HubRoute[] = [
  {
    method: 'post',
    path: '/photos',
    isMultipart: true,
    async handle({ context, caller, request, response }) {
      const jpeg = await readUpload(request, response);
      return storePhoto(context, caller, parseInput(photoUploadFieldsSchema, request.body), jpeg);
    },
  },
  {
    method: 'get',
    path: '/orders/:orderId/photos/:photoId',
    async handle({ context, caller, request, response }) {
      const filePath = await findPhotoFile(
        context,
        caller.user,
        parseInput(parametersSchema, request.params),
      );
      response.type('jpeg').send(await readFile(filePath));
    },
  },
];
