import type { ReactNode } from 'react';
import { Artwork } from '../../components/Artwork';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Sheet } from '../../components/Sheet';
import type { Feed } from '../../types';
import { toggleListItem } from '../../utils/toggleListItem';

interface SourcesSheetProps {
  feeds: Feed[];
  /** Null selects all feeds. */
  selectedIds: number[] | null;
  onChange: (selectedIds: number[] | null) => void;
  onClose: () => void;
}

export function SourcesSheet({
  feeds,
  selectedIds,
  onChange,
  onClose,
}: SourcesSheetProps): ReactNode {
  function toggleFeed(feedId: number): void {
    const nextIds = toggleListItem(selectedIds ?? [], feedId);
    onChange(nextIds.length > 0 ? nextIds : null);
  }

  return (
    <Sheet title="Sources to summarize" onClose={onClose}>
      <ChoiceRow
        role="checkbox"
        title="All sources"
        isSelected={selectedIds === null}
        onPress={() => onChange(null)}
      />
      {feeds.map(({ id, title, imageUrl }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          title={title}
          leading={<Artwork name={title} imageUrl={imageUrl} size={28} />}
          isSelected={selectedIds?.includes(id) ?? false}
          onPress={() => toggleFeed(id)}
        />
      ))}
    </Sheet>
  );
}
