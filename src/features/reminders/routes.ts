import type { ScreenMap } from '../../navigation/screenMap';

export type RemindersParamList = {
  Reminders: undefined;
};

export const remindersScreens: ScreenMap<RemindersParamList> = {};
