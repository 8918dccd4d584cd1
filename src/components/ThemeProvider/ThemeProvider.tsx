import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSetting } from '../../hooks/useSetting';
import { PALETTES, ThemeContext } from '../../theme';
import { createPaperTheme, isDarkPalette } from '../../theme/libraryThemes';

const COLOR_SCHEMES = {
  system: 'unspecified',
  light: 'light',
  dark: 'dark',
  amoled: 'dark',
} as const;

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [theme] = useSetting('theme');
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = PALETTES[theme === 'system' ? systemTheme : theme];
  const paperTheme = createPaperTheme(colors);

  useEffect(() => {
    setBackgroundColorAsync(colors.background).catch(console.error);
  }, [colors]);

  useEffect(() => {
    // This themes Android's dialogs. On iOS it would crash while a CarPlay scene is connected.
    if (Platform.OS === 'android') Appearance.setColorScheme(COLOR_SCHEMES[theme]);
  }, [theme]);

  return (
    <ThemeContext value={colors}>
      <StatusBar style={isDarkPalette(colors) ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
