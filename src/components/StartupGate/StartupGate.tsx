import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren, ReactNode } from 'react';
import { useStartupQuery } from '../../queries/startupQueries';
import { FONT_ASSETS } from '../../theme';

SplashScreen.preventAutoHideAsync().catch(console.error);

/** Keeps the splash screen up until the database, the settings and the fonts are loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const startup = useStartupQuery(() => loadFonts(FONT_ASSETS), SplashScreen.hide);
  return startup.isSuccess ? children : null;
}
