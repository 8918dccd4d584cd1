import type { ReactNode } from 'react';
import { SearchField } from '../../components/SearchField';
import { CatalogBrowser } from './CatalogBrowser';
import { SearchResults } from './SearchResults';
import { useCatalogSearchField } from './useCatalogSearchField';

export function SearchTab(): ReactNode {
  const { query, fieldProps } = useCatalogSearchField();

  return (
    <>
      <SearchField {...fieldProps} />
      {query === '' ? <CatalogBrowser kind="site" /> : <SearchResults query={query} />}
    </>
  );
}
