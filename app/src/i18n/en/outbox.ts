export const outbox = {
  sending: 'Sending…',
  uploading: 'Sending… {{percent}}%',
  notSent: 'Not sent',
  refused: 'Not sent. {{reason}}',
  signOutWarning_one: "One item hasn't been sent yet, and will be lost.",
  signOutWarning_other: "{{count}} items haven't been sent yet, and will be lost.",
  discard: {
    label: 'Discard',
    title: 'Discard without sending?',
    message: "It will be removed from this device, and can't be brought back.",
  },
};
