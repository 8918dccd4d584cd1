import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLandscapePhone } from '../../hooks/useIsLandscapePhone';
import type { PlayableItem } from '../../queue/queueHandlers';
import { PassedHeadlinesOffer } from '../PassedHeadlinesOffer';
import { Text } from '../Text';
import { ClosePlayerButton } from './ClosePlayerButton';
import { CurrentSpeedControl } from './CurrentSpeedControl';
import { PlaybackErrorBanner } from './PlaybackErrorBanner';
import type { PlayerProps } from './playerProps';
import { useStyles } from './PlayerSheet.styles';
import { Scrubber } from './Scrubber';
import { SheetDragArea } from './SheetDragArea';
import { SleepTimerControl } from './SleepTimerControl';
import { TransportControls } from './TransportControls';
import { UpNextCard } from './UpNextCard';

interface PlayerLayoutProps extends PlayerProps<PlayableItem>, PropsWithChildren {
  /** The icon button at the end of the top bar. */
  barButton: ReactNode;
  /** The chip between the speed and the sleep timer. */
  chip: ReactNode;
  showsUpNext: boolean;
}

/** The top bar and the controls around an item's own content. */
export function PlayerLayout({
  item,
  actions,
  barButton,
  chip,
  showsUpNext,
  children,
}: PlayerLayoutProps): ReactNode {
  const styles = useStyles();
  const isLandscapePhone = useIsLandscapePhone();
  return (
    <View style={isLandscapePhone ? styles.row : styles.column}>
      <View style={styles.content}>
        <SheetDragArea style={styles.bar}>
          <ClosePlayerButton />
          <Text
            variant="sectionLabel"
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.barTitle}
          >
            {item.sourceName}
          </Text>
          {barButton}
        </SheetDragArea>
        {children}
      </View>
      <View style={[styles.controls, isLandscapePhone && styles.sideControls]}>
        <PlaybackErrorBanner />
        <PassedHeadlinesOffer />
        <Scrubber key={item.id} />
        <TransportControls />
        <View style={styles.chips}>
          <CurrentSpeedControl />
          {chip}
          <SleepTimerControl />
        </View>
        {showsUpNext && !isLandscapePhone && <UpNextCard onPress={actions.openPlaylist} />}
      </View>
    </View>
  );
}
