import type { Route } from '../types';

export const HEALTH_ROUTES: Route[] = [
  { name: 'GET /health', isPublic: true, handle: () => ({ status: 'ok' }) },
  { name: 'GET /ready', isPublic: true, handle: () => ({ status: 'ok' }) },
];
