import type { ScreenMap } from '../../navigation/screenMap';
import { SubscriptionScreen } from './screens/SubscriptionScreen';

export type SubscriptionParamList = {
  Subscription: undefined;
};

export const subscriptionScreens: ScreenMap<SubscriptionParamList> = {
  Subscription: SubscriptionScreen,
};
