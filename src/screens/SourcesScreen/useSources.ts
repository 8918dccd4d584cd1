import type { UseQueryResult } from '@tanstack/react-query';
import { articles, feeds, folders } from '../../database/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { loadSources, type Sources } from '../../library/sourceTree';

export function useSources(): UseQueryResult<Sources> {
  return useDatabaseQuery({
    key: ['sources'],
    tables: [folders, feeds, articles],
    query: loadSources,
  });
}
