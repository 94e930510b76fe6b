import type { ScreenMap } from '../../navigation/screenMap';
import { TaxReportScreen } from './screens/TaxReportScreen';

export type TaxReportParamList = {
  TaxReport: undefined;
};

export const taxReportScreens: ScreenMap<TaxReportParamList> = { TaxReport: TaxReportScreen };
