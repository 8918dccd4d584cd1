import type { ReactNode } from 'react';
import { describeExtractionFailure } from '../../../articles/describeExtractionFailure';
import { useServices } from '../../../hooks/useServices';
import { useOfflineSaveFailureQuery } from '../../../queries/feedQueries';
import { formatArticleCount } from '../../../utils/formatting';
import { RetryBanner } from '../RetryBanner';

export function OfflineFailureBanner({ feedId }: { feedId: number }): ReactNode {
  const { offline } = useServices();
  const { data: failure } = useOfflineSaveFailureQuery(feedId);
  const cause = failure?.extractErrorCode
    ? describeExtractionFailure(failure.extractErrorCode)
    : 'Some pictures didn’t download.';
  return (
    <RetryBanner
      title={`${formatArticleCount(failure?.articleCount ?? 0)} not ready offline`}
      cause={failure && cause}
      onRetry={() => offline.retrySaves(feedId)}
    />
  );
}
