import type { ScreenMap } from '../../navigation/screenMap';
import { RemindersScreen } from './screens/RemindersScreen';

export type RemindersParamList = {
  Reminders: undefined;
};

export const remindersScreens: ScreenMap<RemindersParamList> = { Reminders: RemindersScreen };
