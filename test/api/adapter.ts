import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { Database } from './Database';
import { ROUTES } from './routes';
import { HttpError, type Route } from './types';

/** Returns a request's method and path, such as `POST /sync/push`. */
export function getRequestName({ method, url }: InternalAxiosRequestConfig): string {
  return `${method?.toUpperCase()} ${url}`;
}

export function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

function findRoute(requestName: string): { route: Route; pathParams: Record<string, string> } {
  for (const route of ROUTES) {
    const pattern = route.name.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(requestName);
    if (match) {
      return { route, pathParams: { ...match.groups } };
    }
  }
  throw new HttpError(404, 'not_found');
}

async function handleRequest(database: Database, config: InternalAxiosRequestConfig) {
  try {
    const { route, pathParams } = findRoute(getRequestName(config));
    const body = (typeof config.data === 'string' ? JSON.parse(config.data) : config.data) as never;
    const request = { database, body, params: { ...config.params, ...pathParams } };
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const result = await (route.isPublic
      ? route.handle(request)
      : route.handle({ ...request, token, user: database.authenticate(token) }));
    return { status: route.status ?? (result === undefined ? 204 : 200), body: result };
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    const { status, code, message, errors } = error;
    return { status, body: { code, message, errors } };
  }
}

/** Answers axios requests from `database`. Bodies pass through JSON, so no object is shared. */
export function createAdapter(database: Database): AxiosAdapter {
  return async config => {
    const { status, body } = await handleRequest(database, config);
    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
    return response;
  };
}
