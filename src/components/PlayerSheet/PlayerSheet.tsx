import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { SheetFrame } from '../SheetFrame';
import { EpisodePlayer } from './EpisodePlayer';
import { NarrationPlayer } from './NarrationPlayer';
import type { PlayerActions } from './playerProps';

/** The full-screen player of the current item. It is open while it is mounted. */
export function PlayerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const item = usePlaybackState((state) => state.currentItem);
  if (!item) return null;

  // The sheet's portal is outside the screen's navigation context.
  const actions: PlayerActions = {
    openArticle(articleId) {
      onClose();
      navigation.navigate('Reader', { articleId });
    },
    openShow(feedUrl) {
      onClose();
      navigation.navigate('ShowDetail', { feedUrl });
    },
    openVoiceSettings() {
      onClose();
      navigation.navigate('VoiceSettings');
    },
    openPlaylist() {
      onClose();
      navigation.navigate('Tabs', { screen: 'Playlist' }, { pop: true });
    },
  };

  return (
    <SheetFrame label="Player" isFullScreen onClose={onClose}>
      {item.medium === 'audio' ? (
        <EpisodePlayer item={item} actions={actions} />
      ) : (
        <NarrationPlayer item={item} actions={actions} />
      )}
    </SheetFrame>
  );
}
