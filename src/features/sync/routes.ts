import type { ScreenMap } from '../../navigation/screenMap';
import { RefusedEditsScreen } from './screens/RefusedEditsScreen';

export type SyncParamList = {
  RefusedEdits: undefined;
};

export const syncScreens: ScreenMap<SyncParamList> = { RefusedEdits: RefusedEditsScreen };
