import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { CalendarScreen } from '../features/calendar/screens/CalendarScreen';
import { DashboardScreen } from '../features/dashboard/screens/DashboardScreen';
import { EntriesScreen } from '../features/entries/screens/EntriesScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { fonts, useTheme } from '../theme';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: IconName,
  activeIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : icon}
        size={24}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: {
          fontFamily: fonts.medium,
          fontSize: 12,
          letterSpacing: -0.2,
          maxWidth: 120,
          marginHorizontal: -8,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          borderTopColor: colors.border,
          backgroundColor: colors.header,
        },
      }}
    >
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={createTabOptions(t('tabs.dashboard'), 'view-dashboard-outline', 'view-dashboard')}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={createTabOptions(t('tabs.calendar'), 'calendar-month-outline', 'calendar-month')}
      />
      <Tab.Screen
        name="Entries"
        component={EntriesScreen}
        options={createTabOptions(t('tabs.entries'), 'receipt-text-outline', 'receipt-text')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), 'cog-outline', 'cog')}
      />
    </Tab.Navigator>
  );
}
