import { buildSource } from '../../../test/builders';
import { LANGUAGES } from '../../domain/language';
import { createLedger } from '../../domain/ledger';
import { i18n } from '../../i18n';
import { applyFormValues, toFormValues, type SourceFormValues } from './sourceFormValues';
import { createSourceSchema } from './sourceSchema';

const source = buildSource();
const ledger = createLedger(
  [
    buildSource({ id: 'sameName' }),
    source,
    buildSource({ id: 'active', name: 'Clínica Aurora' }),
    buildSource({ id: 'archived', name: 'UPA Centro', archived: true }),
  ],
  [],
);

function submitValues(overrides: Partial<SourceFormValues>) {
  const schema = createSourceSchema(ledger, source, i18n.getFixedT('en', 'sources'), 'en');
  return applyFormValues(
    source,
    schema.validateSync({ ...toFormValues(source, 'en'), ...overrides }),
  );
}

test.each<[Partial<SourceFormValues>, string]>([
  [{ name: '  ' }, 'Enter a name.'],
  [{ name: 'a'.repeat(81) }, 'Use at most 80 characters.'],
  [{ name: 'clinica aurora' }, 'You already have a source with this name.'],
  [{ name: 'UPA Centro' }, 'An archived source has this name.'],
  [{ taxId: '529.982.247-24' }, "This CPF or CNPJ isn't valid."],
  [{ deadlineValue: '' }, 'from 1 to 31'],
  [{ deadlineRule: 'daysAfter', deadlineValue: '366' }, 'from 0 to 365'],
  [{ deadlineRule: 'businessDayOfNextMonth', deadlineValue: '21' }, 'from 1 to 20'],
  [{ cutoffDay: '1.5' }, 'from 1 to 31'],
  [{ durationHours: '37' }, 'from 1 to 36'],
  [{ defaultValue: '1.2.3' }, 'Enter an amount'],
  [{ nightValue: '0' }, 'Enter an amount'],
  [{ weekendValue: '10000000,01' }, 'The limit is R$10,000,000.00.'],
])('refuses %j', (overrides, expectedMessage) => {
  expect(() => submitValues(overrides)).toThrow(expectedMessage);
});

test('a source whose name another device duplicated stays editable', () => {
  expect(submitValues({ kind: 'clinic' })).toEqual({ ...source, kind: 'clinic' });
});

test('options that the rule hides are neither validated nor saved', () => {
  expect(
    submitValues({ deadlineRule: 'daysAfter', cutoffDay: '99', deadlineMonthOffset: 3 }),
  ).toMatchObject({ cutoffDay: null, deadlineMonthOffset: 1 });
});

test.each(LANGUAGES)('opening and saving the form in %s changes nothing', language => {
  const fullSource = buildSource({
    taxId: '12ABC34501DE35',
    incomeCategory: 'ownCompany',
    cutoffDay: 15,
    deadlineMonthOffset: 2,
    adjustToBusinessDay: true,
    defaultDurationMinutes: 360,
    nightValueCents: 124487,
  });
  expect(applyFormValues(fullSource, toFormValues(fullSource, language))).toEqual(fullSource);
});
