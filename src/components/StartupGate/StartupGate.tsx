import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { PropsWithChildren, ReactNode } from 'react';
import { useStore } from 'zustand';
import { selectNeedsRecovery } from '../../core/libraryHealth';
import { useServices } from '../../hooks/useServices';
import { useStartupQuery } from '../../queries/startupQueries';
import { useCommand } from '../../queries/useCommand';
import { FONT_ASSETS } from '../../theme';
import { getUserMessage } from '../../utils/userError';
import { Button } from '../Button';
import { RecoveryScreen } from '../RecoveryScreen';
import { CorruptLibraryScreen } from './CorruptLibraryScreen';

SplashScreen.preventAutoHideAsync().catch(console.error);

/**
 * Keeps the splash screen up until the database, the settings and the fonts are loaded. It replaces
 * `children` whenever the library cannot be used, at the start or later.
 */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { libraryHealthStore, restartApp } = useServices();
  const health = useStore(libraryHealthStore);
  const startup = useStartupQuery(() => loadFonts(FONT_ASSETS), SplashScreen.hide);
  const restart = useCommand({ mutationFn: restartApp });

  if (startup.isPending) return null;
  if (selectNeedsRecovery(health)) {
    return <CorruptLibraryScreen canContinue={startup.isSuccess && health.status === 'corrupt'} />;
  }
  if (startup.isSuccess) return children;
  return (
    <RecoveryScreen title="Earshot couldn’t start" message={getUserMessage(startup.error)}>
      <Button label="Try again" icon={RotateCw} onPress={restart.mutate} />
    </RecoveryScreen>
  );
}
