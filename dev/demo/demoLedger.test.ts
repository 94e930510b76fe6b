import { isValidTaxId } from '../../src/domain/taxId';
import { buildDemoLedger } from './demoLedger';

describe.each(['2027-01-01', '2027-01-11', '2028-02-29', '2027-12-31'])('on %s', today => {
  const { entries } = buildDemoLedger(today);
  const installments = entries.flatMap(entry => entry.installments);

  test('three installments are overdue', () => {
    const overdue = installments.filter(item => item.dueDate < today && item.receipts.length === 0);
    expect(overdue).toHaveLength(3);
  });

  test('nothing is received in the future', () => {
    const receipts = installments.flatMap(item => item.receipts);
    expect(receipts.filter(receipt => receipt.receivedAt > today)).toEqual([]);
  });

  test('shifts are scheduled ahead', () => {
    expect(entries.some(entry => entry.type === 'shift' && entry.serviceDate > today)).toBe(true);
  });
});

test('the tax ids are valid', () => {
  const taxIds = buildDemoLedger('2027-01-11').sources.flatMap(source => source.taxId ?? []);
  expect(taxIds.filter(taxId => !isValidTaxId(taxId))).toEqual([]);
});
