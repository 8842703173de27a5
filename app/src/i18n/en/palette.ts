export const palette = {
  title: 'Search',
  fieldLabel: 'Search screens, resources and people',
  results: 'Results',
  groups: { screens: 'Screens', resources: 'Book', people: 'Message' },
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  searching: 'Searching…',
  incomplete: "Some results couldn't be loaded",
  shortcut: { apple: '⌘ K', other: 'Ctrl K' },
  keyHints: '↑ ↓ to move · Enter to open · Esc to close',
  linkedResource: 'Showing only {{name}}',
  showAll: 'Show all',
};
