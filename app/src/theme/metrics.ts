export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };
export type Spacing = keyof typeof spacing;

export const radii = { small: 7, inner: 11, control: 14, card: 18, sheet: 24, pill: 999 };

export const sizes = {
  touchTarget: 44,
  control: 52,
  iconSmall: 16,
  icon: 20,
  iconLarge: 22,
  iconHero: 34,
  tileSmall: 32,
  tile: 42,
  tileLarge: 72,
  photoTile: 88,
  wideField: 112,
  dateField: 148,
  /** The height that the tab bar or the chat's composer takes at the bottom of a screen. */
  bottomBar: 80,
  rail: 72,
  sidebar: 260,
  toolbarControl: 360,
  emptyState: 380,
  cardScreen: 440,
  dialog: 480,
  palette: 580,
  narrowContent: 720,
  content: 1240,
};

export const breakpoints = { rail: 768, sidebar: 1024 };
