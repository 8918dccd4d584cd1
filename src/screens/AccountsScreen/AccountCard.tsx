import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { OverflowMenu } from '../../components/OverflowMenu';
import { RowLayout } from '../../components/RowLayout';
import { ServiceArtwork } from '../../components/ServiceArtwork';
import { countOutboxChanges } from '../../database/repositories/outboxRepository';
import { outboxChanges } from '../../database/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { describeLogin } from '../../sync/describeAccount';
import { SERVICES } from '../../sync/serviceTypes';
import type { SyncAccount } from '../../types';
import { AccountStatusRow } from './AccountStatusRow';
import { RemoveAccountDialog } from './RemoveAccountDialog';

export function AccountCard({ account }: { account: SyncAccount }): ReactNode {
  const { navigate } = useNavigation();
  const { sync } = useServices();
  const [isRemoving, setIsRemoving] = useState(false);
  const manualSync = useMutation({ mutationFn: () => sync.syncAccount(account) });
  const { data: outboxCount = 0 } = useDatabaseQuery({
    key: ['outboxCount', account.id],
    tables: [outboxChanges],
    query: (database) => countOutboxChanges(database, account.id),
  });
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
