import { object, type ObjectSchema, string, ValidationError } from 'yup';
import { DEDUCTION_FIELDS } from '../../domain/deductions';
import type { Language } from '../../domain/language';
import { MAX_GROSS_CENTS } from '../../domain/limits';
import { formatAmount, formatMoney, parseMoney } from '../../domain/money';
import {
  MAX_RECEIPT_COUNT,
  type Payment,
  type PaymentError,
  type PaymentLimits,
  validatePayment,
} from '../../domain/payment';
import { i18n } from '../../i18n';

/** A payment with its amounts as typed. */
export type PaymentValues = Record<keyof Payment, string>;

export function toPaymentValues(payment: Payment, language: Language): PaymentValues {
  const formatDeduction = (cents: number) => (cents > 0 ? formatAmount(cents, language) : '');
  return {
    receivedAt: payment.receivedAt,
    arrivedCents: formatAmount(payment.arrivedCents, language),
    irrfCents: formatDeduction(payment.irrfCents),
    inssCents: formatDeduction(payment.inssCents),
    otherTaxCents: formatDeduction(payment.otherTaxCents),
    writtenOffCents: formatDeduction(payment.writtenOffCents),
  };
}

/** Reads a blank or malformed amount as 0. The schema refuses a malformed one. */
export function toPayment(values: PaymentValues): Payment {
  return {
    receivedAt: values.receivedAt,
    arrivedCents: parseMoney(values.arrivedCents) ?? 0,
    irrfCents: parseMoney(values.irrfCents) ?? 0,
    inssCents: parseMoney(values.inssCents) ?? 0,
    otherTaxCents: parseMoney(values.otherTaxCents) ?? 0,
    writtenOffCents: parseMoney(values.writtenOffCents) ?? 0,
  };
}

function getErrorField(error: PaymentError, payment: Payment): keyof PaymentValues {
  if (error === 'deductionsTooLarge') {
    return [...DEDUCTION_FIELDS].sort((first, second) => payment[second] - payment[first])[0];
  }
  return error === 'dateInFuture' || error === 'dateOutOfRange' ? 'receivedAt' : 'arrivedCents';
}

export function createPaymentSchema(
  limits: PaymentLimits,
  language: Language,
): ObjectSchema<PaymentValues> {
  const amount = string()
    .defined()
    .test(
      'amount',
      i18n.t('payments:errors.invalidAmount'),
      text => text.trim() === '' || parseMoney(text) !== null,
    );
  return object({
    receivedAt: string().defined(),
    arrivedCents: amount,
    irrfCents: amount,
    inssCents: amount,
    otherTaxCents: amount,
    writtenOffCents: amount,
  }).test('payment', (values, { createError }) => {
    const payment = toPayment(values);
    const errors = validatePayment(payment, limits).map(error =>
      createError({
        path: getErrorField(error, payment),
        message: i18n.t(`payments:errors.${error}`, {
          open: formatMoney(limits.openCents, language),
          limit: formatMoney(MAX_GROSS_CENTS, language),
          receiptLimit: MAX_RECEIPT_COUNT,
        }),
      }),
    );
    return errors.length === 0 || new ValidationError(errors);
  });
}
