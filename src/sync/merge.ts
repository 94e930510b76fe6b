/**
 * Last-write-wins merging, as the server does it. A source, an entry with its amounts, an
 * installment's receipts and a payout's paid status are separate units. An operation wins unless
 * its unit has a greater timestamp. `undefined` stands for a record that does not exist.
 */
import type { FieldError } from '../api/errors';
import { getOpenCents } from '../domain/receipts';
import type { Entry, Installment, Payout, Source, Timestamp } from '../domain/types';
import type { Operation } from './operations';

/** Returns the time of the latest write to any of the entry's units. */
export function getLatestTimestamp(entry: Entry): Timestamp {
  const children = [...entry.installments, ...entry.payouts];
  return Math.max(entry.updatedAt, ...children.map(child => child.statusUpdatedAt));
}

/** `isInUse` tells whether an entry refers to the source, in which case a deletion archives it. */
export function mergeSource(
  stored: Source | undefined,
  operation: Operation,
  isInUse: (sourceId: string) => boolean,
): Source | undefined {
  const updatedAt = operation.timestamp;
  if (stored && updatedAt < stored.updatedAt) {
    return stored;
  }
  switch (operation.type) {
    case 'upsertSource':
      return { ...operation.source, updatedAt };
    case 'deleteSource':
      return stored && isInUse(stored.id) ? { ...stored, archived: true, updatedAt } : undefined;
    default:
      return stored;
  }
}

function selectNewestStatus<Child extends Installment | Payout>(
  child: Child,
  storedChildren: Child[],
  incomingChildren: Child[],
): Child {
  const stored = storedChildren.find(({ id }) => id === child.id) ?? child;
  const incoming = incomingChildren.find(({ id }) => id === child.id) ?? child;
  return incoming.statusUpdatedAt > stored.statusUpdatedAt ? incoming : stored;
}

function mergeUpsert(stored: Entry, incoming: Entry): Entry {
  const winner = incoming.updatedAt < stored.updatedAt ? stored : incoming;
  return {
    ...winner,
    installments: winner.installments.map(installment => {
      const newest = selectNewestStatus(installment, stored.installments, incoming.installments);
      return { ...installment, receipts: newest.receipts, statusUpdatedAt: newest.statusUpdatedAt };
    }),
    payouts: winner.payouts.map(payout => {
      const newest = selectNewestStatus(payout, stored.payouts, incoming.payouts);
      return { ...payout, paidAt: newest.paidAt, statusUpdatedAt: newest.statusUpdatedAt };
    }),
  };
}

function mergeStatus<Child extends Installment | Payout>(
  child: Child,
  status: Partial<Child> | undefined,
  timestamp: Timestamp,
): Child {
  return status && timestamp >= child.statusUpdatedAt
    ? { ...child, ...status, statusUpdatedAt: timestamp }
    : child;
}

export function mergeEntry(stored: Entry | undefined, operation: Operation): Entry | undefined {
  const { timestamp } = operation;
  if (operation.type === 'upsertEntry') {
    const incoming = { ...operation.entry, updatedAt: timestamp };
    return stored ? mergeUpsert(stored, incoming) : incoming;
  }
  if (!stored) {
    return undefined;
  }
  switch (operation.type) {
    case 'deleteEntry':
      return timestamp < getLatestTimestamp(stored) ? stored : undefined;
    case 'setReceipts': {
      const updates = operation.updates.filter(({ entryId }) => entryId === stored.id);
      const installments = stored.installments.map(installment => {
        const update = updates.find(({ installmentId }) => installmentId === installment.id);
        return mergeStatus(installment, update && { receipts: update.receipts }, timestamp);
      });
      return { ...stored, installments };
    }
    case 'setPayoutStatuses': {
      const updates = operation.updates.filter(({ entryId }) => entryId === stored.id);
      const payouts = stored.payouts.map(payout => {
        const update = updates.find(({ payoutId }) => payoutId === payout.id);
        return mergeStatus(payout, update && { paidAt: update.paidAt }, timestamp);
      });
      return { ...stored, payouts };
    }
    default:
      return stored;
  }
}

/** Returns the ways in which `merged` would drop or overpay a receipt. Paths start at the entry. */
export function findReceiptConflicts(stored: Entry | undefined, merged: Entry): FieldError[] {
  const conflicts: FieldError[] = [];
  const isRemoved = ({ id }: Installment) => !merged.installments.some(kept => kept.id === id);
  if (stored?.installments.some(item => item.receipts.length > 0 && isRemoved(item))) {
    conflicts.push({ path: ['installments'], code: 'installment_has_receipts' });
  }
  merged.installments.forEach((installment, index) => {
    if (getOpenCents(installment) < 0) {
      const path = ['installments', index, 'receipts'];
      conflicts.push({ path, code: 'receipts_exceed_installment' });
    }
  });
  return conflicts;
}
