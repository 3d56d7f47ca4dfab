import {
  API_ERROR_STATUSES,
  ApiError,
  BUSINESS_ID_HEADER,
  BUSINESS_SLUG_HEADER,
  CHECKPOINT_HEADER,
  isApiErrorCode,
  PAYLOAD_VERSION,
  PAYLOAD_VERSION_HEADER,
  STAFF_TOKENS_HEADER,
  type ApiErrorBody,
} from '@torit/domain';
import type {TenantKey} from '../database/databaseFiles';
import type {Platform} from '../platform';

export const BASE_TIMEOUT_MS = 30_000;
/** A slow 2G uplink. The timeout grows with the body, so that a large one can still finish. */
const MIN_UPLOAD_CHARACTERS_PER_MS = 4;

/** A status without a code comes from a proxy. 410 is absent, because it would wipe the device. */
const CODES_INFERRED_FROM_STATUS = ['unauthorized', 'payload_too_large', 'rate_limited'] as const;

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** The API gave no response: no network, a timeout, or another host's page in its place. */
export class ConnectionError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'ConnectionError';
  }
}

export interface ApiClient {
  /** Returns the parsed response body. Throws `ApiError` or `ConnectionError`. */
  sendRequest<ResponseBody = void>(
    method: HttpMethod,
    path: string,
    body?: object,
    baseTimeoutMs?: number,
  ): Promise<ResponseBody>;
}

interface ApiClientOptions {
  token?: string;
  /** The tokens of other staff members of the same device. */
  staffTokens?: string[];
  tenantKey?: TenantKey;
  checkpoint?: string | null;
  /** Aborts the client's current and future requests. */
  signal?: AbortSignal;
  /** Called before an `ApiError` is thrown. */
  onApiError?(error: ApiError): void;
}

type HttpPlatform = Pick<Platform, 'apiBaseUrl' | 'sendHttpRequest'>;

interface HttpResponse {
  status: number;
  /** Undefined unless the response is JSON. */
  body: unknown;
}

function buildHeaders(
  {token, staffTokens = [], tenantKey, checkpoint}: ApiClientOptions,
  hasBody: boolean,
): Record<string, string> {
  return {
    [PAYLOAD_VERSION_HEADER]: String(PAYLOAD_VERSION),
    ...(hasBody && {'content-type': 'application/json'}),
    ...(token && {authorization: `Bearer ${token}`}),
    ...(staffTokens.length > 0 && {[STAFF_TOKENS_HEADER]: staffTokens.join(',')}),
    ...(checkpoint && {[CHECKPOINT_HEADER]: checkpoint}),
    ...(tenantKey && {
      [BUSINESS_ID_HEADER]: tenantKey.businessId,
      [BUSINESS_SLUG_HEADER]: tenantKey.slug,
    }),
  };
}

function createApiError({status, body}: HttpResponse): ApiError {
  const {code, message = `HTTP status ${status}`} = (body ?? {}) as Partial<ApiErrorBody>;
  if (isApiErrorCode(code)) {
    return new ApiError(code, message);
  }
  const inferredCode = CODES_INFERRED_FROM_STATUS.find(
    candidateCode => API_ERROR_STATUSES[candidateCode] === status,
  );
  return new ApiError(inferredCode ?? 'internal_error', message);
}

export function createApiClient(platform: HttpPlatform, options: ApiClientOptions = {}): ApiClient {
  async function fetchResponse(
    method: HttpMethod,
    path: string,
    bodyText: string | undefined,
    baseTimeoutMs: number,
  ): Promise<HttpResponse> {
    try {
      const response = await platform.sendHttpRequest(platform.apiBaseUrl + path, {
        method,
        headers: buildHeaders(options, bodyText !== undefined),
        body: bodyText,
        signal: options.signal,
        timeoutMs: baseTimeoutMs + (bodyText?.length ?? 0) / MIN_UPLOAD_CHARACTERS_PER_MS,
      });
      const isJson = response.headers.get('content-type')?.includes('application/json');
      return {status: response.status, body: isJson ? await response.json() : undefined};
    } catch (error) {
      throw new ConnectionError(`${method} ${path} failed: ${String(error)}`);
    }
  }

  return {
    async sendRequest<ResponseBody>(
      method: HttpMethod,
      path: string,
      body?: object,
      baseTimeoutMs = BASE_TIMEOUT_MS,
    ) {
      if (options.signal?.aborted) {
        throw new ConnectionError(`${method} ${path} was not sent, because signal is aborted`);
      }
      const response = await fetchResponse(
        method,
        path,
        body && JSON.stringify(body),
        baseTimeoutMs,
      );
      if (response.status >= 400) {
        const error = createApiError(response);
        options.onApiError?.(error);
        throw error;
      }
      if (response.body === undefined && response.status !== 204) {
        throw new ConnectionError(
          `${method} ${path} returned status ${response.status} without JSON`,
        );
      }
      return response.body as ResponseBody;
    },
  };
}
