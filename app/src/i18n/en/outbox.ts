export const outbox = {
  sending: 'Sending…',
  uploading: 'Sending… {{percent}}%',
  notSent: 'Not sent',
  refused: 'Not sent. {{reason}}',
  discard: {
    label: 'Discard',
    title: 'Discard without sending?',
    message: "It will be removed from this device, and can't be brought back.",
  },
};
