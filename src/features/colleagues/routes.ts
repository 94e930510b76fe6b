import type { ScreenMap } from '../../navigation/screenMap';

export type ColleaguesParamList = {
  Colleagues: undefined;
};

export const colleaguesScreens: ScreenMap<ColleaguesParamList> = {};
