import {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  create as createAxios,
  HttpStatusCode,
} from 'axios';
import type * as z from 'zod/mini';

import { clampValue } from '@/app/domain/statistics';
import { HOUR_MS, SECOND_MS } from '@/app/domain/time';
import type { Transport } from '@/app/services/network/transport';

import { ApiError } from './ApiError';
import type { paths } from './schema.generated';
import { errorBodySchema } from './schemas';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_RETRY_AFTER_MS = 24 * HOUR_MS;

export interface TokenSource {
  /** Rejects with `unauthorized` when there is no token. */
  requireToken(): Promise<string>;
  /** Called when the server refuses `token`. */
  invalidateToken(token: string): Promise<void>;
}

interface ApiRequest extends Pick<AxiosRequestConfig, 'data' | 'headers' | 'timeout'> {
  method: 'GET' | 'POST' | 'DELETE';
  path: keyof paths;
  /** Values for the `{name}` segments of `path`. */
  pathParameters?: Record<string, string>;
  /** Replaces the stored token. Null sends none. */
  token?: string | null;
}

function toApiError({ status, data, headers }: AxiosResponse): ApiError {
  const retryAfterSeconds = Number(headers['retry-after']) || 0;
  const retryAfterMs = clampValue(retryAfterSeconds * SECOND_MS, 0, MAX_RETRY_AFTER_MS);
  const body = errorBodySchema.safeParse(data);
  if (body.success) return new ApiError(body.data.code, body.data.message, retryAfterMs);

  // A proxy may have its own size limit. Its 401 or 403 says nothing about the account.
  const code = status === HttpStatusCode.PayloadTooLarge ? 'payloadTooLarge' : 'invalidResponse';
  return new ApiError(code, `unexpected response body with status ${status}`, retryAfterMs);
}

/** Sends requests and validates their responses. A failed request rejects with an `ApiError`. */
export class HttpClient {
  private readonly axios: AxiosInstance;

  constructor(
    private readonly transport: Transport,
    private readonly tokenSource: TokenSource,
  ) {
    this.axios = createAxios({
      adapter: transport.sendRequest,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    });
  }

  async requestJson<Value>(schema: z.ZodMiniType<Value>, request: ApiRequest): Promise<Value> {
    const response = await this.sendRequest(request);
    const body = schema.safeParse(response.data);
    if (!body.success) throw toApiError(response);
    return body.data;
  }

  async requestNoContent(request: ApiRequest): Promise<void> {
    const response = await this.sendRequest(request);
    if (response.status !== HttpStatusCode.NoContent) throw toApiError(response);
  }

  private async sendRequest(request: ApiRequest): Promise<AxiosResponse> {
    const { path, pathParameters = {}, token: tokenOverride, ...config } = request;
    const baseURL = this.transport.apiUrl;
    if (baseURL === null) throw new ApiError('missingApiUrl', 'EXPO_PUBLIC_API_URL is not set');

    const token =
      tokenOverride === undefined ? await this.tokenSource.requireToken() : tokenOverride;
    const url = path.replace(/\{(\w+)\}/g, (_, name) =>
      encodeURIComponent(pathParameters[name] ?? ''),
    );
    const headers = { ...config.headers, Authorization: token && `Bearer ${token}` };
    const response = await this.axios
      .request({ ...config, baseURL, url, headers })
      .catch((error: Error) => {
        throw new ApiError('unreachable', `${config.method} ${path} failed: ${error.message}`);
      });
    if (response.status < HttpStatusCode.BadRequest) return response;

    const error = toApiError(response);
    if (token && error.code === 'unauthorized') await this.tokenSource.invalidateToken(token);
    throw error;
  }
}
