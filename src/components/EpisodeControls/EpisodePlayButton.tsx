import type { ReactNode } from 'react';
import type { EpisodeListItem } from '../../database/repositories/episodeRepository';
import { PlayButton } from '../PlayButton';

export function EpisodePlayButton({ episode }: { episode: EpisodeListItem }): ReactNode {
  return (
    <PlayButton
      size="small"
      itemRef={{ refType: 'episode', refId: episode.id }}
      itemTitle={episode.title}
      isTonalWhilePaused
    />
  );
}
