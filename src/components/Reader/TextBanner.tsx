import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { describeExtractionFailure } from '../../articles/describeExtractionFailure';
import { useIsOnline } from '../../queries/useIsOnline';
import { Banner } from '../Banner';
import type { ArticleContentProps } from './articleContentProps';

/** Explains why the text is incomplete, if it is. */
export function TextBanner({ article, fullText }: ArticleContentProps): ReactNode {
  const isOnline = useIsOnline();
  if (article.isPreview) {
    return (
      <Banner icon={Lock} title="Preview" detail="The rest of this story is for subscribers." />
    );
  }
  if (!fullText.hasFailed) return null;
  return (
    <Banner
      icon={isOnline ? TriangleAlert : CloudOff}
      title="Full text unavailable"
      detail={isOnline ? describeExtractionFailure(article.extractErrorCode) : 'You’re offline.'}
      action={{ label: 'Retry', onPress: fullText.retryFetch }}
    />
  );
}
