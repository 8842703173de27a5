export const csvExport = {
  label: 'Export',
  subtitle: 'As CSV, for any spreadsheet',
  resources: { title: 'Resources', detail: 'Edit the file and import it to change many at once' },
  bookings: {
    label: 'Bookings',
    title: 'Export bookings',
    detail: 'Who booked what and when, with number plates',
    note: "Times are the building's ({{timeZone}}). Cancelled bookings are left out.",
    period: 'Period',
    periods: {
      today: 'Today',
      thisMonth: 'This month',
      lastMonth: 'Last month',
      thisYear: 'This year',
    },
    firstDate: 'First day',
    lastDate: 'Last day',
    reversed: "The last day can't be before the first.",
    allTypes: 'All',
  },
};
