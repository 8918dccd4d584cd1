import { useQuery } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren, ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { FONT_ASSETS } from '../../theme';

SplashScreen.preventAutoHideAsync().catch(console.error);

/** Keeps the splash screen up until the database, the settings and the fonts are loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { ready } = useServices();
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: () => Promise.all([ready, loadFonts(FONT_ASSETS)]).finally(SplashScreen.hide),
    staleTime: Infinity,
    throwOnError: true,
  });
  return startup.isSuccess ? children : null;
}
