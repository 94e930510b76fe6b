import type { ScreenMap } from '../../navigation/screenMap';

export type SyncParamList = {
  RefusedEdits: undefined;
};

export const syncScreens: ScreenMap<SyncParamList> = {};
