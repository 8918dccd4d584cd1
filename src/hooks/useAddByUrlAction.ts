import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import type { Action } from '../types';

/** The alternative that is offered when the catalog has no result. */
export function useAddByUrlAction(): Action {
  const { navigate } = useNavigation();
  return { label: 'Add by URL', icon: Link, onPress: () => navigate('AddSource', { tab: 'url' }) };
}
