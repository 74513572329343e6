import type { ScreenRegistry } from '../../navigation/ScreenRegistry';

export type AccountParams = {
  SignIn: undefined;
  SignUp: undefined;
  Profile: undefined;
};

export const accountScreens: Partial<ScreenRegistry<AccountParams>> = {};
