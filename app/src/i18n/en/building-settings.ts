export const buildingSettings = {
  title: 'Building settings',
  tile: 'Building',
  details: 'Details',
  saved: 'Settings saved',
  rulesHint: 'The rules apply to new bookings, also those of managers. Existing bookings stay.',
  timeZone: {
    label: 'Time zone',
    search: 'Search by city or country',
    hint: "It's {{time}} there now. Everyone sees and picks times in this zone.",
    changed:
      'Bookings stay at the same moment, so their clock times change: {{oldTime}} becomes {{newTime}}.',
    conflict:
      'In that time zone, {{names}} would have two parking bookings on one day. Move or cancel one first.',
  },
  hours: {
    title: 'Opening hours',
    enable: 'Limit booking to set hours',
    off: 'People can book at any hour, on any day.',
    opens: 'Opens',
    closes: 'Closes',
    copy: "Use {{weekday}}'s hours on every open day",
    required: 'Choose at least one day.',
  },
  parking: {
    title: 'Parking limit',
    enable: 'Limit parking days a week',
    off: 'Everyone can book one space a day, on every day.',
    label: 'Days a week',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    rule_one: 'Everyone can park on {{count}} day a week, Monday to Sunday.',
    rule_other: 'Everyone can park on up to {{count}} days a week, Monday to Sunday.',
  },
};

export const buildingSettingsErrors = {
  has_other_members:
    'Someone else is still a member. A member who is deleting their account counts until it is erased.',
  outside_opening_hours: "The building isn't open at that time",
  time_zone_conflict: 'In that time zone, someone would have two parking bookings on one day.',
  weekly_parking_limit: 'No parking days left that week',
};
