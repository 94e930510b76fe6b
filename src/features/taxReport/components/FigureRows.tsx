import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { ValueRow } from '../../../components/ValueRow';
import type { Figures } from '../../../domain/yearFigures';
import { useFormatters } from '../../../hooks/useFormatters';
import { DECLARATION_FIELDS, SERVICE_FIELDS } from '../reportLabels';

/** Gross received, each tax and the net. */
export function DeclarationRows({ figures }: { figures: Figures }) {
  const { t } = useTranslation('taxReport');
  const { formatMoney } = useFormatters();
  return (
    <View style={styles.rows}>
      {DECLARATION_FIELDS.map(field => (
        <ValueRow
          key={field}
          label={t(`figures.${field}`)}
          value={formatMoney(figures[field])}
          isTotal={field === 'grossReceivedCents' || field === 'netCents'}
          color={field === 'netCents' ? 'primary' : 'text'}
        />
      ))}
    </View>
  );
}

/** Gross, payouts, own share and own share received, each under the name of its basis. */
export function OwnShareRows({ figures }: { figures: Figures }) {
  const { t } = useTranslation('taxReport');
  const { formatMoney } = useFormatters();
  return (
    <View style={styles.rows}>
      <Text variant="caption" color="textSecondary" style={styles.basis}>
        {t('bases.service')}
      </Text>
      {SERVICE_FIELDS.map(field => (
        <ValueRow
          key={field}
          label={t(`figures.${field}`)}
          value={formatMoney(figures[field])}
          isTotal={field === 'ownCents'}
        />
      ))}
      <Text variant="caption" color="textSecondary" style={styles.basis}>
        {t('bases.receipt')}
      </Text>
      <ValueRow
        isTotal
        color="primary"
        label={t('figures.ownReceivedCents')}
        value={formatMoney(figures.ownReceivedCents)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  basis: { marginTop: 2, letterSpacing: 0.4, textTransform: 'uppercase' },
});
