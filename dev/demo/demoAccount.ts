import { deleteAccount } from '../../src/api/endpoints/account';
import { ApiError } from '../../src/api/errors';
import { toCalendarDate } from '../../src/domain/dates';
import { buildDemoLedger } from './demoLedger';
import { registerAccount, seedLedger, subscribeIndefinitely } from './seeding';

export const DEMO_CREDENTIALS = { email: 'helena@example.com', password: 'plantao-demo' };

function isEmailTaken(error: unknown): boolean {
  return error instanceof ApiError && error.fieldErrors.some(({ code }) => code === 'email_taken');
}

/** Leaves an existing demo account as it is. Delete it in the app to get new data. */
export async function ensureDemoAccount(apiUrl: string): Promise<void> {
  try {
    const api = await registerAccount(apiUrl, DEMO_CREDENTIALS);
    await Promise.all([
      subscribeIndefinitely(apiUrl, api),
      seedLedger(api, buildDemoLedger(toCalendarDate(new Date()))),
    ]).catch(async error => {
      // Otherwise the next start would find the account and leave it empty.
      await deleteAccount(api);
      throw error;
    });
  } catch (error) {
    if (!isEmailTaken(error)) {
      throw error;
    }
  }
}
