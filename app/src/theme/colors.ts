export const lightColors = {
  page: '#fafafa',
  card: '#ffffff',
  inset: '#f4f4f5',
  hairline: '#e8e9ed',
  fieldBorder: '#d5d9e1',
  track: '#eceef2',
  busy: '#c3c8d4',
  text: '#0f172a',
  secondary: '#5b6a80',
  accent: '#4f46e5',
  onAccent: '#ffffff',
  accentWash: '#eef0ff',
  success: '#047857',
  successWash: '#ecfdf5',
  warning: '#b45309',
  warningWash: '#fffbeb',
  danger: '#b91c1c',
  dangerWash: '#fef2f2',
  info: '#1d4ed8',
  infoWash: '#eff6ff',
  neutral: '#505e73',
  neutralWash: '#e8e9ed',
  peach: '#c2410c',
  peachWash: '#fff7ed',
  pink: '#be185d',
  pinkWash: '#fdf2f8',
  shadow: 'rgba(15, 23, 42, 0.05)',
  strongShadow: 'rgba(15, 23, 42, 0.13)',
  backdrop: 'rgba(15, 23, 42, 0.38)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#0b0d12',
  card: '#15171f',
  inset: '#1c1f29',
  hairline: '#262a35',
  fieldBorder: '#363b4a',
  track: '#232733',
  busy: '#4b5366',
  text: '#f1f5f9',
  secondary: '#94a3b8',
  accent: '#818cf8',
  onAccent: '#0b0d12',
  accentWash: '#1e1f3a',
  success: '#6ee7b7',
  successWash: 'rgba(16, 185, 129, 0.12)',
  warning: '#fcd34d',
  warningWash: 'rgba(245, 158, 11, 0.14)',
  danger: '#fca5a5',
  dangerWash: 'rgba(220, 38, 38, 0.14)',
  info: '#93c5fd',
  infoWash: 'rgba(59, 130, 246, 0.14)',
  neutral: '#a3b0c2',
  neutralWash: '#262a35',
  peach: '#fdba74',
  peachWash: 'rgba(251, 146, 60, 0.12)',
  pink: '#f9a8d4',
  pinkWash: 'rgba(244, 114, 182, 0.12)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  strongShadow: 'rgba(0, 0, 0, 0.5)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/** A foreground color that has a matching `…Wash` background. */
export type Tone =
  'accent' | 'success' | 'warning' | 'danger' | 'info' | 'neutral' | 'peach' | 'pink';

/** Each subject keeps one tone on every screen. */
export const subjectTones = {
  room: 'accent',
  office: 'success',
  parking: 'info',
  help: 'peach',
  feedback: 'pink',
  documents: 'warning',
} satisfies Record<string, Tone>;
