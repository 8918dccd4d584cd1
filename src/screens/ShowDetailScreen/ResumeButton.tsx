import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import type { EpisodeToResume } from '../../database/repositories/episodeRepository';
import type { Show } from '../../database/repositories/showRepository';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { selectIsAudio, selectIsPlaying } from '../../playback/playbackStore';
import { useEpisodeToResumeQuery } from '../../queries/episodeQueries';
import { useCommand } from '../../queries/useCommand';

export function ResumeButton({ show }: { show: Show }): ReactNode {
  const { playback } = useServices();
  const { data: episode, refetch } = useEpisodeToResumeQuery(show);
  const isPlaying = usePlaybackState(
    (state) =>
      selectIsPlaying(state) && selectIsAudio(state) && state.currentItem?.feedId === show.id,
  );
  const { mutate: playEpisode } = useCommand({
    async mutationFn() {
      // A press can precede the query's first result.
      const loadedEpisode = episode ?? (await refetch()).data;
      if (loadedEpisode) {
        await playback.playItems([{ refType: 'episode', refId: loadedEpisode.id }]);
      }
    },
  });

  if (isPlaying) {
    return <Button icon={Pause} isIconFilled label="Pause" onPress={playback.pausePlayback} />;
  }
  return (
    <Button
      icon={Play}
      isIconFilled
      label={getLabel(episode, show)}
      isDisabled={episode === null}
      onPress={playEpisode}
    />
  );
}

function getLabel(episode: EpisodeToResume | null | undefined, { oldestFirst }: Show): string {
  if (episode === null) return 'All played';
  if (episode && episode.positionSec > 0) return 'Resume';
  return oldestFirst ? 'Play oldest' : 'Play latest';
}
