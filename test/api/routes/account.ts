import type { AccountUpdate } from '../../../src/api/endpoints/account';
import type { AuthenticatedRequest, Route } from '../types';
import { getSubscription } from './billing';

function updateAccount({ database, user, body }: AuthenticatedRequest<AccountUpdate>) {
  user.account = { ...user.account, ...body };
  database.notifyDevices(user);
  return user.account;
}

function exportAccount(request: AuthenticatedRequest<never>) {
  const { database, user } = request;
  const { sources, entries } = user.ledger.records;
  return {
    exportedAt: new Date(database.clock.getTime()).toISOString(),
    account: user.account,
    language: 'en',
    subscription: getSubscription(request),
    sources: [...sources.values()],
    entries: [...entries.values()],
    scans: [],
  };
}

function deleteAccount({ database, user }: AuthenticatedRequest<never>) {
  database.usersById.delete(user.account.id);
  database.notifyDevices(user);
}

export const ACCOUNT_ROUTES: Route[] = [
  { name: 'GET /account', handle: ({ user }: AuthenticatedRequest<never>) => user.account },
  { name: 'PUT /account', handle: updateAccount },
  { name: 'GET /account/export', handle: exportAccount },
  { name: 'DELETE /account', handle: deleteAccount },
];
