import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { CalendarDate } from '../domain/types';
import type { AuthParamList } from '../features/auth/routes';
import type { AccountParamList } from '../features/account/routes';
import type { ColleaguesParamList } from '../features/colleagues/routes';
import type { EntriesParamList } from '../features/entries/routes';
import type { ImportsParamList } from '../features/imports/routes';
import type { PaymentsParamList } from '../features/payments/routes';
import type { RemindersParamList } from '../features/reminders/routes';
import type { ScansParamList } from '../features/scans/routes';
import type { SourcesParamList } from '../features/sources/routes';
import type { SubscriptionParamList } from '../features/subscription/routes';
import type { SyncParamList } from '../features/sync/routes';
import type { TaxReportParamList } from '../features/taxReport/routes';

export type TabParamList = {
  Dashboard: undefined;
  /** Opens on `date`, if given. */
  Calendar: { date?: CalendarDate } | undefined;
  /** Opens on a list that has the entry `entryId`, if given. */
  Entries: { entryId?: string } | undefined;
  Settings: undefined;
};

export type RootParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  AccountParamList &
  ColleaguesParamList &
  EntriesParamList &
  ImportsParamList &
  PaymentsParamList &
  RemindersParamList &
  ScansParamList &
  SourcesParamList &
  SubscriptionParamList &
  SyncParamList &
  TaxReportParamList;

export interface ScreenProps<Name extends keyof RootParamList> {
  route: RouteProp<RootParamList, Name>;
}

export function useAppNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
