import {
  buildPhotoPath,
  claimResponseSchema,
  exchangeResponseSchema,
  photoUploadResponseSchema,
  reservationResponseSchema,
  sessionResponseSchema,
  userSchema,
} from '@stammweg/domain';
import { z } from 'zod';
import type { HubRequest, SendRequest } from './http-transport';
import type { AccessTokenSource, HubClient, PublicHubClient } from './hub-client';
import { HubResponseError } from './hub-errors';
import {
  changesResponseSchema,
  jpegResponseSchema,
  masterResponseSchema,
  syncResponseSchema,
} from './response-schemas';

/** A smaller batch fits into a few packets, so compressing it would save no time. */
const MIN_COMPRESSED_ITEM_COUNT = 10;

function buildGet<Body>(url: string, responseSchema: z.ZodType<Body>): HubRequest<Body> {
  return { method: 'GET', url, responseSchema };
}

function buildPost<Body>(url: string, data: unknown, responseSchema: z.ZodType<Body>): HubRequest<Body> {
  return { method: 'POST', url, data, responseSchema };
}

export function createPublicHubClient(send: SendRequest): PublicHubClient {
  return {
    signIn: (request) => send(buildPost('/auth/login', request, sessionResponseSchema)),
    refreshSession: (refreshToken) =>
      send(buildPost('/auth/refresh', { refreshToken }, sessionResponseSchema)),
    signOut: (refreshToken) => send(buildPost('/auth/logout', { refreshToken }, z.void())),
    requestCode: (email) => send(buildPost('/auth/request-code', { email }, z.void())),
    redeemCode: (request) => send(buildPost('/auth/redeem-code', request, sessionResponseSchema)),
  };
}

function addBearerToken<Body>(request: HubRequest<Body>, accessToken: string | null): HubRequest<Body> {
  if (accessToken === null) return request;
  return { ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } };
}

/** Adds the access token, and repeats a request once with a renewed token after a 401. */
function authenticateRequests(send: SendRequest, tokens: AccessTokenSource): SendRequest {
  return async (request) => {
    const accessToken = await tokens.getAccessToken();
    try {
      return await send(addBearerToken(request, accessToken));
    } catch (error) {
      if (!(error instanceof HubResponseError && error.status === 401)) throw error;
      return send(addBearerToken(request, await tokens.renewAccessToken(accessToken)));
    }
  };
}

export function createHubClient(transport: SendRequest, tokens: AccessTokenSource): HubClient {
  const send = authenticateRequests(transport, tokens);
  return {
    changePassword: (request) => send(buildPost('/account/password', request, z.void())),
    savePreferences: (request, signal) =>
      send({ ...buildPost('/account/preferences', request, userSchema), signal }),
    fetchMasterData: (since, signal) =>
      send({ ...buildGet('/master', masterResponseSchema), params: { since }, signal }),
    syncOrders: (request, signal) => {
      const isCompressed = request.items.length >= MIN_COMPRESSED_ITEM_COUNT;
      return send({ ...buildPost('/sync', request, syncResponseSchema), isCompressed, signal });
    },
    waitForChanges: (query, signal) =>
      send({ ...buildGet('/changes', changesResponseSchema), params: query, signal }),
    fetchExchange: () => send(buildGet('/exchange', exchangeResponseSchema)),
    acceptPosting: async (postingId) => {
      await send(buildPost(`/exchange/${postingId}/accept`, {}, claimResponseSchema));
    },
    reserveDeliveryNumbers: async (request) => {
      const response = await send(buildPost('/delivery-numbers/reserve', request, reservationResponseSchema));
      return response.deliveryNumbers;
    },
    uploadPhoto: async (form, signal, onProgress) => {
      // Without this header axios labels a POST as URL-encoded, which Android refuses for a multipart body.
      const headers = { 'Content-Type': 'multipart/form-data' };
      await send({ ...buildPost('/photos', form, photoUploadResponseSchema), headers, signal, onProgress });
    },
    downloadPhoto: (orderId, photoId) =>
      send({
        ...buildGet(buildPhotoPath(orderId, photoId), jpegResponseSchema),
        responseType: 'arraybuffer',
        onProgress: () => undefined,
      }),
  };
}
