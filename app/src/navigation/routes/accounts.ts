import { CodeSignInScreen } from '../../screens/accounts/CodeSignInScreen';
import { ConfirmEmailScreen } from '../../screens/accounts/ConfirmEmailScreen';
import { DevicesScreen } from '../../screens/accounts/DevicesScreen';
import { NameScreen } from '../../screens/accounts/NameScreen';
import { ResetPasswordScreen } from '../../screens/accounts/ResetPasswordScreen';
import { SignInScreen } from '../../screens/accounts/SignInScreen';
import { SignUpScreen } from '../../screens/accounts/SignUpScreen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    SignIn: undefined;
    SignUp: undefined;
    CodeSignIn: undefined;
    ResetPassword: undefined;
    Name: undefined;
    ConfirmEmail: undefined;
    Devices: undefined;
  }
}

export const accountRoutes = {
  SignIn: { path: 'sign-in', component: SignInScreen, access: 'signedOut' },
  SignUp: { path: 'sign-up', component: SignUpScreen, access: 'signedOut' },
  CodeSignIn: { path: 'sign-in/code', component: CodeSignInScreen, access: 'signedOut' },
  ResetPassword: { path: 'reset-password', component: ResetPasswordScreen, access: 'signedOut' },
  Name: { path: 'welcome', component: NameScreen, access: 'unnamed' },
  ConfirmEmail: { path: 'confirm-email', component: ConfirmEmailScreen, access: 'user' },
  Devices: {
    path: 'more/devices',
    component: DevicesScreen,
    access: 'member',
    parent: 'More',
    paletteItem: { labelKey: 'devices.title', icon: 'phone-portrait-outline' },
  },
} satisfies RouteTable;
