import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import type { RowLayoutProps } from '../../components/RowLayout';
import { useAccountStatus } from '../../hooks/useAccountStatus';
import { useUnlockedAccounts } from '../../hooks/useUnlockedAccounts';
import { SERVICES } from '../../sync/serviceTypes';
import type { SyncAccount } from '../../types';
import { joinMetadata } from '../../utils/formatting';

/** The Settings row. Of several accounts it describes the first that needs attention. */
export function AccountsRow(): ReactNode {
  const accounts = useUnlockedAccounts();
  const account = accounts.find(({ status }) => status !== 'ok') ?? accounts[0];
  if (!account) return <AccountsLink subtitle="Sync with Feedbin, FreshRSS and more" />;
  return <ConnectedAccountsLink account={account} otherCount={accounts.length - 1} />;
}

function ConnectedAccountsLink({
  account,
  otherCount,
}: {
  account: SyncAccount;
  otherCount: number;
}): ReactNode {
  const { label } = useAccountStatus(account);
  const { name } = SERVICES[account.type];
  return (
    <AccountsLink
      subtitle={joinMetadata(name, label.toLowerCase(), otherCount > 0 && `${otherCount} more`)}
      subtitleColor={account.status === 'ok' ? undefined : 'error'}
    />
  );
}

function AccountsLink(props: Pick<RowLayoutProps, 'subtitle' | 'subtitleColor'>): ReactNode {
  const { navigate } = useNavigation();
  return (
    <ListRow {...props} icon={RefreshCw} title="Accounts" onPress={() => navigate('Accounts')} />
  );
}
