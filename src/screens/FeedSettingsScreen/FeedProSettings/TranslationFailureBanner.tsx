import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../hooks/useServices';
import { formatArticleCount } from '../../../utils/formatting';
import { RetryBanner } from '../RetryBanner';

export function TranslationFailureBanner({ feedId }: { feedId: number }): ReactNode {
  const { translation } = useServices();
  const failure = useStore(translation.failureStore, (failures) => failures[feedId]);
  return (
    <RetryBanner
      title={`${formatArticleCount(failure?.articleCount ?? 0)} not translated`}
      cause={failure?.message}
      onRetry={translation.retryTranslations}
    />
  );
}
