import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { EmptyState } from '../EmptyState';

export function NoShowsFound(): ReactNode {
  const navigation = useNavigation();
  const openUrlTab = (): void => navigation.navigate('AddSource', { tab: 'url' });
  return (
    <EmptyState
      icon={Search}
      title="No podcasts found"
      message="You can add any show by the address of its feed."
      action={{ label: 'Add by URL', icon: Link, onPress: openUrlTab }}
    />
  );
}
