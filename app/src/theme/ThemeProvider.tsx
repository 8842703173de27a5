import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { useAppearanceStore } from '../stores/appearance';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  shadows: { card: string; raised: string; floating: string };
}

function createTheme(scheme: Theme['scheme'], colors: Colors): Theme {
  const shadows = {
    card: `0 4px 14px ${colors.shadow}`,
    raised: `0 1px 3px ${colors.strongShadow}`,
    floating: `0 6px 28px ${colors.strongShadow}`,
  };
  return { scheme, colors, shadows };
}

const lightTheme = createTheme('light', lightColors);
const darkTheme = createTheme('dark', darkColors);

const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** For a surface that is dark in both themes. */
export function DarkTheme({ children }: PropsWithChildren): ReactNode {
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const preference = useAppearanceStore((state) => state.theme);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;

  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);

  // The system draws the keyboard, the pickers, the share sheet and Android's navigation bar.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
