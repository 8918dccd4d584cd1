import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { articles, episodeDownloads } from '../../database/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { loadStorageUsage } from '../../library/loadStorageUsage';
import { UsageSections } from './UsageSections';

export function StorageScreen(): ReactNode {
  const services = useServices();
  const usageQuery = useDatabaseQuery({
    key: ['storageUsage'],
    tables: [articles, episodeDownloads],
    query: () => loadStorageUsage(services),
  });
  return (
    <Screen>
      <AppBar title="Storage" />
      <ScrollColumn>
        <QueryContent query={usageQuery} skeleton={<ListSkeleton layout="listRow" />}>
          {(usage) => <UsageSections usage={usage} onCleared={() => usageQuery.refetch()} />}
        </QueryContent>
      </ScrollColumn>
    </Screen>
  );
}
