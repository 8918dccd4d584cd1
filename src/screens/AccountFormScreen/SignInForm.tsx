import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { QueryContent } from '../../components/QueryContent';
import { RowLayout } from '../../components/RowLayout';
import { ScrollColumn } from '../../components/ScrollColumn';
import { ServiceArtwork } from '../../components/ServiceArtwork';
import { useServices } from '../../hooks/useServices';
import { useAccountsQuery } from '../../queries/accountQueries';
import { describeLogin } from '../../sync/describeAccount';
import { SERVICES } from '../../sync/serviceTypes';
import type { SyncAccount } from '../../types';
import { CredentialsForm } from './CredentialsForm';

/** Only the password can change: another server or user has different feed and item ids. */
export function SignInForm({ accountId }: { accountId: number }): ReactNode {
  const navigation = useNavigation();
  const { sync } = useServices();
  const accountsQuery = useAccountsQuery();
  const [password, setPassword] = useState('');

  function renderForm(accounts: SyncAccount[]): ReactNode {
    const account = accounts.find(({ id }) => id === accountId);
    if (!account) return null;
    const { type, serverUrl, username } = account;
    return (
      <ScrollColumn>
        <Card>
          <RowLayout
            leading={<ServiceArtwork type={type} />}
            title={SERVICES[type].name}
            subtitle={describeLogin(account)}
          />
        </Card>
        <CredentialsForm
          type={type}
          fieldNames={['password']}
          fields={{ serverUrl: serverUrl ?? '', username, password }}
          onChangeFields={(fields) => setPassword(fields.password)}
          submitLabel="Sign in"
          onSubmit={() => sync.updatePassword(account, password)}
          onSubmitted={navigation.goBack}
        />
      </ScrollColumn>
    );
  }

  return <QueryContent query={accountsQuery}>{renderForm}</QueryContent>;
}
