import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { formatTimecode } from '../../playback/formatPlayback';
import { selectChapterIndex } from '../../playback/playbackStore';
import { Chip } from '../Chip';
import { OptionSheet } from '../OptionSheet';

export function ChapterControl(): ReactNode {
  const { playback } = useServices();
  const chapters = usePlaybackState((state) => state.chapters);
  const currentIndex = usePlaybackState(selectChapterIndex);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (chapters.length === 0) return null;

  return (
    <>
      <Chip icon={List} label="Chapters" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <OptionSheet
          title="Chapters"
          options={chapters.map(({ title, startSec }, index) => ({
            value: index,
            label: title,
            detail: formatTimecode(startSec),
          }))}
          selectedValue={currentIndex}
          onSelect={(index) => playback.seekToTime(chapters[index]?.startSec ?? 0)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
