import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useCommand } from '../../queries/useCommand';

interface RetryBannerProps {
  title: string;
  /** Nothing is shown while there is no cause and no retry is running. */
  cause: string | null | undefined;
  onRetry: () => Promise<unknown>;
}

export function RetryBanner({ title, cause, onRetry }: RetryBannerProps): ReactNode {
  const retry = useCommand({ mutationFn: () => onRetry() });

  if (retry.isPending) return <Banner icon={RefreshCw} title="Trying again…" />;
  if (!cause) return null;
  return (
    <Banner
      isError
      icon={TriangleAlert}
      title={title}
      detail={cause}
      action={{ label: 'Retry', onPress: retry.mutate }}
    />
  );
}
