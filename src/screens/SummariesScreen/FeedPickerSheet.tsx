import { xor } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { Artwork } from '../../components/Artwork';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListSheet } from '../../components/ListSheet';
import type { FeedListItem } from '../../database/repositories/feedRepository';

interface FeedPickerSheetProps {
  feeds: FeedListItem[];
  /** Null selects all feeds. */
  selectedIds: number[] | null;
  onChange: (selectedIds: number[] | null) => void;
  onClose: () => void;
}

interface Choice {
  label: string;
  feed: FeedListItem | null;
}

const ALL_FEEDS_CHOICE: Choice = { label: 'All sources', feed: null };

export function FeedPickerSheet({
  feeds,
  selectedIds,
  onChange,
  onClose,
}: FeedPickerSheetProps): ReactNode {
  function toggleFeed(feedId: number): void {
    const nextIds = xor(selectedIds ?? [], [feedId]);
    onChange(nextIds.length > 0 ? nextIds : null);
  }

  function renderChoice({ label, feed }: Choice): ReactElement {
    return (
      <ChoiceRow
        role="checkbox"
        title={label}
        leading={feed && <Artwork name={label} imageUrl={feed.imageUrl} size={28} />}
        isSelected={feed ? Boolean(selectedIds?.includes(feed.id)) : selectedIds === null}
        onPress={() => (feed ? toggleFeed(feed.id) : onChange(null))}
      />
    );
  }

  return (
    <ListSheet
      title="Sources to summarize"
      items={[ALL_FEEDS_CHOICE, ...feeds.map((feed) => ({ label: feed.title, feed }))]}
      renderItem={renderChoice}
      onClose={onClose}
    />
  );
}
