import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { authScreens } from '../features/auth/routes';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen';
import { accountScreens } from '../features/account/routes';
import { colleaguesScreens } from '../features/colleagues/routes';
import { entriesScreens } from '../features/entries/routes';
import { importsScreens } from '../features/imports/routes';
import { paymentsScreens } from '../features/payments/routes';
import { ReminderScheduler } from '../features/reminders/ReminderScheduler';
import { remindersScreens } from '../features/reminders/routes';
import { scansScreens } from '../features/scans/routes';
import { sourcesScreens } from '../features/sources/routes';
import { subscriptionScreens } from '../features/subscription/routes';
import { SubscriptionGate } from '../features/subscription/SubscriptionGate';
import { SubscriptionRefresher } from '../features/subscription/SubscriptionRefresher';
import { syncScreens } from '../features/sync/routes';
import { taxReportScreens } from '../features/taxReport/routes';
import { useSessionStore } from '../store/sessionStore';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

const signedInScreens = {
  Tabs: TabNavigator,
  ...accountScreens,
  ...colleaguesScreens,
  ...entriesScreens,
  ...importsScreens,
  ...paymentsScreens,
  ...remindersScreens,
  ...scansScreens,
  ...sourcesScreens,
  ...subscriptionScreens,
  ...syncScreens,
  ...taxReportScreens,
};

/** The screens that exist only to write. A read-only account sees Subscription instead. */
const WRITE_ROUTES: ReadonlySet<string> = new Set<keyof RootParamList>([
  'EntryForm',
  'Import',
  'ReceiptForm',
  'RecordPayment',
  'Scan',
  'SourceForm',
]);

function renderGate({ children }: { children: ReactElement }): ReactElement {
  return <SubscriptionGate>{children}</SubscriptionGate>;
}

function renderScreens(screens: object): ReactElement[] {
  return Object.entries(screens).map(([name, component]: [string, ComponentType]) => (
    <Stack.Screen
      key={name}
      name={name as keyof RootParamList}
      component={component}
      layout={WRITE_ROUTES.has(name) ? renderGate : undefined}
    />
  ));
}

export function RootNavigator() {
  const isSignedIn = useSessionStore(state => state.status === 'signedIn');
  const isOnboardingDue = useSessionStore(state => state.account?.displayName === null);
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboardingDue && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        {renderScreens(isSignedIn ? signedInScreens : authScreens)}
      </Stack.Navigator>
      {isSignedIn && <ReminderScheduler />}
      {isSignedIn && <SubscriptionRefresher />}
    </>
  );
}
