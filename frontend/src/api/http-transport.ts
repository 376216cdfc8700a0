import { errorResponseSchema, LIMITS } from '@stammweg/domain';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import type { ServiceAdapters } from '../device/service-adapters';
import { getErrorMessage, HubResponseError, HubUnreachableError } from './hub-errors';
import { runWithIdleTimeout, type TaskControl } from './idle-timeout';

export interface HubRequest<Body> extends Pick<AxiosRequestConfig, 'data' | 'params' | 'responseType'> {
  method: 'GET' | 'POST';
  url: string;
  headers?: Record<string, string>;
  /** Sends `data` as gzip-compressed JSON. */
  isCompressed?: boolean;
  /** Tells the hub's response from that of a captive portal. A 204 is parsed as `undefined`. */
  responseSchema: z.ZodType<Body>;
  signal?: AbortSignal;
  /** If set, the timeout counts from the last transferred bytes instead of from the start. */
  onProgress?: () => void;
}

export type SendRequest = <Body>(request: HubRequest<Body>) => Promise<Body>;

function decodeJson(bytes: unknown): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes as ArrayBuffer));
  } catch {
    return undefined;
  }
}

function parseResponse<Body>({ status, data }: AxiosResponse<unknown>, request: HubRequest<Body>): Body {
  if (status >= 200 && status < 300) {
    const body = request.responseSchema.safeParse(status === 204 ? undefined : data);
    if (body.success) return body.data;
  }
  // A reverse proxy answers 413 with a body of its own.
  if (status === 413) {
    throw new HubResponseError(status, {
      code: 'payloadTooLarge',
      message: 'Request body is too large',
      field: null,
    });
  }
  const errorBody = errorResponseSchema.safeParse(
    request.responseType === 'arraybuffer' ? decodeJson(data) : data,
  );
  if (status >= 400 && errorBody.success) throw new HubResponseError(status, errorBody.data);
  throw new HubUnreachableError(`${request.url}: status ${status} with a body that is not the hub's`, {
    isTimeout: status === 408 || status === 504,
  });
}

export function createHttpTransport({ hubUrl, httpAdapter, createGzipBody }: ServiceAdapters): SendRequest {
  const http = axios.create({ baseURL: hubUrl, adapter: httpAdapter, validateStatus: null });

  function compressBody({ data, headers }: AxiosRequestConfig): AxiosRequestConfig {
    return {
      data: createGzipBody(JSON.stringify(data)),
      headers: { ...headers, 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    };
  }

  async function fetchResponse(
    { responseSchema, onProgress, isCompressed, ...config }: HubRequest<unknown>,
    { signal, reportProgress }: TaskControl,
  ): Promise<AxiosResponse<unknown>> {
    const handleProgress = (): void => {
      reportProgress();
      onProgress?.();
    };
    const progressConfig = onProgress && {
      onUploadProgress: handleProgress,
      onDownloadProgress: handleProgress,
    };
    const bodyConfig = isCompressed && compressBody(config);
    try {
      return await http.request({ ...config, ...bodyConfig, ...progressConfig, signal });
    } catch (error) {
      throw new HubUnreachableError(`${config.url}: ${getErrorMessage(error)}`);
    }
  }

  return async (request) => {
    const timeoutMs = LIMITS.requestTimeoutMs;
    const createTimeoutError = (): Error =>
      new HubUnreachableError(`${request.url}: timeout after ${timeoutMs} ms`, { isTimeout: true });
    const response = await runWithIdleTimeout(
      { timeoutMs, createTimeoutError, signal: request.signal },
      (control) => fetchResponse(request, control),
    );
    return parseResponse(response, request);
  };
}
