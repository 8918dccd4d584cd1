import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner';
import { SERVICES } from '../../sync/serviceTypes';
import { formatCount } from '../../utils/formatting';
import { FailingFeedsSheet } from './FailingFeedsSheet';
import { useRefreshFailures } from './useRefreshFailures';

/** Says which sources and sync services could not be reached, and leads to them. */
export function RefreshFailureBanners(): ReactNode {
  const { navigate } = useNavigation();
  const { failingFeeds, failingAccounts } = useRefreshFailures();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const account = failingAccounts.find(({ status }) => status === 'unreachable');

  if (isSheetOpen && failingFeeds.length === 0) setIsSheetOpen(false);

  return (
    <>
      {account && (
        <Banner
          isError
          icon={TriangleAlert}
          title={`Can’t sync with ${SERVICES[account.type].name}`}
          action={{ label: 'Details', onPress: () => navigate('Accounts') }}
        />
      )}
      {failingFeeds.length > 0 && (
        <Banner
          isError
          icon={TriangleAlert}
          title={`${formatCount(failingFeeds.length, 'source')} failed to update`}
          action={{ label: 'Show', onPress: () => setIsSheetOpen(true) }}
        />
      )}
      {isSheetOpen && (
        <FailingFeedsSheet feeds={failingFeeds} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
