import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { HelpButton } from '../../../components/HelpButton';
import { HeaderBar } from '../../../components/Header';
import { HideAmountsButton } from '../../../components/HideAmountsButton';
import { Text } from '../../../components/Text';
import { useSessionStore } from '../../../store/sessionStore';
import { spacing } from '../../../theme';
import { useDayPeriod } from '../hooks/useDayPeriod';

const GUIDE_STEPS = [
  { topic: 'share', icon: 'wallet-outline' },
  { topic: 'cards', icon: 'view-dashboard-outline' },
  { topic: 'arrived', icon: 'bank-outline' },
  { topic: 'privacy', icon: 'eye-off-outline' },
] as const;

export function DashboardHeader() {
  const { t } = useTranslation('dashboard');
  const dayPeriod = useDayPeriod();
  const displayName = useSessionStore(state => state.account?.displayName ?? '');
  const guideSteps = GUIDE_STEPS.map(({ topic, icon }) => ({
    icon,
    title: t(`guide.${topic}.title`),
    message: t(`guide.${topic}.message`),
  }));
  return (
    <HeaderBar>
      <View style={styles.identity}>
        <Avatar name={displayName} />
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {t(`greetings.${dayPeriod}`)}
          </Text>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {displayName}
          </Text>
        </View>
      </View>
      <HideAmountsButton />
      <HelpButton steps={guideSteps} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.sm,
  },
  texts: { flex: 1 },
});
