import {
  create as createHttpClient,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import type { Endpoint } from '@/domain/api/endpoint';
import { ENDPOINTS, type EndpointName } from '@/domain/api/endpoints';
import { errorReplySchema } from '@/domain/api/errors';

import type { TokenStore } from '../session/tokenStore';
import { ApiError, type Api, type SendRequest } from './api';

const REQUEST_TIMEOUT_MS = 10_000;
const NO_CONTENT_STATUS = 204;

interface ApiOptions {
  baseUrl: string | null;
  tokenStore: TokenStore;
  /** Replaces the platform's HTTP transport. */
  adapter?: AxiosAdapter;
}

function createRequestConfig(
  endpoint: Endpoint,
  input: Record<string, unknown> = {},
): AxiosRequestConfig {
  const { method, path } = endpoint;
  return {
    method,
    url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(input[name]))),
    params: endpoint.input?.location === 'query' ? input : undefined,
    // axios labels a POST without a body as a form, which the server refuses.
    data: endpoint.input?.location === 'body' || method === 'POST' ? input : undefined,
  };
}

function parseResponse({ path, reply }: Endpoint, { status, data }: AxiosResponse): unknown {
  if (status >= 400) {
    const refusal = errorReplySchema.safeParse(data);
    if (refusal.success) throw new ApiError(refusal.data.code, refusal.data.message);
  } else if (reply) {
    const result = reply.safeParse(data);
    if (result.success) return result.data;
  } else if (status === NO_CONTENT_STATUS) {
    return undefined;
  }
  throw new ApiError('invalidReply', `The ${status} reply from ${path} does not match its schema`);
}

export function createApi({ baseUrl, tokenStore, adapter }: ApiOptions): Api {
  // Created by the first request, so that launch does not evaluate axios.
  let httpClient: AxiosInstance | undefined;

  async function sendRequest(
    name: EndpointName,
    input?: Record<string, unknown>,
  ): Promise<unknown> {
    if (baseUrl === null) throw new ApiError('noServer', 'EXPO_PUBLIC_API_URL was not set');

    const endpoint: Endpoint = ENDPOINTS[name];
    httpClient ??= createHttpClient();
    const response = await httpClient
      .request({
        ...createRequestConfig(endpoint, input),
        baseURL: baseUrl,
        headers: await tokenStore.getRequestHeaders(),
        timeout: REQUEST_TIMEOUT_MS,
        withCredentials: true,
        validateStatus: null,
        adapter,
      })
      .catch((error: Error) => {
        throw new ApiError('offline', `No reply from ${endpoint.path}: ${error.message}`);
      });
    return parseResponse(endpoint, response);
  }

  return { hasServer: baseUrl !== null, sendRequest: sendRequest as SendRequest };
}
