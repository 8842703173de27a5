export const accounts = {
  name: 'Name',
  email: 'E-mail',
  emailPlaceholder: 'you@company.com',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least {{length}} characters. A few words work well.',
  passwordRemoved:
    'Your address had not been confirmed, so we removed the earlier password and signed out all other devices.',
  signedInAs: 'Signed in as {{email}}',
  backToSignIn: 'Back to sign in',
  signIn: {
    title: 'Sign in',
    withCode: 'Sign in with a code',
    forgotPassword: 'Forgot password?',
    newHere: 'New here?',
    invited: "You're invited to a building. To join, sign in or sign up.",
  },
  signUp: {
    title: 'Create an account',
    subtitle: 'Then join your building, or set one up.',
    invited: 'Then ask to join. Your invite code will be filled in.',
    submit: 'Sign up',
    haveAccount: 'Already have an account?',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Everything Lintel saved on this device is removed. Your account and bookings stay.',
  },
  askName: {
    title: "What's your name?",
    subtitle: 'This is how people in your building will see you.',
  },
  code: {
    label: '6-digit code',
    explanation: "We'll e-mail you a 6-digit code.",
    request: 'E-mail me a code',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    wrong: 'That code is wrong or has expired.',
    sent: {
      CodeSignIn: 'We sent a code to {{email}}.',
      ResetPassword: 'If {{email}} has an account, we sent a code to it.',
      RequestDeletion: 'If {{email}} has an account, we sent a sign-in code to it.',
    },
  },
  reset: {
    title: 'Reset password',
    submit: 'Save and sign in',
    done: 'Password changed. Your other devices are signed out.',
  },
  confirm: {
    title: 'Confirm your e-mail',
    subtitle:
      'Enter the code we sent to {{email}}. If it is over {{minutes}} minutes old, send a new one.',
    banner: 'Confirm your address to get updates by e-mail.',
    open: 'Enter code',
    done: 'Your e-mail address is confirmed',
  },
};

export const accountErrors = {
  email_taken: 'This address already has an account. Sign in instead.',
};
