import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { MoneyField } from '../../../components/form/MoneyField';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/Sheet';
import type { Language } from '../../../domain/language';
import { formatAmount, formatPercent, parseMoney, parsePercent } from '../../../domain/money';
import {
  getPercentCents,
  listColleagueNames,
  type PayoutTerms,
  suggestColleagueNames,
} from '../../../domain/payouts';
import type { Payout } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLedger } from '../../../store/ledgerStore';
import { createPayoutSchema, type PayoutFormValues } from './payoutSchema';

const SUGGESTION_COUNT = 4;

interface PayoutSheetProps {
  /** The payout to edit. Without it the sheet adds one. */
  payout?: Payout;
  grossCents: number;
  onSave(terms: PayoutTerms): void;
  onClose(): void;
}

function getDefaultValues(payout: Payout | undefined, language: Language): PayoutFormValues {
  if (!payout) {
    return { colleagueName: '', isPercent: false, valueText: '' };
  }
  const { colleagueName, amountCents, percentBasisPoints, paidAt } = payout;
  // A paid payout no longer follows the gross, so it is edited as an amount.
  return percentBasisPoints === null || paidAt !== null
    ? { colleagueName, isPercent: false, valueText: formatAmount(amountCents, language) }
    : { colleagueName, isPercent: true, valueText: formatPercent(percentBasisPoints, language) };
}

function toTerms(
  { colleagueName, isPercent, valueText }: PayoutFormValues,
  grossCents: number,
): PayoutTerms {
  const percentBasisPoints = isPercent ? (parsePercent(valueText) ?? 0) : null;
  const amountCents =
    percentBasisPoints === null
      ? (parseMoney(valueText) ?? 0)
      : getPercentCents(grossCents, percentBasisPoints);
  return { colleagueName, amountCents, percentBasisPoints };
}

function PayoutFields({ payout, grossCents, onSave, onClose }: PayoutSheetProps) {
  const { t } = useTranslation('entries');
  const { language, formatMoney } = useFormatters();
  const ledger = useLedger();
  const names = useMemo(() => listColleagueNames(ledger), [ledger]);
  const { control, watch, setValue, clearErrors, handleSubmit } = useForm<PayoutFormValues>({
    defaultValues: getDefaultValues(payout, language),
    resolver: yupResolver(createPayoutSchema(t)),
  });
  const values = watch();
  const suggestions = suggestColleagueNames(names, values.colleagueName, SUGGESTION_COUNT);
  const { amountCents } = toTerms(values, grossCents);
  const submit = handleSubmit(validValues => {
    onClose();
    onSave(toTerms(validValues, grossCents));
  });

  return (
    <>
      <TextField
        control={control}
        name="colleagueName"
        label={t('payout.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(name => (
            <Chip
              key={name}
              icon="account-outline"
              label={name}
              onPress={() => setValue('colleagueName', name, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
      <ChipRow>
        {[false, true].map(isPercent => (
          <Chip
            key={String(isPercent)}
            role="radio"
            label={t(isPercent ? 'payout.percent' : 'payout.amount')}
            isSelected={values.isPercent === isPercent}
            onPress={() => {
              setValue('isPercent', isPercent);
              clearErrors('valueText');
            }}
          />
        ))}
      </ChipRow>
      <MoneyField
        control={control}
        name="valueText"
        label={t(values.isPercent ? 'payout.percentField' : 'payout.amountField')}
        {...(values.isPercent && {
          prefix: '%',
          placeholder: '0',
          hint:
            amountCents > 0
              ? t('payout.percentHint', { amount: formatMoney(amountCents) })
              : undefined,
        })}
        onSubmitEditing={() => submit()}
      />
      <Button label={t('done', { ns: 'common' })} onPress={submit} />
    </>
  );
}

export function PayoutSheet(props: PayoutSheetProps) {
  const { t } = useTranslation('entries');
  return (
    <Sheet title={t('payout.title')} onClose={props.onClose}>
      <PayoutFields {...props} />
    </Sheet>
  );
}
