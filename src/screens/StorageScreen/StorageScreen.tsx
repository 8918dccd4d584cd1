import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { useStorageUsageQuery } from '../../queries/storageQueries';
import { UsageSections } from './UsageSections';

export function StorageScreen(): ReactNode {
  const usageQuery = useStorageUsageQuery();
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
