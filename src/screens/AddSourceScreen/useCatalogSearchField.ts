import { useState } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

interface CatalogSearchField {
  query: string;
  fieldProps: { label: string; value: string; onChangeText: (text: string) => void };
}

const SEARCH_DELAY_MS = 300;

export function useCatalogSearchField(): CatalogSearchField {
  const [value, onChangeText] = useState('');
  const query = useDebouncedValue(value.trim(), SEARCH_DELAY_MS);
  return { query, fieldProps: { label: 'Search by name, site or topic', value, onChangeText } };
}
