import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Money } from '../../../components/Money';
import { Section } from '../../../components/Section';
import { ValueRow } from '../../../components/ValueRow';
import type { TaxReport } from '../../../domain/taxReport';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';

export function ColleaguesSection({
  report: { colleagues, paidPayoutCents },
}: {
  report: TaxReport;
}) {
  const { t } = useTranslation('taxReport');
  const { formatDate, formatMoney } = useFormatters();
  if (colleagues.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="account-multiple-outline"
        tone="warning"
        title={t('colleagues.title')}
        message={t('colleagues.empty')}
      />
    );
  }
  return (
    <Section title={t('colleagues.title')} summary={formatMoney(paidPayoutCents)}>
      {colleagues.map(({ colleagueName, payments, totalCents }) => (
        <ListCard key={colleagueName}>
          <ListRow
            title={colleagueName}
            leading={<IconCircle icon="account-outline" tone="warning" />}
            trailing={<Money cents={totalCents} />}
          />
          <View style={styles.payments}>
            {payments.map(({ paidAt, cents }) => (
              <ValueRow key={paidAt} label={formatDate(paidAt)} value={formatMoney(cents)} />
            ))}
          </View>
        </ListCard>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ payments: { gap: spacing.sm, padding: 14 } });
