import { BirthDateScreen } from '../../screens/account/BirthDateScreen';
import { ConsentWaitScreen } from '../../screens/account/ConsentWaitScreen';
import { EmailSignUpScreen } from '../../screens/account/EmailSignUpScreen';
import { PasswordResetScreen } from '../../screens/account/PasswordResetScreen';
import { SchoolSignUpScreen } from '../../screens/account/SchoolSignUpScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { SignUpMethodScreen } from '../../screens/account/SignUpMethodScreen';
import { WelcomeScreen } from '../../screens/account/WelcomeScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { PrivacyNoticeScreen } from '../../screens/settings/PrivacyNoticeScreen';
import type { ScreenMap } from '../screenMap';

interface SignUpParams {
  birthDate: string;
  needsConsent: boolean;
}

export type AccountRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  PasswordReset: { email: string };
  BirthDate: undefined;
  SignUpMethod: SignUpParams;
  SchoolSignUp: SignUpParams;
  EmailSignUp: SignUpParams;
  SignUpPrivacyNotice: undefined;
  ConsentWait: undefined;
  RequiredPasswordChange: undefined;
};

export const signedOutScreens: ScreenMap<AccountRoutes> = {
  Welcome: () => WelcomeScreen,
  SignIn: () => SignInScreen,
  PasswordReset: () => PasswordResetScreen,
  BirthDate: () => BirthDateScreen,
  SignUpMethod: () => SignUpMethodScreen,
  SchoolSignUp: () => SchoolSignUpScreen,
  EmailSignUp: () => EmailSignUpScreen,
  SignUpPrivacyNotice: () => PrivacyNoticeScreen,
};

export const consentScreens: ScreenMap<AccountRoutes> = {
  ConsentWait: () => ConsentWaitScreen,
};

export const passwordChangeScreens: ScreenMap<AccountRoutes> = {
  RequiredPasswordChange: () => ChangePasswordScreen,
};
