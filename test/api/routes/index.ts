import type { Route } from '../types';
import { ACCOUNT_ROUTES } from './account';
import { AUTH_ROUTES } from './auth';
import { BILLING_ROUTES } from './billing';
import { HEALTH_ROUTES } from './health';
import { SCAN_ROUTES } from './scans';
import { IMPORT_ROUTES } from './imports';
import { SYNC_ROUTES } from './sync';

/** One file for each router of the server. */
export const ROUTES: Route[] = [
  ...ACCOUNT_ROUTES,
  ...AUTH_ROUTES,
  ...BILLING_ROUTES,
  ...HEALTH_ROUTES,
  ...SCAN_ROUTES,
  ...IMPORT_ROUTES,
  ...SYNC_ROUTES,
];
