import { xor } from 'es-toolkit/array';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Chip } from '../../components/Chip';
import { QueryErrorBanner } from '../../components/QueryErrorBanner';
import { TagSheet } from '../../components/TagSheet';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useArticleCountQuery } from '../../queries/articleQueries';
import { useArticleFeedsQuery } from '../../queries/feedQueries';
import { useFoldersQuery } from '../../queries/folderQueries';
import { useTagsQuery } from '../../queries/tagQueries';
import { isNarrowedFilter } from '../../utils/isNarrowedFilter';
import { useStyles } from './HomeScreen.styles';
import { OptionChip } from './OptionChip';
import { useFilterName } from './useFilterName';

interface FilterChipsProps {
  filter: ArticleFilter;
  /** Whether the list shows an error, whose Retry also loads the filters. */
  hasListFailed: boolean;
  onChange: (filter: ArticleFilter) => void;
}

const VIEWS = [
  { view: 'unread', label: 'Unread' },
  { view: 'saved', label: 'Saved' },
  { view: 'all', label: 'All' },
] as const;

export function FilterChips({ filter, hasListFailed, onChange }: FilterChipsProps): ReactNode {
  const styles = useStyles();
  const queries = [useFoldersQuery(), useArticleFeedsQuery(), useTagsQuery()] as const;
  const [{ data: folders = [] }, { data: feeds = [] }, { data: tags = [] }] = queries;
  const failedQuery = queries.find((query) => query.isError);
  const { data: total } = useArticleCountQuery(filter);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isChoosingTags, setIsChoosingTags] = useState(false);
  const { tagIds = [] } = filter;

  const tagNames = useFilterName({ view: filter.view, tagIds });
  const folderOptions = folders
    .filter(({ id }) => id === filter.folderId || feeds.some((feed) => feed.folderId === id))
    .map(({ id, name }) => ({ value: id, label: name }));
  const feedOptions = feeds
    .filter((feed) => filter.folderId === undefined || feed.folderId === filter.folderId)
    .map(({ id, title, imageUrl }) => ({
      value: id,
      label: title,
      leading: <Artwork name={title} imageUrl={imageUrl} size={28} />,
    }));

  // The header names the chosen folder, source or tag, so the views take the visible space.
  const filterKey = JSON.stringify(filter);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [filterKey]);

  function toggleTag(tagId: number): void {
    // Most tagged articles have been read.
    const view = tagIds.length === 0 ? 'all' : filter.view;
    onChange({ ...filter, view, tagIds: xor(tagIds, [tagId]) });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {VIEWS.map(({ view, label }) => (
          <Chip
            key={view}
            role="radio"
            label={
              view === total?.view && total.count > 0
                ? `${label} ${total.count.toLocaleString('en')}`
                : label
            }
            isSelected={view === filter.view}
            onPress={() => onChange({ ...filter, view })}
          />
        ))}
        {isNarrowedFilter(filter) && (
          <Chip
            icon={X}
            label="Clear"
            accessibilityLabel="Clear filter"
            onPress={() => onChange({ view: filter.view })}
          />
        )}
        <OptionChip
          name="Folder"
          allLabel="All folders"
          options={folderOptions}
          selectedId={filter.folderId}
          onSelect={(folderId) => onChange({ ...filter, folderId, feedId: undefined })}
        />
        <OptionChip
          name="Source"
          allLabel="All sources"
          options={feedOptions}
          selectedId={filter.feedId}
          onSelect={(feedId) => onChange({ ...filter, feedId })}
        />
        {tags.length > 0 && (
          <Chip
            label={tagNames || 'Tags'}
            isSelected={tagIds.length > 0}
            hasDropdown
            onPress={() => setIsChoosingTags(true)}
          />
        )}
      </ScrollView>
      {failedQuery && !hasListFailed && (
        <View style={styles.banners}>
          <QueryErrorBanner title="Some filters didn’t load" query={failedQuery} />
        </View>
      )}
      {isChoosingTags && (
        <TagSheet
          title="Stories with all of these tags"
          selectedTagIds={tagIds}
          onToggleTag={toggleTag}
          onClose={() => setIsChoosingTags(false)}
        />
      )}
    </>
  );
}
