import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './ThemeProvider';

/**
 * One style for each of `values`. In a browser a style sheet's entry is a CSS class, whereas an
 * inline style is converted again on every render.
 */
export function mapToStyles<Name extends string, Value, Style>(
  values: Record<Name, Value>,
  createStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(values).map(([name, value]) => [name, createStyle(value)]);
  return Object.fromEntries(entries) as Record<Name, Style>;
}

/** Returns a hook for a style sheet that is created once per color scheme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<Theme['scheme'], Styles>> = {};

  function getStyles(theme: Theme): Styles {
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(createStyles(theme)));
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
