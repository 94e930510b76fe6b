import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/Card';
import { FieldError } from '../../../components/form/Field';
import { IconButton } from '../../../components/IconButton';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Money } from '../../../components/Money';
import { Section } from '../../../components/Section';
import { resolvePayouts } from '../../../domain/entryDraft';
import { formatPercent } from '../../../domain/money';
import { createPayout, type PayoutTerms } from '../../../domain/payouts';
import type { Payout } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useShortDate } from '../hooks/useShortDate';
import { PayoutSheet } from './PayoutSheet';
import type { EntryFormState } from './useEntryForm';

export function PayoutsSection({ state }: { state: EntryFormState }) {
  const { draft, entry, getError, setValues } = state;
  const { t } = useTranslation('entries');
  const { language } = useFormatters();
  const formatShortDate = useShortDate();
  const [sheet, setSheet] = useState<{ payout?: Payout } | null>(null);
  const payouts = resolvePayouts(draft, entry);
  const error = getError('payouts');

  function describePayout({ paidAt, percentBasisPoints }: Payout): string | undefined {
    if (paidAt !== null) {
      return t('paidOn', { date: formatShortDate(paidAt) });
    }
    return percentBasisPoints === null
      ? undefined
      : t('percentOfGross', { percent: formatPercent(percentBasisPoints, language) });
  }

  function savePayout(terms: PayoutTerms) {
    const editedId = sheet?.payout?.id;
    setValues({
      payouts: editedId
        ? draft.payouts.map(payout => (payout.id === editedId ? { ...payout, ...terms } : payout))
        : [...draft.payouts, createPayout(terms)],
    });
  }

  return (
    <Section
      title={t('payouts')}
      action={{
        label: t('payout.add'),
        accessibilityLabel: t('payout.addLabel'),
        onPress: () => setSheet({}),
      }}
    >
      {payouts.length > 0 && (
        <ListCard>
          {payouts.map(payout => (
            <ListRow
              key={payout.id}
              leading={<IconCircle icon="account-outline" tone="warning" />}
              title={payout.colleagueName}
              subtitle={describePayout(payout)}
              trailing={<Money cents={payout.amountCents} />}
              action={
                <IconButton
                  icon="close"
                  size={20}
                  color="textSecondary"
                  style={styles.remove}
                  label={t('payout.remove', { name: payout.colleagueName })}
                  onPress={() =>
                    setValues({ payouts: draft.payouts.filter(({ id }) => id !== payout.id) })
                  }
                />
              }
              onPress={() => setSheet({ payout })}
            />
          ))}
        </ListCard>
      )}
      {error ? <FieldError message={error} /> : null}
      {sheet && (
        <PayoutSheet
          payout={sheet.payout}
          grossCents={draft.grossCents}
          onSave={savePayout}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ remove: { marginHorizontal: -10 } });
