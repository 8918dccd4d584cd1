import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSetting } from '../../hooks/useSetting';
import { PALETTES, ThemeContext } from '../../theme';
import { createPaperTheme, isDarkPalette } from '../../theme/libraryThemes';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [theme] = useSetting('theme');
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = PALETTES[theme === 'system' ? systemTheme : theme];
  const paperTheme = useMemo(() => createPaperTheme(colors), [colors]);

  useEffect(() => {
    setBackgroundColorAsync(colors.background).catch(console.error);
  }, [colors]);

  return (
    <ThemeContext value={colors}>
      <StatusBar style={isDarkPalette(colors) ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
