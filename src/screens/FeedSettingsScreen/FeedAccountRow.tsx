import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { ServiceArtwork } from '../../components/ServiceArtwork';
import { useAccountStatus } from '../../hooks/useAccountStatus';
import { SERVICES } from '../../sync/serviceTypes';
import type { SyncAccount } from '../../types';
import { joinMetadata } from '../../utils/formatting';

interface FeedAccountRowProps {
  account: SyncAccount;
  /** Whether the service has yet to subscribe to the feed. */
  isPending: boolean;
}

export function FeedAccountRow({ account, isPending }: FeedAccountRowProps): ReactNode {
  const { navigate } = useNavigation();
  const { label } = useAccountStatus(account);
  return (
    <ListRow
      leading={<ServiceArtwork type={account.type} />}
      title={SERVICES[account.type].name}
      subtitle={joinMetadata(account.username, isPending ? 'Added at the next sync' : label)}
      onPress={() => navigate('Accounts')}
    />
  );
}
