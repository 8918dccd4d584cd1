import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { RowLayout } from '../../components/RowLayout';
import { describeEntitlement } from '../../entitlements/describeEntitlement';
import { useEntitlement } from '../../hooks/useEntitlement';

export function StatusCard(): ReactNode {
  const { isProUnlocked, ...entitlement } = useEntitlement();
  const { title, subtitle } = describeEntitlement(entitlement);
  return (
    <Card>
      <RowLayout
        icon={isProUnlocked ? BadgeCheck : Hourglass}
        title={title}
        subtitle={
          isProUnlocked ? subtitle : `${subtitle}. Your rules, accounts and summaries are kept.`
        }
      />
    </Card>
  );
}
