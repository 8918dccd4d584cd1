import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useRetry } from '../../queries/queryErrors';
import { ErrorState } from '../ErrorState';
import { ListSkeleton } from '../ListSkeleton';

interface QueryContentProps<Result> {
  query: UseQueryResult<Result>;
  children: (result: Result) => ReactNode;
  skeleton?: ReactNode;
}

/** Renders a query's loading state, its error with Retry, or its result. */
export function QueryContent<Result>({
  query,
  children,
  skeleton = <ListSkeleton />,
}: QueryContentProps<Result>): ReactNode {
  const retry = useRetry(query);
  if (query.isPending) return skeleton;
  if (query.isError) return <ErrorState error={query.error} onRetry={retry} />;
  return children(query.data);
}
