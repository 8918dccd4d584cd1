import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import type { Chapter } from '../../database/schema';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { formatTimecode } from '../../playback/formatPlayback';
import { selectChapterIndex } from '../../playback/playbackStore';
import { Chip } from '../Chip';
import { OptionSheet } from '../OptionSheet';

export function ChapterControl({ chapters }: { chapters: Chapter[] }): ReactNode {
  const { playback } = useServices();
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
