import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { extrapolatePosition } from '../../src/car/sessionState';
import { Artwork } from '../../src/components/Artwork';
import { Icon } from '../../src/components/Icon';
import { Text } from '../../src/components/Text';
import { formatTimecode } from '../../src/playback/formatPlayback';
import { useCurrentTime, useSessionState } from './carHooks';
import { CAR_TYPOGRAPHY } from './carTheme';
import { styles } from './NowPlayingPane.styles';
import { simulatedCar } from './simulatedCar';
import { TransportControls } from './TransportControls';

export function NowPlayingPane(): ReactNode {
  const [item] = useSessionState().queue;
  if (!item) {
    return (
      <View style={styles.emptyContent}>
        <Icon icon={Headphones} size={72} color="primary" />
        <Text role="heading" style={CAR_TYPOGRAPHY.title}>
          Nothing playing
        </Text>
        <Text color="onSurfaceVariant" style={CAR_TYPOGRAPHY.secondary}>
          Choose a story, or ask for a source by name.
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.content}>
      <Artwork name={item.subtitle} imageUrl={item.artworkUrl} size={184} />
      <View style={styles.labels}>
        <Text role="heading" numberOfLines={2} style={CAR_TYPOGRAPHY.title}>
          {item.title}
        </Text>
        <Text color="onSurfaceVariant" numberOfLines={1} style={CAR_TYPOGRAPHY.primary}>
          {item.subtitle}
        </Text>
      </View>
      <Progress />
      <TransportControls />
    </View>
  );
}

function Progress(): ReactNode {
  const { session, receivedAt } = useStore(simulatedCar.store);
  const { durationSec } = session;
  const elapsedMs = Math.max(0, useCurrentTime() - receivedAt);
  const positionSec = Math.min(extrapolatePosition(session, elapsedMs), durationSec);
  return (
    <View style={styles.progress}>
      <Text role="timer" aria-label="Position" style={styles.time}>
        {formatTimecode(positionSec)}
      </Text>
      <View style={styles.track}>
        <View style={[styles.elapsedTrack, { flex: positionSec / (durationSec || 1) }]} />
      </View>
      <Text color="onSurfaceVariant" style={styles.time}>
        {formatTimecode(durationSec)}
      </Text>
    </View>
  );
}
