import type { ScreenMap } from '../../navigation/screenMap';
import { ImportScreen } from './screens/ImportScreen';

export type ImportsParamList = {
  Import: undefined;
};

export const importsScreens: ScreenMap<ImportsParamList> = { Import: ImportScreen };
