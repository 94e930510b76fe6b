import type { PaymentItem } from '../../../domain/payment';
import { useLedgerStore } from '../../../store/ledgerStore';

/** Returns null once the entry or the installment has been deleted. */
export function useInstallment(entryId: string, installmentId: string): PaymentItem | null {
  const entry = useLedgerStore(state => state.ledger.entries.get(entryId));
  const installment = entry?.installments.find(({ id }) => id === installmentId);
  return entry && installment ? { entry, installment } : null;
}
