import type { ScreenMap } from '../../navigation/screenMap';

export type TaxReportParamList = {
  TaxReport: undefined;
};

export const taxReportScreens: ScreenMap<TaxReportParamList> = {};
