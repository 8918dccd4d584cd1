import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { NotificationPermissionBanner } from '../../../components/NotificationPermissionBanner';
import { Section } from '../../../components/Section';
import { useIsProUnlocked } from '../../../hooks/useIsProUnlocked';
import { useNotificationSetting } from '../../../hooks/useNotificationSetting';
import { useFeedSettingsMutation } from '../../../queries/feedQueries';
import type { Feed } from '../../../types';
import { ProSwitchRow } from './ProSwitchRow';

export function AlertsSection({ feed }: { feed: Feed }): ReactNode {
  const { isEnabled, isBlocked, setIsEnabled } = useNotificationSetting();
  const isProUnlocked = useIsProUnlocked();
  const { mutate: updateFeed } = useFeedSettingsMutation(feed.id);
  return (
    <Section title="Alerts">
      {isProUnlocked && <NotificationPermissionBanner />}
      {isProUnlocked && !isEnabled && !isBlocked && (
        <Banner
          icon={BellOff}
          title="Notifications are off for all sources"
          action={{ label: 'Turn on', onPress: () => setIsEnabled(true) }}
        />
      )}
      {!isProUnlocked && isEnabled && !feed.notify && (
        <Banner
          icon={Bell}
          title="No longer muted"
          detail="Without PRO, notifications count this source’s stories too."
        />
      )}
      <Card>
        <ProSwitchRow
          icon={Bell}
          title="Notify me"
          subtitle="When this source has new stories"
          value={feed.notify}
          isDisabled={isBlocked}
          onChange={(notify) => updateFeed({ notify })}
        />
        <ProSwitchRow
          icon={Newspaper}
          title="Show headlines"
          subtitle="Instead of only a count"
          value={feed.showHeadlines}
          isDisabled={isBlocked || !feed.notify}
          onChange={(showHeadlines) => updateFeed({ showHeadlines })}
        />
      </Card>
    </Section>
  );
}
