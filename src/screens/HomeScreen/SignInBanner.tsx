import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useUnlockedAccounts } from '../../hooks/useUnlockedAccounts';
import { SERVICES } from '../../sync/serviceTypes';

/** Shown while a sync service no longer accepts an account's password. */
export function SignInBanner(): ReactNode {
  const { navigate } = useNavigation();
  const account = useUnlockedAccounts().find(({ status }) => status === 'authError');
  if (!account) return null;

  return (
    <Banner
      isError
      icon={KeyRound}
      title={`Signed out of ${SERVICES[account.type].name}`}
      action={{
        label: 'Sign in',
        onPress: () => navigate('AccountForm', { accountId: account.id }),
      }}
    />
  );
}
