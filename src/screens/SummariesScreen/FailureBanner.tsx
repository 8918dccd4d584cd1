import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { ProviderError } from '../../summaries/providerError';
import { getUserMessage } from '../../utils/userError';

export function FailureBanner({ error }: { error: Error }): ReactNode {
  const navigation = useNavigation();
  const providerError = error instanceof ProviderError ? error : undefined;
  const isOffline = providerError?.code === 'offline';
  const keysAction = { label: 'AI keys', onPress: () => navigation.navigate('AiKeys') };
  return (
    <Banner
      icon={isOffline ? CloudOff : TriangleAlert}
      isError={!isOffline}
      title={getUserMessage(error)}
      detail={providerError?.advice}
      action={providerError?.code === 'keyRejected' ? keysAction : undefined}
    />
  );
}
