export const pickers = {
  choose: 'Choose…',
  search: 'Search',
  moreMatches: '{{count}} more. Type to narrow the list.',
};
