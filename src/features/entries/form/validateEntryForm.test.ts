import { buildSource } from '../../../../test/builders';
import { createLedger } from '../../../domain/ledger';
import { getNewValues } from './entryFormValues';
import { validateEntryForm } from './validateEntryForm';

const source = buildSource();
const values = getNewValues(createLedger([source], []), '2027-01-11');

test.each([
  [{}, {}],
  [{ grossText: '1.2.3' }, { grossText: 'amountInvalid' }],
  [{ grossText: ' ' }, { grossText: 'grossRequired' }],
  [{ type: 'procedure' }, { grossText: 'grossRequired' }],
  [{ grossText: '10.000.000,01' }, { grossText: 'grossTooLarge' }],
  [{ repeat: { frequency: 'pickedDates', dates: [] } }, { repeat: 'repeatEmpty' }],
])('%j gives the errors %j', (changes, expected) => {
  expect(validateEntryForm({ ...values, ...changes }, source)).toEqual(expected);
});

test('a source is required', () => {
  expect(validateEntryForm({ ...values, grossText: '10' }, undefined)).toEqual({
    sourceId: 'sourceRequired',
  });
});
