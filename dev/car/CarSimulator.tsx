import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { StartupGate } from '../../src/components/StartupGate';
import { Text } from '../../src/components/Text';
import type { Services } from '../../src/createServices';
import { QueryProvider } from '../../src/queries/QueryProvider';
import { ServicesContext } from '../../src/queries/servicesContext';
import { ThemeContext } from '../../src/theme';
import { BrowsePane } from './BrowsePane';
import { DISPLAY_SIZE, styles } from './CarSimulator.styles';
import { CAR_COLORS } from './carTheme';
import { NowPlayingPane } from './NowPlayingPane';
import { simulatedCar } from './simulatedCar';
import { SystemBar } from './SystemBar';

/** Stands in for a car's display. None of the app's screens is mounted, as when a car starts it. */
export function CarSimulator({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <QueryProvider>
        <ThemeContext value={CAR_COLORS}>
          <View style={styles.dashboard}>
            <StartupGate>
              <CarDisplay />
            </StartupGate>
          </View>
        </ThemeContext>
      </QueryProvider>
    </ServicesContext>
  );
}

function CarDisplay(): ReactNode {
  const message = useStore(simulatedCar.store, (state) => state.message);
  const { width, height } = useWindowDimensions();
  const scale = Math.min(1, width / DISPLAY_SIZE.width, height / DISPLAY_SIZE.height);
  return (
    <View style={[styles.display, { transform: [{ scale }] }]}>
      <View style={styles.panes}>
        <View role="region" aria-label="Browse" style={[styles.pane, styles.browsePane]}>
          <BrowsePane />
        </View>
        <View role="region" aria-label="Now playing" style={[styles.pane, styles.nowPlayingPane]}>
          <NowPlayingPane />
        </View>
      </View>
      <SystemBar />
      {message !== null && (
        <Text role="alert" color="background" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}
