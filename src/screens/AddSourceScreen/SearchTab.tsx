import { type ReactNode, useState } from 'react';
import { SearchField } from '../../components/SearchField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { CatalogBrowser } from './CatalogBrowser';
import { SearchResults } from './SearchResults';

const SEARCH_DELAY_MS = 300;

export function SearchTab(): ReactNode {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  return (
    <>
      <SearchField label="Search by name, site or topic" value={text} onChangeText={setText} />
      {query === '' ? <CatalogBrowser kind="site" /> : <SearchResults query={query} />}
    </>
  );
}
