import type { ValidationError } from 'yup';
import { i18n } from '../../i18n';
import { createPaymentSchema, type PaymentValues } from './paymentSchema';

const VALUES = {
  receivedAt: '2027-02-15',
  arrivedCents: '1200',
  irrfCents: '',
  inssCents: '',
  otherTaxCents: '',
  writtenOffCents: '',
};

function listErrors(overrides: Partial<PaymentValues>, isSurplusAllowed = true) {
  return createPaymentSchema(
    { openCents: 120000, receiptCount: 0, today: '2027-02-15', isSurplusAllowed },
    'en',
  )
    .validate({ ...VALUES, ...overrides }, { abortEarly: false })
    .then(
      () => [],
      (error: ValidationError) => error.inner.map(({ path, message }) => `${path}: ${message}`),
    );
}

beforeAll(() => i18n.changeLanguage('en'));

it('accepts blank deductions', async () => {
  expect(await listErrors({})).toEqual([]);
});

it.each([
  [{ inssCents: '1.2.3' }, 'inssCents: Enter an amount like 1200.00.'],
  [{ arrivedCents: '1.2.3' }, 'arrivedCents: Enter an amount like 1200.00.'],
  [{ arrivedCents: '' }, 'arrivedCents: Enter the amount that arrived.'],
  [{ receivedAt: '2027-02-16' }, "receivedAt: The date can't be in the future."],
  [
    { arrivedCents: '1000', irrfCents: '10', otherTaxCents: '500' },
    'otherTaxCents: Deductions plus the amount that arrived exceed the R$1,200.00 owed.',
  ],
])('puts the error for %j on its field', async (overrides, expected) => {
  expect((await listErrors(overrides))[0]).toBe(expected);
});

it('refuses a surplus on a single installment', async () => {
  expect(await listErrors({ arrivedCents: '1300' }, false)).toEqual([
    'arrivedCents: Only R$1,200.00 is open on this installment.',
  ]);
});
