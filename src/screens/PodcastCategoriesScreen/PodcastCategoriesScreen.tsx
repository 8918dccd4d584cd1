import { type ReactNode, useState } from 'react';
import { AppBar } from '../../components/AppBar';
import { CatalogShowList } from '../../components/CatalogShowList';
import { CategoryChips } from '../../components/CategoryChips';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { useCatalogCategoriesQuery, usePopularEntriesQuery } from '../../queries/catalogQueries';

export function PodcastCategoriesScreen(): ReactNode {
  const [category, setCategory] = useState<string | null>(null);
  const categories = useCatalogCategoriesQuery('podcast');
  const entries = usePopularEntriesQuery('podcast', category);
  return (
    <Screen>
      <AppBar title="Popular podcasts" />
      <ScrollColumn>
        {categories.data && (
          <CategoryChips
            categories={categories.data}
            selectedCategory={category}
            onSelect={setCategory}
          />
        )}
        <CatalogShowList
          entries={entries}
          errorTitle="Popular shows are unavailable"
          isRanked
          onRetry={() => Promise.all([entries.refetch(), categories.refetch()])}
        />
      </ScrollColumn>
    </Screen>
  );
}
