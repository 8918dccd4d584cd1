import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { LAYOUT } from '../../theme';
import { PassedHeadlinesOffer } from '../PassedHeadlinesOffer';
import { SheetFrame } from '../SheetFrame';
import { ChapterControl } from './ChapterControl';
import { CurrentSpeedControl } from './CurrentSpeedControl';
import { EpisodeCover } from './EpisodeCover';
import { HeadlinesView } from './HeadlinesView';
import { NarrationHeader } from './NarrationHeader';
import { PlaybackErrorBanner } from './PlaybackErrorBanner';
import { useStyles } from './PlayerSheet.styles';
import { Scrubber } from './Scrubber';
import { SleepTimerControl } from './SleepTimerControl';
import { Transcript } from './Transcript';
import { TransportControls } from './TransportControls';
import { UpNextCard } from './UpNextCard';
import { VoiceChip } from './VoiceChip';

/** The full player of the current item. It is open while it is mounted. */
export function PlayerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isLandscapePhone = useWindowDimensions().height < LAYOUT.compactHeight;
  const item = usePlaybackState((state) => state.currentItem);
  if (!item) return null;

  function openArticle(articleId: number): void {
    onClose();
    navigation.navigate('Reader', { articleId });
  }

  function openShow(feedUrl: string): void {
    onClose();
    navigation.navigate('ShowDetail', { feedUrl });
  }

  function openVoiceSettings(): void {
    onClose();
    navigation.navigate('VoiceSettings');
  }

  function openPlaylist(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Playlist' }, { pop: true });
  }

  if (item.medium === 'speech' && item.headlines) {
    return (
      <SheetFrame label="Player" isFullHeight onClose={onClose}>
        <HeadlinesView run={item} headlines={item.headlines} onClose={onClose} />
      </SheetFrame>
    );
  }
  return (
    <SheetFrame label="Player" isFullHeight onClose={onClose}>
      <View
        style={[isLandscapePhone ? styles.row : styles.column, { marginBottom: insets.bottom }]}
      >
        <View style={styles.content}>
          {item.medium === 'audio' ? (
            <EpisodeCover item={item} onOpenShow={openShow} />
          ) : (
            <>
              <NarrationHeader item={item} onOpenArticle={openArticle} />
              <Transcript />
            </>
          )}
        </View>
        <View style={[styles.controls, isLandscapePhone && styles.sideControls]}>
          <PlaybackErrorBanner />
          <PassedHeadlinesOffer />
          <Scrubber key={item.id} />
          <TransportControls />
          <View style={styles.chips}>
            <CurrentSpeedControl />
            {item.medium === 'audio' ? (
              <ChapterControl chapters={item.chapters} />
            ) : (
              <VoiceChip onPress={openVoiceSettings} />
            )}
            <SleepTimerControl />
          </View>
          {!isLandscapePhone && <UpNextCard onPress={openPlaylist} />}
        </View>
      </View>
    </SheetFrame>
  );
}
