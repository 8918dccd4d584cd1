import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useRetry } from '../../queries/queryErrors';
import { DelayedContent } from '../DelayedContent';
import { ErrorState } from '../ErrorState';
import { ListSkeleton } from '../ListSkeleton';

interface QueryContentProps<Result> {
  query: UseQueryResult<Result>;
  children: (result: Result) => ReactNode;
  skeleton?: ReactNode;
}

const DEFAULT_SKELETON = (
  <DelayedContent>
    <ListSkeleton />
  </DelayedContent>
);

/** Renders a query's loading state, its error with Retry, or its result. */
export function QueryContent<Result>({
  query,
  children,
  skeleton = DEFAULT_SKELETON,
}: QueryContentProps<Result>): ReactNode {
  const retry = useRetry(query);
  if (query.isPending) return skeleton;
  if (query.isError) return <ErrorState error={query.error} onRetry={retry} />;
  return children(query.data);
}
