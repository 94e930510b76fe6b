import { isAxiosError } from 'axios';
import type { components } from './schema';

/** `path` lists the property names and array indexes from the request body to the field. */
export type FieldError = components['schemas']['FieldError'];
type ErrorBody = components['schemas']['ErrorResponse'];

/**
 * A failed API call. `code` is the server's error code, or one of the client's: `network` and
 * `timeout` (no response), `cancelled`, `session_ended`, `too_many_records` and `unexpected_response`.
 */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    /** The HTTP status, or null when there is no response. */
    readonly status: number | null = null,
    readonly fieldErrors: FieldError[] = [],
  ) {
    super(`API call failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Converts an axios error, which holds the token and the request body. Others pass through. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    return error;
  }
  if (error.response?.status) {
    // A proxy or a captive portal can answer with a body that is not the API's.
    const { status, data } = error.response;
    return new ApiError(data?.code ?? 'unexpected_response', status, data?.errors);
  }
  switch (error.code) {
    case 'ETIMEDOUT':
      return new ApiError('timeout');
    case 'ERR_CANCELED':
      return new ApiError('cancelled');
    default:
      return new ApiError('network');
  }
}
