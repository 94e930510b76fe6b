import type { ScreenMap } from '../../navigation/screenMap';
import { NewPasswordScreen } from './screens/NewPasswordScreen';
import { PasswordResetScreen } from './screens/PasswordResetScreen';
import { SignUpScreen } from './screens/SignUpScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export type AuthParamList = {
  Welcome: undefined;
  SignUp: { email: string };
  PasswordReset: { email: string };
  NewPassword: { email: string };
};

export const authScreens: ScreenMap<AuthParamList> = {
  Welcome: WelcomeScreen,
  SignUp: SignUpScreen,
  PasswordReset: PasswordResetScreen,
  NewPassword: NewPasswordScreen,
};
