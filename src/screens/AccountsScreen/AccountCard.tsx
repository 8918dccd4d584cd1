import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { OverflowMenu } from '../../components/OverflowMenu';
import { RowLayout } from '../../components/RowLayout';
import { ServiceArtwork } from '../../components/ServiceArtwork';
import { useServices } from '../../hooks/useServices';
import { useOutboxCountQuery } from '../../queries/accountQueries';
import { useCommand } from '../../queries/useCommand';
import { describeLogin } from '../../sync/describeAccount';
import { SERVICES } from '../../sync/serviceTypes';
import type { SyncAccount } from '../../types';
import { AccountStatusRow } from './AccountStatusRow';
import { RemoveAccountDialog } from './RemoveAccountDialog';

export function AccountCard({ account }: { account: SyncAccount }): ReactNode {
  const { navigate } = useNavigation();
  const { sync } = useServices();
  const [isRemoving, setIsRemoving] = useState(false);
  const manualSync = useCommand({ mutationFn: () => sync.syncAccount(account) });
  const { data: outboxCount = 0 } = useOutboxCountQuery(account.id);
  const { name } = SERVICES[account.type];
  const openSignIn = (): void => navigate('AccountForm', { accountId: account.id });
  const menuItems = [
    { label: 'Update password', icon: KeyRound, onPress: openSignIn },
    { label: 'Remove', icon: Trash, isDestructive: true, onPress: () => setIsRemoving(true) },
  ];

  return (
    <>
      <Card>
        <RowLayout
          leading={<ServiceArtwork type={account.type} />}
          title={name}
          subtitle={describeLogin(account)}
          accessory={<OverflowMenu label={`Options for ${name}`} items={menuItems} />}
        />
        <AccountStatusRow
          account={account}
          outboxCount={outboxCount}
          actionsByKind={{
            ok: { label: 'Sync now', onPress: manualSync.mutate },
            unreachable: { label: 'Retry', onPress: manualSync.mutate },
            authError: { label: 'Sign in', onPress: openSignIn },
            locked: { label: 'Unlock', onPress: () => navigate('Pro') },
          }}
        />
      </Card>
      {isRemoving && (
        <RemoveAccountDialog
          account={account}
          outboxCount={outboxCount}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
