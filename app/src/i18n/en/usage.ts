export const usage = {
  title: 'Usage',
  period: 'Period',
  dayCount: '{{count}} days',
  percent: '{{percent}}%',
  underOnePercent: '<1%',
  basis: {
    openingHours:
      'Share booked is measured against the opening hours ({{hours}}), less any closures.',
    standardWeek:
      'Share booked is measured against {{hours}}, less any closures, as no opening hours are set.',
  },
  hoursChanged: 'The hours changed on {{date}}. Time before that uses the hours set then.',
  status: { deactivated: 'Deactivated', type_changed: 'Type changed' },
  bookedShare: {
    room: 'of room hours booked',
    office: 'of office hours booked',
    parking: 'of parking hours booked',
  },
  shortLabels: { room: 'Rooms', office: 'Offices', parking: 'Parking', unmet: 'No space' },
  byResource: 'Share booked',
  leastUsed: 'Least used',
  neverBooked: 'Not booked',
  bookedTime: '{{duration}} booked',
  showAll: 'Show all {{count}}',
  showFewer: 'Show fewer',
  heatMap: {
    title: 'By weekday and hour',
    peak: 'Busiest: {{day}} at {{time}}, {{share}} booked',
    none: 'Nothing was booked in this period.',
    row: '{{day}}: {{hours}}',
    emptyRow: '{{day}}: nothing booked',
  },
  unmet: {
    title: 'Unmet parking demand',
    figure_one: 'parking request unmet',
    figure_other: 'parking requests unmet',
    summary_one: '{{count}} request got no space',
    summary_other: '{{count}} requests got no space',
    none: 'Nobody was left waiting for a space',
    explanation: 'Waiting list requests that ran out, by the day they were for.',
  },
};
