import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme';

const ACTIONS = [
  { name: 'add', route: 'EntryForm', icon: 'plus', color: undefined },
  { name: 'scan', route: 'Scan', icon: 'camera-outline', color: 'indigo' },
  { name: 'payment', route: 'RecordPayment', icon: 'cash-check', color: 'sky' },
  { name: 'tax', route: 'TaxReport', icon: 'file-document-outline', color: 'amber' },
] as const;

export const QuickActions = memo(function QuickActionsView() {
  const { t } = useTranslation('dashboard');
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      {ACTIONS.map(({ name, route, icon, color }) => (
        <Touchable key={name} style={styles.action} onPress={() => navigation.navigate(route)}>
          <IconCircle icon={icon} sourceColor={color} size={42} />
          <Text variant="caption" weight="medium" align="center">
            {t(`actions.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 0,
  },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
