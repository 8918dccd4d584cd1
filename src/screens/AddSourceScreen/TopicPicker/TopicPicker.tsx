import { xor } from 'es-toolkit/array';
import { type ReactNode, useState } from 'react';
import { CatalogError } from '../../../components/CatalogError';
import { ScrollColumn } from '../../../components/ScrollColumn';
import { SearchField } from '../../../components/SearchField';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import {
  useCatalogCategoriesQuery,
  useLineupQuery,
  usePopularEntriesQuery,
} from '../../../queries/catalogQueries';
import { CatalogList } from '../CatalogList';
import { SearchResults } from '../SearchResults';
import { useCatalogSearchField } from '../useCatalogSearchField';
import { FollowLineupButton } from './FollowLineupButton';
import { LineupList } from './LineupList';
import { TopicChips } from './TopicChips';
import { useStyles } from './TopicPicker.styles';

const ERROR_TITLE = 'Topics are unavailable';

/** A new user's Search tab: topics give a line-up of sources, which one press follows and plays. */
export function TopicPicker(): ReactNode {
  const styles = useStyles();
  const { query, fieldProps } = useCatalogSearchField();
  const [selectedCategories, setSelectedCategories] = useState<string[]>([]);
  const [excludedIds, setExcludedIds] = useState<number[]>([]);
  const categories = useCatalogCategoriesQuery('site');
  const popularEntries = usePopularEntriesQuery('site', null);
  const lineup = useLineupQuery(selectedCategories);
  const entries = lineup.data ?? [];
  const isError = categories.isError || lineup.isError;

  function renderTopics(): ReactNode {
    if (isError) {
      const queries = [categories, popularEntries, lineup];
      return (
        <CatalogError
          title={ERROR_TITLE}
          onRetry={() => Promise.all(queries.map(({ refetch }) => refetch()))}
        />
      );
    }
    return (
      <>
        <Text variant="articleTitle" role="heading" style={styles.title}>
          What would you like to hear?
        </Text>
        <TopicChips
          categories={categories.data ?? []}
          selectedCategories={selectedCategories}
          onToggle={(category) => setSelectedCategories(xor(selectedCategories, [category]))}
        />
        {selectedCategories.length === 0 ? (
          <Section title="Popular">
            <CatalogList entries={popularEntries} errorTitle={ERROR_TITLE} />
          </Section>
        ) : (
          <Section title="Your starting line-up">
            <LineupList
              entries={entries}
              excludedIds={excludedIds}
              onToggle={(id) => setExcludedIds(xor(excludedIds, [id]))}
            />
          </Section>
        )}
      </>
    );
  }

  return (
    <>
      <ScrollColumn>
        <SearchField {...fieldProps} />
        {query === '' ? renderTopics() : <SearchResults query={query} />}
      </ScrollColumn>
      {query === '' && !isError && entries.length > 0 && (
        <FollowLineupButton
          entries={entries.filter(({ id }) => !excludedIds.includes(id))}
          isDisabled={lineup.isPlaceholderData}
        />
      )}
    </>
  );
}
