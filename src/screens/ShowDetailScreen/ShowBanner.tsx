import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import type { Show } from '../../database/repositories/showRepository';
import { describeFeedError } from '../../feeds/feedError';
import { useIsOnline } from '../../queries/useIsOnline';

export function ShowBanner({ show }: { show: Show }): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Banner icon={CloudOff} title="Offline" detail="downloaded episodes still play" />;
  }

  const feedError = describeFeedError(show);
  return feedError !== null && <Banner icon={TriangleAlert} title={feedError} isError />;
}
