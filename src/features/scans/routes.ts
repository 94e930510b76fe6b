import type { ScreenMap } from '../../navigation/screenMap';
import { ScanScreen } from './screens/ScanScreen';

export type ScansParamList = {
  Scan: undefined;
};

export const scansScreens: ScreenMap<ScansParamList> = { Scan: ScanScreen };
