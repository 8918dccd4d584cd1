import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../types';
import { NewAccountForm } from './NewAccountForm';
import { SignInForm } from './SignInForm';

export function AccountFormScreen({ route: { params } }: ScreenProps<'AccountForm'>): ReactNode {
  return (
    <Screen>
      <AppBar title={params ? 'Sign in again' : 'Add account'} />
      {params ? <SignInForm accountId={params.accountId} /> : <NewAccountForm />}
    </Screen>
  );
}
