import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { ApiError } from '../api/apiError';
import type { Services } from '../createServices';
import { logUnexpectedError } from '../utils/userError';
import { createReloadScheduler } from './createReloadScheduler';
import { reloadQueries } from './reloadQueries';
import { reuseEqualParts } from './reuseEqualParts';
import { useAllServices } from './servicesContext';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: Table[] };
    /** A failed mutation shows a toast unless its component renders the error. */
    mutationMeta: { rendersError: boolean };
  }
}

function createQueryClient({ notices }: Services): QueryClient {
  return new QueryClient({
    // By default TanStack Query pauses while offline, which would also pause SQLite queries.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        structuralSharing: reuseEqualParts,
      },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError(error) {
        if (!(error instanceof ApiError)) logUnexpectedError(error);
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (mutation.meta?.rendersError) logUnexpectedError(error);
        else notices.showError(error);
      },
    }),
  });
}

function subscribeToTableChanges({ tableChanges }: Services, client: QueryClient): () => void {
  const { scheduleReload, flushReload } = createReloadScheduler(
    (tableNames) => void reloadQueries(client, tableNames),
  );
  const unsubscribeFromWrites = tableChanges.subscribe(scheduleReload);
  // The user is waiting to see what a command has written.
  const unsubscribeFromCommands = client.getMutationCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') flushReload();
  });
  return () => {
    unsubscribeFromWrites();
    unsubscribeFromCommands();
  };
}

/** Reloads each query after a write to its tables, whether a screen, the car or a sync made it. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const services = useAllServices();
  const [client] = useState(() => createQueryClient(services));
  useEffect(() => subscribeToTableChanges(services, client), [services, client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
