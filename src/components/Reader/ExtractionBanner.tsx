import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { describeExtractionFailure } from '../../articles/describeExtractionFailure';
import { useIsOnline } from '../../queries/useIsOnline';
import { Banner } from '../Banner';

interface ExtractionBannerProps {
  errorCode: string | null;
  onRetry: () => void;
}

export function ExtractionBanner({ errorCode, onRetry }: ExtractionBannerProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Banner
      icon={isOnline ? TriangleAlert : CloudOff}
      title="Full text unavailable"
      detail={isOnline ? describeExtractionFailure(errorCode) : 'You’re offline.'}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
