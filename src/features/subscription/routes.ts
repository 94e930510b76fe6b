import type { ScreenMap } from '../../navigation/screenMap';

export type SubscriptionParamList = {
  Subscription: undefined;
};

export const subscriptionScreens: ScreenMap<SubscriptionParamList> = {};
