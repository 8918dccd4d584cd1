import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useAddByUrlAction } from '../../hooks/useAddByUrlAction';
import { useCatalogSearchQuery } from '../../queries/catalogQueries';
import { canLeaveDevice } from '../../utils/canLeaveDevice';
import { CatalogList } from './CatalogList';
import { DiscoveredFeed } from './DiscoveredFeed';

/** A site's domain is looked up in the catalog and at the site itself. */
const DOMAIN_PATTERN = /^\S+\.\p{L}{2,}$/u;

export function SearchResults({ query }: { query: string }): ReactNode {
  const addByUrlAction = useAddByUrlAction();
  const entries = useCatalogSearchQuery(query);
  const isAddress = DOMAIN_PATTERN.test(query) || !canLeaveDevice(query, 'search');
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
