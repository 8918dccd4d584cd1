import Download from 'lucide-react-native/icons/download';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { useIsProUnlocked } from '../../../hooks/useIsProUnlocked';
import { useFeedSettingsMutation, useOfflineArticleCountQuery } from '../../../queries/feedQueries';
import type { Feed } from '../../../types';
import { formatArticleCount } from '../../../utils/formatting';
import { MissingModelBanner } from './MissingModelBanner';
import { OfflineFailureBanner } from './OfflineFailureBanner';
import { ProSwitchRow } from './ProSwitchRow';
import { TranslationFailureBanner } from './TranslationFailureBanner';

export function NewArticlesSection({ feed }: { feed: Feed }): ReactNode {
  const isProUnlocked = useIsProUnlocked();
  const { mutate: updateFeed } = useFeedSettingsMutation(feed.id);
  const { data: offlineCount } = useOfflineArticleCountQuery(feed.id);
  return (
    <Section title="Unread and new stories">
      <Card>
        <ProSwitchRow
          icon={Languages}
          title="Translate whole feed"
          subtitle="Stories arrive in your language"
          value={feed.translateAll}
          onChange={(translateAll) => updateFeed({ translateAll })}
        />
        <ProSwitchRow
          icon={Download}
          title="Save for offline"
          subtitle={
            offlineCount
              ? `${formatArticleCount(offlineCount)} ready offline`
              : 'Full text and pictures'
          }
          value={feed.offlineSave}
          onChange={(offlineSave) => updateFeed({ offlineSave })}
        />
      </Card>
      {feed.translateAll && <MissingModelBanner feedId={feed.id} />}
      {isProUnlocked && feed.translateAll && <TranslationFailureBanner feedId={feed.id} />}
      {isProUnlocked && feed.offlineSave && <OfflineFailureBanner feedId={feed.id} />}
    </Section>
  );
}
