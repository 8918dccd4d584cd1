import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileUp from 'lucide-react-native/icons/file-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAddByUrlAction } from '../../hooks/useAddByUrlAction';
import { useIsOnline } from '../../queries/useIsOnline';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { styles } from './CatalogError.styles';

interface CatalogErrorProps {
  title: string;
  noun?: 'sources' | 'shows';
  onRetry: () => void;
}

export function CatalogError({ title, noun = 'sources', onRetry }: CatalogErrorProps): ReactNode {
  const navigation = useNavigation();
  const addByUrlAction = useAddByUrlAction();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Offline"
        message={`Connect to find new ${noun}.`}
        action={{ label: 'Retry', icon: RotateCw, onPress: onRetry }}
      />
    );
  }

  return (
    <EmptyState
      icon={CloudOff}
      title={title}
      message={`Earshot’s server can’t be reached. You can still add ${noun} yourself.`}
    >
      <View style={styles.alternatives}>
        <Button {...addByUrlAction} />
        <Button
          variant="tonal"
          icon={FileUp}
          label="Import OPML"
          onPress={() => navigation.navigate('AddSource', { tab: 'opml' })}
        />
      </View>
      <Button variant="text" label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
