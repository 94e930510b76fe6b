import type { TFunction } from 'i18next';
import { boolean, object, type ObjectSchema, string } from 'yup';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { FULL_BASIS_POINTS, parseMoney, parsePercent } from '../../../domain/money';

export interface PayoutFormValues {
  colleagueName: string;
  isPercent: boolean;
  /** An amount or a percentage as typed, by `isPercent`. */
  valueText: string;
}

function isValidPercent(text: string): boolean {
  const basisPoints = parsePercent(text) ?? 0;
  return basisPoints > 0 && basisPoints <= FULL_BASIS_POINTS;
}

export function createPayoutSchema(t: TFunction<'entries'>): ObjectSchema<PayoutFormValues> {
  return object({
    colleagueName: string()
      .trim()
      .required(t('payout.nameRequired'))
      .max(MAX_NAME_LENGTH, t('errors.payoutNameInvalid')),
    isPercent: boolean().defined(),
    valueText: string()
      .defined()
      .when('isPercent', ([isPercent], schema) =>
        isPercent
          ? schema.test('percent', t('payout.percentInvalid'), isValidPercent)
          : schema
              .test('amount', t('errors.amountInvalid'), text => parseMoney(text) !== null)
              .test('positive', t('errors.payoutNotPositive'), text => parseMoney(text) !== 0),
      ),
  });
}
