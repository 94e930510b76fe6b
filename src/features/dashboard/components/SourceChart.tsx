import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Money } from '../../../components/Money';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { getSource } from '../../../domain/ledger';
import type { MonthSummary } from '../../../domain/monthSummary';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { createStyles, spacing } from '../../../theme';
import { SourceBar } from '../../sources/components/SourceBar';

export function SourceChart({ summary }: { summary: MonthSummary }) {
  const styles = useStyles();
  const { t } = useTranslation('dashboard');
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const { sourceTotals, arrivedCents } = summary;
  return (
    <Section
      title={t('chart.title')}
      action={{ label: t('chart.seeYield'), onPress: () => navigation.navigate('Sources') }}
    >
      <Card testID="source-chart">
        {sourceTotals.length === 0 && <Text color="textSecondary">{t('chart.empty')}</Text>}
        {sourceTotals.map(({ sourceId, cents }) => {
          const { name, color } = getSource(ledger, sourceId);
          return (
            <View key={sourceId} accessible style={styles.bar}>
              <View style={styles.line}>
                <Text variant="label" weight="regular" numberOfLines={1} style={styles.label}>
                  {name}
                </Text>
                <Money variant="label" cents={cents} />
              </View>
              <SourceBar color={color} cents={cents} maxCents={sourceTotals[0].cents} />
            </View>
          );
        })}
        <View accessible testID="arrived-total" style={styles.footer}>
          <View style={styles.line}>
            <Text variant="strong" style={styles.label}>
              {t('chart.arrived')}
            </Text>
            <Money cents={arrivedCents} color="primary" />
          </View>
          <Text variant="caption" color="textSecondary">
            {t('chart.arrivedHint')}
          </Text>
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  footer: {
    gap: 2,
    marginTop: 2,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
