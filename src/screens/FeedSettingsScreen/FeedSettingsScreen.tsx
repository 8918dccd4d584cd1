import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { getFeed } from '../../database/repositories/feedRepository';
import { feeds, folders } from '../../database/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { ScreenProps } from '../../types';
import { DeleteFeedCard } from './DeleteFeedCard';
import { FeedAccountSection } from './FeedAccountSection';
import { FeedDetailsCard } from './FeedDetailsCard';
import { FeedErrorBanner } from './FeedErrorBanner';
import { FeedProSettings } from './FeedProSettings';

export function FeedSettingsScreen({ route, navigation }: ScreenProps<'FeedSettings'>): ReactNode {
  const { feedId } = route.params;
  const feedQuery = useDatabaseQuery({
    key: ['feed', feedId],
    tables: [feeds, folders],
    query: (database) => getFeed(database, feedId),
  });

  return (
    <Screen>
      <AppBar title="Feed settings" />
      <QueryContent query={feedQuery}>
        {(feed) =>
          feed && (
            <ScrollColumn>
              <FeedErrorBanner feed={feed} />
              <FeedDetailsCard feed={feed} />
              <FeedAccountSection feed={feed} />
              <FeedProSettings feed={feed} />
              <DeleteFeedCard feed={feed} onDeleted={navigation.goBack} />
            </ScrollColumn>
          )
        }
      </QueryContent>
    </Screen>
  );
}
