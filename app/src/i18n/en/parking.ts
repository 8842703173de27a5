export const parking = {
  anySpace: 'Any free space',
  bookAnySpace: 'Book any free space',
  usualIsFree: '{{name}}, your usual, is free',
  pickedForYou: 'We pick one for you',
  held: '{{name}} is yours',
  view: 'View',
  feature: 'Kind of space',
  anyFeature: 'Any',
  full: { title: 'No space is free', detail: 'Wait for a cancellation' },
  day: { free: '{{freeCount}} free', full: 'Full', waiting: 'In line', overLimit: 'At limit' },
  space: {
    free: 'Free',
    freeWithCharger: 'Free · EV',
    own: 'Yours',
    taken: 'Taken',
    held: 'Held for you',
  },
  tomorrow: {
    title: 'Parking tomorrow?',
    usual: '{{name}} as usual',
    action: 'Book parking for tomorrow',
  },
  plate: {
    label: 'Plate',
    title: 'Number plate',
    hint: 'Saved in your profile. Only managers see it, to tell whose car is in a space.',
  },
};

export const waitlist = {
  title: 'Your waiting list',
  joinTitle: 'Wait for a space',
  join: 'Join the line',
  explanation:
    'When a space frees up, it goes to the first person in line that it fits. We book it for you and let you know.',
  expiry: 'Keep me in line until',
  expiryHint: 'If a space frees up after your start time, you get it for the hours that are left.',
  position_ordinal_one: '{{count}}st in line',
  position_ordinal_two: '{{count}}nd in line',
  position_ordinal_few: '{{count}}rd in line',
  position_ordinal_other: '{{count}}th in line',
  joined: "You're {{position}}",
  granted: "A space just freed up, and it's yours",
  promise: 'We book a space when one frees up',
  entryDetail:
    "You're waiting for {{space}}, {{hours}}. We keep looking until {{expiry}}. If you leave, you lose your place.",
  space: {
    any: 'a space',
    evCharger: 'a space with a charger',
    accessible: 'an accessible space',
    motorbike: 'a motorbike space',
  },
  leave: 'Leave the line',
  stay: 'Stay in line',
  left: 'You left the line',
};
