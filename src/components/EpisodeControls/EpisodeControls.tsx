import type { ReactNode } from 'react';
import type { EpisodeListItem } from '../../database/repositories/episodeRepository';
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
  return (
    <>
      {buttonNames.includes('download') && <DownloadButton episode={episode} />}
      {buttonNames.includes('queue') && <QueueButton episode={episode} />}
      <PlayButton
        size="small"
        itemRef={{ refType: 'episode', refId: episode.id }}
        itemTitle={episode.title}
        isTonalWhilePaused
      />
    </>
  );
}
