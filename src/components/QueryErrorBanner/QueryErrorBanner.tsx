import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useMarkErrorShown, useRetry } from '../../queries/queryErrors';
import { getUserMessage } from '../../utils/userError';
import { Banner } from '../Banner';

interface QueryErrorBannerProps {
  query: UseQueryResult;
  /** By default, the message of the query's error. */
  title?: string;
}

/** The error of a query that only a part of the screen depends on, with Retry. */
export function QueryErrorBanner({
  query,
  title = getUserMessage(query.error),
}: QueryErrorBannerProps): ReactNode {
  useMarkErrorShown(query.error);
  const action = { label: 'Retry', onPress: useRetry(query) };
  return <Banner icon={TriangleAlert} title={title} action={action} isError />;
}
