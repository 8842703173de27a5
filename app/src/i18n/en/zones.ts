export const zones = {
  title: 'Zones',
  name: 'Name',
  nameExample: 'North open space',
  floor: 'Floor',
  add: 'Add a zone',
  edit: 'Edit zone',
  none: {
    title: 'No zones set up yet',
    action: 'Set up zones',
    manager: 'Add the areas that people can rate, such as an open space or a kitchen.',
    employee: 'Feedback opens once a manager has added the areas of this building.',
  },
  deactivationMessage:
    'People can no longer rate it. Its feedback stays, and you can reactivate it at any time.',
  reactivated: '{{name}} can be rated again',
};

export const zoneErrors = {
  duplicate_zone: 'This floor already has a zone with that name.',
};
