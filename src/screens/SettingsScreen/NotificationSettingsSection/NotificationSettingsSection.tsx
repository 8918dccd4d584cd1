import Bell from 'lucide-react-native/icons/bell';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { NotificationPermissionBanner } from '../../../components/NotificationPermissionBanner';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useIsProUnlocked } from '../../../hooks/useIsProUnlocked';
import { useNotificationSetting } from '../../../hooks/useNotificationSetting';
import { useServices } from '../../../hooks/useServices';
import { describeQuietHours } from '../../../notifications/quietHours';
import { QuietHoursSheet } from './QuietHoursSheet';

export function NotificationSettingsSection(): ReactNode {
  const { isEnabled, isBlocked, setIsEnabled } = useNotificationSetting();
  const isProUnlocked = useIsProUnlocked();
  const quietHoursLabel = useStore(useServices().settingsStore, describeQuietHours);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title="Notifications">
      <NotificationPermissionBanner />
      <Card>
        <SwitchRow
          icon={Bell}
          title="New stories"
          subtitle={isProUnlocked ? 'From the sources you choose' : 'A count across all sources'}
          value={isEnabled && !isBlocked}
          isDisabled={isBlocked}
          onChange={setIsEnabled}
        />
        <ListRow
          icon={Moon}
          title="Quiet hours"
          subtitle={quietHoursLabel}
          isDisabled={isBlocked}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && <QuietHoursSheet onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
