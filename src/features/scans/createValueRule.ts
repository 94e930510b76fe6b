import { string, type StringSchema } from 'yup';
import { MAX_GROSS_CENTS } from '../../domain/limits';
import { parseMoney } from '../../domain/money';
import { i18n } from '../../i18n';

/** Accepts a shift's value as typed, or a blank. */
export function createValueRule(): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .test('amount', i18n.t('entries:errors.amountInvalid'), text => !text || !!parseMoney(text))
    .test(
      'limit',
      i18n.t('entries:errors.grossTooLarge'),
      text => (parseMoney(text) ?? 0) <= MAX_GROSS_CENTS,
    );
}
