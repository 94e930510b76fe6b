import type { PushRequest } from '../../../src/api/endpoints/sync';
import { MAX_RECORDS_PER_REQUEST } from '../../../src/domain/limits';
import { isReadOnly } from '../../../src/domain/subscription';
import { getRecordIds } from '../../../src/sync/operations';
import { createFieldError, HttpError, type AuthenticatedRequest, type Route } from '../types';

function pushOperations({ database, user, body }: AuthenticatedRequest<PushRequest>) {
  if (body.operations.flatMap(getRecordIds).length > MAX_RECORDS_PER_REQUEST) {
    throw createFieldError('operations', 'too_long');
  }
  const serverTime = database.clock.getTime();
  const expiryTimestamp = isReadOnly(user.subscription, serverTime)
    ? Date.parse(user.subscription.expiresAt)
    : Infinity;
  const code = 'subscription_required';
  const unpaidErrors = body.operations.flatMap(({ timestamp }, index) =>
    timestamp >= expiryTimestamp ? { path: ['operations', index], code } : [],
  );
  if (unpaidErrors.length > 0) {
    throw new HttpError(402, code, unpaidErrors);
  }
  user.ledger.push(body.operations, serverTime);
  database.notifyDevices(user);
  return { revision: user.ledger.revision, serverTime };
}

export const SYNC_ROUTES: Route[] = [
  { name: 'POST /sync/push', handle: pushOperations },
  {
    name: 'GET /sync/pull',
    handle: ({ database, user, params }: AuthenticatedRequest<never>) => ({
      ...user.ledger.pull(Number(params.cursor), Number(params.limit)),
      serverTime: database.clock.getTime(),
    }),
  },
];
