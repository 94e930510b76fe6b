import type { FieldError } from '../../src/api/errors';
import type { Database, User } from './Database';

export interface RouteRequest<Body> {
  database: Database;
  /** Parsed JSON, or the `FormData` of an upload. */
  body: Body;
  /** Path and query parameters. */
  params: Record<string, string>;
}

export interface AuthenticatedRequest<Body> extends RouteRequest<Body> {
  user: User;
  token: string;
}

/** A handler returns the response body, or throws an `HttpError`. */
export type Route = {
  /** The method and the path as in openapi.json, such as `GET /scans/{scan_id}`. */
  name: string;
  /** The status of a success. The default is 200, or 204 without a body. */
  status?: number;
} & (
  | { isPublic: true; handle(request: RouteRequest<never>): unknown }
  | { isPublic?: false; handle(request: AuthenticatedRequest<never>): unknown }
);

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly errors: FieldError[] = [],
  ) {
    super(code);
  }
}

export function createFieldError(field: string, code: string): HttpError {
  return new HttpError(422, 'validation_failed', [{ path: [field], code }]);
}
