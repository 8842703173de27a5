export const privacy = {
  title: 'What Lintel stores',
  subtitle: 'Your data, and who sees it',
  introduction:
    'Lintel keeps your data on the server that your workplace uses. It travels encrypted, and Lintel shows no ads and does not track your location.',
  storedTitle: 'What is stored',
  stored: {
    profile: {
      title: 'Profile',
      text: 'Members of your buildings see your name, photo and role. Only managers see your e-mail address and number plate.',
    },
    bookings: {
      title: 'Bookings',
      text: 'Colleagues see only that a time is taken. Managers also see who booked it, and the title.',
    },
    messages: {
      title: 'Messages',
      text: 'Everyone in the building reads its channel. Only the two of you read a direct conversation, unless one of you reports a message to the managers.',
    },
    requests: {
      title: 'Help and service requests',
      text: "You and your building's managers see them.",
    },
    feedback: {
      title: 'Feedback',
      text: 'Managers see ratings and comments, never with your name.',
    },
    photos: {
      title: 'Photos',
      text: 'A photo is shown only with the profile, message or request that you added it to. Its location and camera details are removed.',
    },
    devices: {
      title: 'Devices and notifications',
      text: 'Only you see where you are signed in, your notifications and your settings. Crash reports do not say who you are.',
    },
  },
  deletionTitle: 'When you request deletion',
  deletion: {
    request: {
      title: 'Right away',
      text: 'You are signed out everywhere, your upcoming bookings are cancelled, and others see you as “Deleted user”.',
    },
    erasure: {
      title: 'After {{dayCount}} days',
      text: 'Your profile, memberships, photos, notifications, service requests, booking titles, feedback comments and the text of your help requests are erased, and we e-mail you a receipt. Until then you can keep your account or download your data.',
    },
    kept: {
      title: 'What stays, without your name',
      text: 'Ratings, the times of past bookings, the category and status of help requests, and what you published or changed as a manager. Your messages stay too, unless you choose to erase their text.',
    },
  },
};
