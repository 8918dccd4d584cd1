import AudioLines from 'lucide-react-native/icons/audio-lines';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import type { Chapter } from '../../database/schema';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { formatTimecode } from '../../playback/formatPlayback';
import { selectChapterIndex } from '../../playback/playbackStore';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { ListSheet } from '../ListSheet';

export function ChapterControl({ chapters }: { chapters: Chapter[] }): ReactNode {
  const { playback } = useServices();
  const currentIndex = usePlaybackState(selectChapterIndex);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (chapters.length === 0) return null;

  return (
    <>
      <Chip icon={List} label="Chapters" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ListSheet
          title="Chapters"
          items={chapters.map(({ title, startSec }, index) => ({
            label: title,
            startSec,
            isCurrent: index === currentIndex,
          }))}
          renderItem={({ label, startSec, isCurrent }) => (
            <ListRow
              role="radio"
              isChecked={isCurrent}
              title={label}
              titleColor={isCurrent ? 'primary' : undefined}
              subtitle={formatTimecode(startSec)}
              trailing={isCurrent && <Icon icon={AudioLines} color="primary" />}
              onPress={() => {
                setIsSheetOpen(false);
                playback.seekToTime(startSec);
              }}
            />
          )}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
