import { type QueryFilters, useQueryClient } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { getUserMessage } from '../utils/userError';
import { useAllServices } from './servicesContext';

/** One fault fails a screen's queries in turn, so a toast waits for the others. */
const TOAST_DELAY_MS = 500;

const FAILED_DATABASE_QUERIES: QueryFilters = {
  type: 'active',
  predicate: ({ meta, state }) => meta?.tables !== undefined && state.status === 'error',
};

const renderedErrors = new WeakSet<Error>();
const toastedErrors = new WeakSet<Error>();

/** For a component that renders `error`, which then needs no toast. */
export function useMarkErrorShown(error: unknown): void {
  useLayoutEffect(() => {
    if (error instanceof Error) renderedErrors.add(error);
  }, [error]);
}

/** Returns a function that also retries the screen's failed database queries, which have no toast. */
export function useRetry({ refetch }: { refetch: () => Promise<unknown> }): () => Promise<unknown> {
  const client = useQueryClient();
  return () =>
    Promise.all([
      refetch(),
      client.refetchQueries(FAILED_DATABASE_QUERIES, { cancelRefetch: false }),
    ]);
}

/** Shows a database query's error in a toast unless the screen renders one, so it never passes for no data. */
export function useErrorToast({ error }: { error: Error | null }): void {
  const { notices } = useAllServices();
  const client = useQueryClient();
  useEffect(() => {
    if (!error) return undefined;
    const timeoutId = setTimeout(() => {
      const failedQueries = client.getQueryCache().findAll(FAILED_DATABASE_QUERIES);
      const isRendered = failedQueries.some(
        ({ state }) => state.error && renderedErrors.has(state.error),
      );
      if (isRendered || renderedErrors.has(error) || toastedErrors.has(error)) return;
      toastedErrors.add(error);
      notices.showNotice(getUserMessage(error), {
        label: 'Retry',
        onPress: () => client.refetchQueries(FAILED_DATABASE_QUERIES),
      });
    }, TOAST_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [client, error, notices]);
}
