import type { ScreenMap } from '../../navigation/screenMap';

export type AccountParamList = {
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Profile: undefined;
};

export const accountScreens: ScreenMap<AccountParamList> = {};
