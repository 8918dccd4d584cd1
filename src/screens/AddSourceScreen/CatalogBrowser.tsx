import { type ReactNode, useState } from 'react';
import { CategoryChips } from '../../components/CategoryChips';
import { useCatalogCategoriesQuery, usePopularEntriesQuery } from '../../queries/catalogQueries';
import { CatalogList } from './CatalogList';

const ERROR_TITLES = { site: 'Search is unavailable', topic: 'Topics are unavailable' };

/** The catalog's most popular entries of `kind`, overall or in a chosen category. */
export function CatalogBrowser({ kind }: { kind: 'site' | 'topic' }): ReactNode {
  const [selectedCategory, setSelectedCategory] = useState<string | null>(null);
  const categories = useCatalogCategoriesQuery(kind);
  const entries = usePopularEntriesQuery(kind, selectedCategory);
  return (
    <>
      {categories.data && (
        <CategoryChips
          categories={categories.data}
          selectedCategory={selectedCategory}
          onSelect={setSelectedCategory}
        />
      )}
      <CatalogList entries={entries} errorTitle={ERROR_TITLES[kind]} onRetry={categories.refetch} />
    </>
  );
}
