import { SignInScreen } from '../../screens/accounts/SignInScreen';
import { deferScreen } from '../defer-screen';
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
  SignUp: { path: 'sign-up', component: deferScreen('SignUpScreen'), access: 'signedOut' },
  CodeSignIn: {
    path: 'sign-in/code',
    component: deferScreen('CodeSignInScreen'),
    access: 'signedOut',
  },
  ResetPassword: {
    path: 'reset-password',
    component: deferScreen('ResetPasswordScreen'),
    access: 'signedOut',
  },
  Name: { path: 'welcome', component: deferScreen('NameScreen'), access: 'unnamed' },
  ConfirmEmail: {
    path: 'confirm-email',
    component: deferScreen('ConfirmEmailScreen'),
    access: 'user',
  },
  Devices: {
    path: 'more/devices',
    component: deferScreen('DevicesScreen'),
    access: 'member',
    parent: 'More',
    paletteItem: { labelKey: 'devices.title', icon: 'phone-portrait-outline' },
  },
} satisfies RouteTable;
