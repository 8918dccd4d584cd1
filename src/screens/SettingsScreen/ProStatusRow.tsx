import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { describeEntitlement } from '../../entitlements/describeEntitlement';
import { useEntitlement } from '../../hooks/useEntitlement';

export function ProStatusRow(): ReactNode {
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  return (
    <ListRow
      {...describeEntitlement(entitlement)}
      icon={entitlement.isProUnlocked ? BadgeCheck : Sparkles}
      onPress={() => navigation.navigate('Pro')}
    />
  );
}
