import { useEffect, useLayoutEffect } from 'react';
import { getUserMessage } from '../utils/userError';
import { useAllServices } from './servicesContext';

/** The errors that the user has been shown, on a screen or in a toast. */
const shownErrors = new WeakSet<Error>();

/** For a component that renders `error`, which then needs no toast. */
export function useMarkErrorShown(error: unknown): void {
  // Layout effects run before the effect of `useErrorToast`.
  useLayoutEffect(() => {
    if (error instanceof Error) shownErrors.add(error);
  }, [error]);
}

/** Shows a query's error in a toast unless a component renders it, so it never passes for no data. */
export function useErrorToast({
  error,
  refetch,
}: {
  error: Error | null;
  refetch: () => Promise<unknown>;
}): void {
  const { notices } = useAllServices();
  useEffect(() => {
    if (!error || shownErrors.has(error)) return;
    shownErrors.add(error);
    notices.showNotice(getUserMessage(error), { label: 'Retry', onPress: refetch });
  }, [error, notices, refetch]);
}
