import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { LockedRow } from '../../components/LockedRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { useIsProUnlocked } from '../../hooks/useIsProUnlocked';
import { useAccountsQuery } from '../../queries/accountQueries';
import type { ScreenProps } from '../../types';
import { AccountCard } from './AccountCard';

export function AccountsScreen({ navigation }: ScreenProps<'Accounts'>): ReactNode {
  const accountsQuery = useAccountsQuery();
  const isProUnlocked = useIsProUnlocked();
  const openForm = (): void => navigation.navigate('AccountForm');

  const emptyState = (
    <EmptyState
      icon={RefreshCw}
      title="Keep every device in step"
      message="Connect your feed service to bring in its sources. What you read and save here shows up there too."
      action={{ label: 'Add account', icon: Plus, onPress: openForm }}
    />
  );
  const addAccountRow = isProUnlocked ? (
    <ListRow icon={Plus} title="Add account" onPress={openForm} />
  ) : (
    <LockedRow icon={Plus} title="Add account" subtitle="Use several accounts at once" />
  );

  return (
    <Screen>
      <AppBar title="Accounts" />
      <QueryContent query={accountsQuery}>
        {(accounts) => (
          <ScrollColumn>
            {accounts.map((account) => (
              <AccountCard key={account.id} account={account} />
            ))}
            {accounts.length === 0 ? emptyState : <Card>{addAccountRow}</Card>}
          </ScrollColumn>
        )}
      </QueryContent>
    </Screen>
  );
}
