import type { ScreenMap } from '../../navigation/screenMap';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ProfileScreen } from './screens/ProfileScreen';

export type AccountParamList = {
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Profile: undefined;
};

export const accountScreens: ScreenMap<AccountParamList> = {
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  Profile: ProfileScreen,
};
