import type { ScreenMap } from '../../navigation/screenMap';

export type ImportsParamList = {
  Import: undefined;
};

export const importsScreens: ScreenMap<ImportsParamList> = {};
