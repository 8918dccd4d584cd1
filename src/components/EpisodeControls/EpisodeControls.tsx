import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { EpisodeListItem } from '../../database/repositories/episodeListRepository';
import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { isSameRef } from '../../playback/isSameRef';
import { selectIsPlaying } from '../../stores/playbackStore';
import type { QueueRef } from '../../types';
import { PlayButton } from '../PlayButton';
import { DownloadButton } from './DownloadButton';
import { QueueButton } from './QueueButton';

export type EpisodeButtonName = 'download' | 'queue';

interface EpisodeControlsProps {
  episode: EpisodeListItem;
  /** The buttons before Play. */
  buttonNames?: EpisodeButtonName[];
}

/** An episode's buttons, as children of a row. */
export function EpisodeControls({
  episode,
  buttonNames = ['download', 'queue'],
}: EpisodeControlsProps): ReactNode {
  const { playback } = useServices();
  const queueRef: QueueRef = { refType: 'episode', refId: episode.id };
  const isPlaying = usePlayback(
    (state) => selectIsPlaying(state) && isSameRef(state.currentItem, queueRef),
  );
  const { mutate: playEpisode } = useMutation({ mutationFn: () => playback.playItems([queueRef]) });
  return (
    <>
      {buttonNames.includes('download') && <DownloadButton episode={episode} />}
      {buttonNames.includes('queue') && <QueueButton episode={episode} />}
      <PlayButton
        size="small"
        isTonal={!isPlaying}
        itemTitle={episode.title}
        isPlaying={isPlaying}
        onPress={isPlaying ? playback.pausePlayback : playEpisode}
      />
    </>
  );
}
