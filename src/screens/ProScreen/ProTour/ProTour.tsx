import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppBar } from '../../../components/AppBar';
import { IconButton } from '../../../components/IconButton';
import { ModalLayer } from '../../../components/ModalLayer';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useServices } from '../../../hooks/useServices';
import { useStyles } from './ProTour.styles';
import { SCENES } from './scenes';
import { TourScene } from './TourScene';
import { useElapsedMs } from './useElapsedMs';

export interface ProTourProps {
  /** `isWatched` is false if the user closed the tour before its end. */
  onEnd: (isWatched: boolean) => void;
}

const TOUR_DURATION_MS = 20_000;

/** Earshot's own rewarded video. It covers the screen while it is mounted. */
export function ProTour({ onEnd }: ProTourProps): ReactNode {
  return (
    <ModalLayer label="PRO video" onClose={() => onEnd(false)}>
      <TourPlayer onEnd={onEnd} />
    </ModalLayer>
  );
}

function TourPlayer({ onEnd }: ProTourProps): ReactNode {
  const styles = useStyles();
  const { isForeground } = useStore(useServices().appLifecycle);
  const [isPaused, setIsPaused] = useState(false);
  const elapsedMs = useElapsedMs(isForeground && !isPaused);
  const remainingSec = Math.max(0, Math.ceil((TOUR_DURATION_MS - elapsedMs) / 1000));
  const elapsedScenes = (elapsedMs / TOUR_DURATION_MS) * SCENES.length;
  const sceneIndex = Math.min(Math.floor(elapsedScenes), SCENES.length - 1);
  const scene = SCENES[sceneIndex];

  useEffect(() => {
    if (remainingSec === 0) onEnd(true);
  }, [remainingSec, onEnd]);

  return (
    <Screen>
      <AppBar
        leading={<IconButton icon={X} label="Close video" onPress={() => onEnd(false)} />}
        title={
          <View style={styles.progressBars}>
            {SCENES.map(({ title }, index) => (
              <ProgressBar
                key={title}
                label={title}
                fraction={elapsedScenes - index}
                style={styles.progressBar}
              />
            ))}
          </View>
        }
      >
        <IconButton
          icon={isPaused ? Play : Pause}
          label={isPaused ? 'Resume video' : 'Pause video'}
          onPress={() => setIsPaused(!isPaused)}
        />
      </AppBar>
      {scene && <TourScene key={sceneIndex} scene={scene} fraction={elapsedScenes - sceneIndex} />}
      <Text variant="secondary" color="onSurfaceVariant" role="timer" style={styles.countdown}>
        Your 8 hours of PRO start in <Text variant="label">{remainingSec} s</Text>
      </Text>
    </Screen>
  );
}
