import type { Ledger } from '../domain/ledger';
import type { LedgerChange } from '../domain/types';

function restoreSource(sourceId: string, ledger: Ledger): LedgerChange {
  const source = ledger.sources.get(sourceId);
  return source ? { type: 'upsertSource', source } : { type: 'deleteSource', sourceId };
}

function restoreEntry(entryId: string, ledger: Ledger): LedgerChange {
  const entry = ledger.entries.get(entryId);
  return entry ? { type: 'upsertEntry', entry } : { type: 'deleteEntry', entryId };
}

function invertChange(change: LedgerChange, ledger: Ledger): LedgerChange {
  switch (change.type) {
    case 'upsertSource':
      return restoreSource(change.source.id, ledger);
    case 'deleteSource':
      return restoreSource(change.sourceId, ledger);
    case 'upsertEntry':
      return restoreEntry(change.entry.id, ledger);
    case 'deleteEntry':
      return restoreEntry(change.entryId, ledger);
    case 'setReceipts': {
      const updates = change.updates.flatMap(update => {
        const installments = ledger.entries.get(update.entryId)?.installments;
        const installment = installments?.find(({ id }) => id === update.installmentId);
        return installment ? { ...update, receipts: installment.receipts } : [];
      });
      return { ...change, updates };
    }
    case 'setPayoutStatuses': {
      const updates = change.updates.flatMap(update => {
        const payouts = ledger.entries.get(update.entryId)?.payouts;
        const payout = payouts?.find(({ id }) => id === update.payoutId);
        return payout ? { ...update, paidAt: payout.paidAt } : [];
      });
      return { ...change, updates };
    }
  }
}

/** Returns the changes that take what `changes` write back to its state in `previousLedger`. */
export function invertChanges(
  changes: readonly LedgerChange[],
  previousLedger: Ledger,
): LedgerChange[] {
  return changes.map(change => invertChange(change, previousLedger)).reverse();
}
