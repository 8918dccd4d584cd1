import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import type { Show } from '../../database/repositories/showRepository';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { selectIsAudio, selectIsPlaying } from '../../playback/playbackStore';
import { usePlayItem } from '../../queries/queueQueries';

export function ResumeButton({ show }: { show: Show }): ReactNode {
  const { playback } = useServices();
  const isPlaying = usePlaybackState(
    (state) =>
      selectIsPlaying(state) && selectIsAudio(state) && state.currentItem?.feedId === show.id,
  );
  const playItem = usePlayItem();

  if (isPlaying) {
    return <Button icon={Pause} isIconFilled label="Pause" onPress={playback.pausePlayback} />;
  }
  const episode = show.episodeToResume;
  return (
    <Button
      icon={Play}
      isIconFilled
      label={getLabel(show)}
      isDisabled={episode === null}
      onPress={() => episode && playItem({ refType: 'episode', refId: episode.id })}
    />
  );
}

function getLabel({ episodeToResume, oldestFirst }: Show): string {
  if (episodeToResume === null) return 'All played';
  if (episodeToResume.isStarted) return 'Resume';
  return oldestFirst ? 'Play oldest' : 'Play latest';
}
