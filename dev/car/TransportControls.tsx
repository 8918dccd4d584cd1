import Bookmark from 'lucide-react-native/icons/bookmark';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TransportCommand } from '../../src/car/mediaSession';
import { formatSpeed } from '../../src/playback/formatPlayback';
import { CarButton } from './CarButton';
import { useSessionState } from './carHooks';
import { styles } from './NowPlayingPane.styles';
import { simulatedCar } from './simulatedCar';

function bindCommand(command: TransportCommand): () => Promise<void> {
  return () => simulatedCar.handleCommand(command);
}

export function TransportControls(): ReactNode {
  const { status } = useSessionState();
  const isPaused = status === 'paused';
  return (
    <>
      <View style={styles.buttonRow}>
        <CarButton
          label="Previous"
          content={SkipBack}
          isFilled
          onPress={bindCommand({ type: 'skipToPrevious' })}
        />
        <CarButton
          label={isPaused ? 'Play' : 'Pause'}
          content={isPaused ? Play : Pause}
          isFilled
          isPrimary
          onPress={bindCommand({ type: isPaused ? 'play' : 'pause' })}
        />
        <CarButton
          label="Next"
          content={SkipForward}
          isFilled
          onPress={bindCommand({ type: 'skipToNext' })}
        />
      </View>
      <CustomButtons />
    </>
  );
}

function CustomButtons(): ReactNode {
  const { isEpisode, isSaved, speed } = useSessionState();
  return (
    <View style={styles.buttonRow}>
      {isEpisode && (
        <CarButton
          label="Back 15 seconds"
          content={RotateCcw}
          onPress={bindCommand({ type: 'seekBack' })}
        />
      )}
      <CarButton
        label={`Speed ${formatSpeed(speed)}`}
        content={formatSpeed(speed)}
        onPress={bindCommand({ type: 'cycleSpeed' })}
      />
      {isEpisode && (
        <CarButton
          label="Forward 15 seconds"
          content={RotateCw}
          onPress={bindCommand({ type: 'seekForward' })}
        />
      )}
      {isSaved !== null && (
        <CarButton
          label={isSaved ? 'Remove from Saved' : 'Save'}
          content={Bookmark}
          isFilled={isSaved}
          onPress={bindCommand({ type: 'toggleSaved' })}
        />
      )}
    </View>
  );
}
