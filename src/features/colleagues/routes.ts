import type { ScreenMap } from '../../navigation/screenMap';
import { ColleaguesScreen } from './screens/ColleaguesScreen';

export type ColleaguesParamList = {
  Colleagues: undefined;
};

export const colleaguesScreens: ScreenMap<ColleaguesParamList> = { Colleagues: ColleaguesScreen };
