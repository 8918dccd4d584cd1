import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { IconAction, StackParams } from '../types';
import { useIsProUnlocked } from './useIsProUnlocked';

/** Opens Summaries for `selection` or, on the free tier, the PRO screen. */
export function useSummarizeAction(selection: NonNullable<StackParams['Summaries']>): IconAction {
  const navigation = useNavigation();
  const isLocked = !useIsProUnlocked();
  return {
    label: 'Summarize',
    icon: Sparkles,
    isLocked,
    onPress: () =>
      isLocked ? navigation.navigate('Pro') : navigation.navigate('Summaries', selection),
  };
}
