import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { FitText } from '../../../components/FitText';
import { IconCircle } from '../../../components/IconCircle';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { MonthSummary } from '../../../domain/monthSummary';
import type { PaymentStatus } from '../../../domain/status';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';

const CARDS = [
  { status: 'received', icon: 'check', tone: 'primary' },
  { status: 'toReceive', icon: 'clock-outline', tone: 'info' },
  { status: 'overdue', icon: 'alert-outline', tone: 'danger' },
] as const;

/** A card wraps to a new line once an amount has less width than this per character. */
const MIN_CHARACTER_WIDTH = 7.5;

interface StatusCardsProps {
  summary: MonthSummary;
  onSelect(status: PaymentStatus): void;
}

export function StatusCards({ summary, onSelect }: StatusCardsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const cards = CARDS.map(card => ({
    ...card,
    label: t(`statuses.${card.status}`),
    amount: formatMoney(summary[`${card.status}Cents`]),
  }));
  const longestLength = Math.max(...cards.map(({ amount }) => amount.length));
  return (
    <Row minColumnWidth={longestLength * MIN_CHARACTER_WIDTH}>
      {cards.map(({ status, icon, tone, label, amount }) => (
        <Touchable
          key={status}
          style={styles.button}
          aria-label={`${label}: ${amount}`}
          onPress={() => onSelect(status)}
        >
          <Card style={styles.card}>
            <IconCircle icon={icon} tone={tone} size={28} />
            <Text variant="caption" color="textSecondary" style={styles.label}>
              {label}
            </Text>
            <FitText variant="strong" weight="bold" color={tone}>
              {amount}
            </FitText>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 2, paddingVertical: spacing.md, paddingLeft: 10, paddingRight: 6 },
  label: { flexGrow: 1, marginTop: spacing.xs },
});
