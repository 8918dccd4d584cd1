import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useAddByUrlAction } from '../../hooks/useAddByUrlAction';
import { useCatalogSearchQuery } from '../../queries/catalogQueries';
import { CatalogList } from './CatalogList';
import { DiscoveredFeed } from './DiscoveredFeed';

const ADDRESS_PATTERN = /^(?:https?:\/\/\S+|[^\s/]+(?:\.\p{L}{2,}|:\d+)(?:\/\S*)?)$/iu;

export function SearchResults({ query }: { query: string }): ReactNode {
  const addByUrlAction = useAddByUrlAction();
  const entries = useCatalogSearchQuery(query);
  const isAddress = ADDRESS_PATTERN.test(query);
  return (
    <>
      {isAddress && <DiscoveredFeed address={query} />}
      <CatalogList entries={entries} errorTitle="Search is unavailable" />
      {!isAddress && entries.data?.length === 0 && (
        <EmptyState
          icon={Search}
          title="No sources found"
          message="Try another name, or add the site by its address."
          action={addByUrlAction}
        />
      )}
    </>
  );
}
