import axios, { type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';
import { ApiError, convertAxiosError, hasErrorCode } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
/** For calls that transfer megabytes. */
export const TRANSFER_TIMEOUT_MS = 60_000;

/** Its calls reject with an `ApiError`. */
export type ApiClient = AxiosInstance;

export interface Credentials {
  getToken(): string | null;
  /** Called when the server answers 401 to the current token. */
  onRejected(error: ApiError): void;
}

function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

export function createApiClient(baseUrl: string, credentials: Credentials): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });

  function isFromEarlierSession(request: InternalAxiosRequestConfig | undefined): boolean {
    const authorization = request?.headers.Authorization;
    const token = credentials.getToken();
    return Boolean(authorization) && (!token || authorization !== formatAuthorization(token));
  }

  // Synchronous, so that a request carries the token of the session that made the call.
  client.interceptors.request.use(
    request => {
      const token = credentials.getToken();
      if (token) {
        request.headers.Authorization = formatAuthorization(token);
      }
      return request;
    },
    null,
    { synchronous: true },
  );

  client.interceptors.response.use(
    response => {
      if (isFromEarlierSession(response.config)) {
        throw new ApiError('session_ended');
      }
      return response;
    },
    (cause: unknown) => {
      const request = axios.isAxiosError(cause) ? cause.config : undefined;
      if (isFromEarlierSession(request)) {
        throw new ApiError('session_ended');
      }
      const error = convertAxiosError(cause);
      if (
        request?.headers.Authorization &&
        hasErrorCode(error, 'unauthorized', 'account_deleted')
      ) {
        credentials.onRejected(error);
      }
      throw error;
    },
  );

  return client;
}
