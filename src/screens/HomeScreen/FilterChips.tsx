import { xor } from 'es-toolkit/array';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Chip } from '../../components/Chip';
import { QueryErrorBanner } from '../../components/QueryErrorBanner';
import { TagSheet } from '../../components/TagSheet';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useArticleFeedsQuery } from '../../queries/feedQueries';
import { useFoldersQuery } from '../../queries/folderQueries';
import { useTagsQuery } from '../../queries/tagQueries';
import { ChipScrollView } from './ChipScrollView';
import { useStyles } from './HomeScreen.styles';
import { isNarrowedFilter } from './isNarrowedFilter';
import { OptionChip } from './OptionChip';
import { RefreshProgress } from './RefreshProgress';

interface FilterChipsProps {
  filter: ArticleFilter;
  onChange: (filter: ArticleFilter) => void;
}

const VIEWS = [
  { view: 'unread', label: 'Unread' },
  { view: 'saved', label: 'Saved' },
  { view: 'all', label: 'All' },
] as const;

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  const styles = useStyles();
  const queries = [useFoldersQuery(), useArticleFeedsQuery(), useTagsQuery()] as const;
  const [{ data: folders = [] }, { data: feeds = [] }, { data: tags = [] }] = queries;
  const failedQuery = queries.find((query) => query.isError);
  const [isChoosingTags, setIsChoosingTags] = useState(false);
  const { tagIds = [] } = filter;

  const selectedTagNames = tags.filter(({ id }) => tagIds.includes(id)).map(({ name }) => name);
  const folderOptions = folders.map(({ id, name }) => ({ value: id, label: name }));
  const feedOptions = feeds
    .filter((feed) => filter.folderId === undefined || feed.folderId === filter.folderId)
    .map(({ id, title, imageUrl }) => ({
      value: id,
      label: title,
      leading: <Artwork name={title} imageUrl={imageUrl} size={28} />,
    }));

  return (
    <View style={styles.chipBar}>
      <ChipScrollView visibleEdge={isNarrowedFilter(filter) ? 'end' : 'start'}>
        {VIEWS.map(({ view, label }) => (
          <Chip
            key={view}
            role="radio"
            label={label}
            isSelected={view === filter.view}
            onPress={() => onChange({ ...filter, view })}
          />
        ))}
        <OptionChip
          name="Folder"
          allLabel="All folders"
          options={folderOptions}
          selectedId={filter.folderId}
          onSelect={(folderId) => onChange({ ...filter, folderId, feedId: undefined })}
        />
        <OptionChip
          name="Feed"
          allLabel="All feeds"
          options={feedOptions}
          selectedId={filter.feedId}
          onSelect={(feedId) => onChange({ ...filter, feedId })}
        />
        {tags.length > 0 && (
          <Chip
            label={selectedTagNames.join(' + ') || 'Tags'}
            isSelected={tagIds.length > 0}
            hasDropdown
            onPress={() => setIsChoosingTags(true)}
          />
        )}
      </ChipScrollView>
      {failedQuery && <QueryErrorBanner title="Some filters didn’t load" query={failedQuery} />}
      <RefreshProgress />
      {isChoosingTags && (
        <TagSheet
          title="Stories with all of these tags"
          selectedTagIds={tagIds}
          onToggleTag={(tagId) => onChange({ ...filter, tagIds: xor(tagIds, [tagId]) })}
          onClose={() => setIsChoosingTags(false)}
        />
      )}
    </View>
  );
}
