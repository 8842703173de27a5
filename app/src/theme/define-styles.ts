import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './ThemeProvider';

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
