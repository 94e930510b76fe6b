import type { ScreenMap } from '../../navigation/screenMap';

export type ScansParamList = {
  Scan: undefined;
};

export const scansScreens: ScreenMap<ScansParamList> = {};
