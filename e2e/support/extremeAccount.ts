import type { CalendarDate } from '../../src/domain/types';
import { addDays } from '../../src/domain/dates';
import { buildEntry, buildPayout, buildReceipt, buildSource } from '../../test/builders';
import { createAccount, type TestAccount } from './accounts';

export const LONG_SOURCE_NAME =
  'Irmandade da Santa Casa de Misericórdia de São José dos Campos – UTI Pediátrica';
const LONG_COLLEAGUE_NAME =
  'Dra. Maria Eduarda de Albuquerque Cavalcanti Figueiredo Vasconcelos de Alcântara';
const LARGE_CENTS = 999_999_999;

/** Returns an account with long names and large amounts in every status, to strain a layout. */
export async function createExtremeAccount(today: CalendarDate): Promise<TestAccount> {
  const account = await createAccount();
  const entry = { serviceDate: today, grossCents: LARGE_CENTS };
  const receipts = [buildReceipt({ receivedAt: today, settledCents: LARGE_CENTS })];
  const payouts = [buildPayout({ colleagueName: LONG_COLLEAGUE_NAME, amountCents: LARGE_CENTS })];
  await account.seed({
    sources: [
      buildSource({
        name: LONG_SOURCE_NAME,
        defaultValueCents: LARGE_CENTS,
        cutoffDay: 15,
        adjustToBusinessDay: true,
      }),
    ],
    entries: [
      buildEntry({ ...entry, dueDate: today, receipts }),
      buildEntry({ ...entry, dueDate: today }),
      buildEntry({ ...entry, dueDate: addDays(today, -1) }),
      buildEntry({ ...entry, dueDate: addDays(today, -60) }),
      buildEntry({ ...entry, dueDate: today, payouts }),
    ],
  });
  return account;
}
