import axios, { isAxiosError } from 'axios';
import type { AxiosRequestConfig } from 'axios';
import { v4 as randomId } from 'uuid';
import { errorBody } from '../../../domain/fields';
import { MINUTE, SECOND } from '../../../domain/time';
import { saveDownload } from '../platform/files';
import type { Download } from '../platform/types';
import { ApiError, hasCode } from './errors';

export type Params = Record<
  string,
  string | number | boolean | null | undefined
>;

interface PostOptions {
  timeoutMs?: number;
  /** For a request that is safe to repeat, and must never be answered with an earlier one's result. */
  anew?: boolean;
}

export interface ApiClient {
  baseUrl: string;
  get<Answer>(path: string, params?: Params): Promise<Answer>;
  post<Answer>(
    path: string,
    body?: unknown,
    options?: PostOptions,
  ): Promise<Answer>;
  put<Answer>(path: string, body: unknown): Promise<Answer>;
  /** What is gone already counts as deleted, as after a try whose answer was lost. */
  delete(path: string): Promise<void>;
  /** Resolves to a data URL for an `Image`. Unlike an address, no device caches that on its disk. */
  picture(path: string, params?: Params): Promise<string>;
  /** For a picture so large that its data URL would stall a browser. */
  pictureBytes(path: string, params?: Params): Promise<Blob>;
  /** Sends a file as the request's body. `onProgress` gets the share that has been sent, from 0 to 1. */
  upload<Answer>(
    path: string,
    content: Blob,
    options?: {
      method?: 'POST' | 'PUT';
      params?: Params;
      onProgress?: (share: number) => void;
    },
  ): Promise<Answer>;
  /** Hands the answer to the share sheet, or to the browser's downloads. */
  save(
    path: string,
    params: Params | undefined,
    file: Omit<Download, 'url' | 'token'>,
  ): Promise<void>;
}

interface ClientOptions {
  baseUrl: string;
  token?: string;
  /** Ends every request of this client, under way or yet to come. */
  signal?: AbortSignal;
  timeoutMs?: number;
  onUnauthorized?: () => void;
}

const UPLOAD_TIMEOUT_MS = 5 * MINUTE;
const PICTURE_TIMEOUT_MS = MINUTE;
const refusalBody = errorBody.loose();

/** The address and the token are fixed together, so a token can never reach another instance. */
export function createClient({
  baseUrl,
  token = '',
  signal,
  timeoutMs = 10 * SECOND,
  onUnauthorized,
}: ClientOptions): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    timeout: timeoutMs,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal,
  });

  function refusal(status: number, answer: unknown): ApiError {
    if (status === 401) onUnauthorized?.();
    const body = refusalBody.safeParse(answer).data;
    return new ApiError(
      status,
      body ?? { code: 'unexpected_answer', message: `HTTP ${status}` },
    );
  }

  async function send<Answer>(request: AxiosRequestConfig): Promise<Answer> {
    const { status, data } = await http
      .request<Answer>(request)
      .catch((error: unknown) => {
        if (!isAxiosError(error) || !error.response) throw noAnswer(error);
        throw refusal(error.response.status, error.response.data);
      });
    // A portal answers every request with 200 and a page, which must not pass for success.
    if (typeof data === 'string' && status !== 204) throw refusal(status, data);
    return data;
  }

  /** By path: the key of a POST that failed. It may have been carried out all the same, so the next try repeats the key. */
  const failedKeys = new Map<string, string>();

  async function post<Answer>(
    url: string,
    data: unknown = {},
    { timeoutMs: timeout = timeoutMs, anew }: PostOptions = {},
  ): Promise<Answer> {
    const key = failedKeys.get(url) ?? randomId();
    failedKeys.delete(url);
    try {
      return await send({
        method: 'POST',
        url,
        data,
        timeout,
        headers: { 'Idempotency-Key': key },
      });
    } catch (error) {
      // These two tell the user that the earlier try did succeed. Saving once more is then meant to add another.
      const settled =
        hasCode(error, 'idempotency_key_reused') ||
        hasCode(error, 'already_created');
      if (!settled && !anew) failedKeys.set(url, key);
      throw error;
    }
  }

  async function pictureBytes(url: string, params?: Params): Promise<Blob> {
    const { status, data } = await http
      .get<Blob>(url, {
        params,
        responseType: 'blob',
        timeout: PICTURE_TIMEOUT_MS,
        validateStatus: null,
      })
      .catch((error: unknown) => {
        throw noAnswer(error);
      });
    if (status === 200 && data.type.startsWith('image/')) return data;
    throw refusal(status, jsonOrNull(await readBlob(data, 'readAsText')));
  }

  return {
    baseUrl,
    get: (url, params) => send({ url, params }),
    post,
    put: (url, data) => send({ method: 'PUT', url, data }),
    delete: url =>
      send<void>({ method: 'DELETE', url }).catch((error: unknown) => {
        if (!hasCode(error, 'not_found')) throw error;
      }),
    pictureBytes,
    picture: async (url, params) =>
      readBlob(await pictureBytes(url, params), 'readAsDataURL'),
    upload: (url, data, { method = 'POST', params, onProgress } = {}) =>
      send({
        method,
        url,
        params,
        data,
        timeout: UPLOAD_TIMEOUT_MS,
        headers: { 'Content-Type': 'application/octet-stream' },
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      }),
    save: async (url, params, file) => {
      const refused = await saveDownload({
        ...file,
        token,
        url: http.getUri({ url, params }),
      }).catch((error: unknown) => {
        throw noAnswer(error);
      });
      if (refused) throw refusal(refused.status, jsonOrNull(refused.body));
    },
  };
}

function noAnswer(error: unknown): ApiError {
  const timedOut =
    isAxiosError(error) &&
    (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT');
  return new ApiError(0, {
    code: timedOut ? 'no_answer' : 'unreachable',
    message: String(error),
  });
}

function readBlob(
  blob: Blob,
  how: 'readAsDataURL' | 'readAsText',
): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(noAnswer(reader.error));
    reader[how](blob);
  });
}

function jsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
