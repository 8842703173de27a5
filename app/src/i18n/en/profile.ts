export const profile = {
  edit: 'Edit profile',
  saved: 'Profile saved',
  plate: 'Number plate (optional)',
  plateHint: 'Managers see it on your parking bookings.',
  photo: {
    title: 'Profile photo',
    add: 'Add a profile photo',
    change: 'Change profile photo',
    saved: 'Photo saved',
    remove: 'Remove photo',
    removeTitle: 'Remove your photo?',
    removeMessage: 'It is deleted, and people see your initials instead.',
  },
  password: {
    change: 'Change password',
    changeDetail: 'Also signs out your other devices',
    set: 'Set a password',
    setDetail: 'Sign in without waiting for a code',
    consequence: 'Your other devices will be signed out.',
    current: 'Current password',
    currentHint: 'Forgotten it? Sign out, then choose “Forgot password?”.',
    wrong: "That isn't your current password.",
    saved: 'Password saved',
  },
};

export const devices = {
  title: 'Signed-in devices',
  detail: 'See where your account is in use',
  current: 'This device',
  others: 'Other devices',
  unknown: 'Unknown device',
  signedIn: 'Signed in {{date}}, {{time}}',
  lastActive: 'Last active {{date}}, {{time}}',
  noOthers: {
    title: 'No other devices',
    message: 'A phone or browser appears here when you sign in on it.',
  },
  signOutOne: {
    label: 'Sign out {{name}}',
    title: 'Sign out {{name}}?',
    message: 'It loses access now, and what Lintel saved on it is removed when it next connects.',
    done: '{{name}} is signed out',
  },
  signOutOthers: {
    label: 'Sign out all other devices',
    title: 'Sign out all other devices?',
    message:
      'They lose access now, and what Lintel saved on them is removed when they next connect.',
    done: 'Your other devices are signed out',
  },
};
