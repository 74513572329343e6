import type { ScreenRegistry } from '../../navigation/ScreenRegistry';
import { AboutScreen } from './AboutScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { LinkCustomerScreen } from './LinkCustomerScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileScreen } from './ProfileScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export type AccountParams = {
  SignIn: { email: string } | undefined;
  SignUp: { email: string } | undefined;
  ResetPassword: { email: string };
  Profile: undefined;
  LinkCustomer: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Privacy: undefined;
};

export const accountScreens: ScreenRegistry<AccountParams> = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ResetPassword: ResetPasswordScreen,
  Profile: ProfileScreen,
  LinkCustomer: LinkCustomerScreen,
  DeleteAccount: DeleteAccountScreen,
  About: AboutScreen,
  Privacy: PrivacyScreen,
};
