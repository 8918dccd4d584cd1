import ListMusic from 'lucide-react-native/icons/list-music';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { CommuteSheet } from '../../components/CommuteSheet';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { useQueueEntriesQuery } from '../../queries/queueQueries';
import { PlaylistHeader } from './PlaylistHeader';
import { QueueList } from './QueueList';

export function PlaylistScreen(): ReactNode {
  const queueQuery = useQueueEntriesQuery();
  const [isPlanningCommute, setIsPlanningCommute] = useState(false);
  const commuteAction = {
    label: 'Fill my commute',
    icon: Timer,
    onPress: () => setIsPlanningCommute(true),
  };

  return (
    <Screen>
      <PlaylistHeader entries={queueQuery.data ?? []} />
      <QueryContent query={queueQuery}>
        {(entries) =>
          entries.length > 0 ? (
            <QueueList entries={entries} commuteAction={commuteAction} />
          ) : (
            <ScrollColumn>
              <EmptyState
                icon={ListMusic}
                title="Your Playlist is empty"
                message="Press and hold a story to add it, or let Earshot choose for your journey."
                action={commuteAction}
              />
            </ScrollColumn>
          )
        }
      </QueryContent>
      {isPlanningCommute && <CommuteSheet onClose={() => setIsPlanningCommute(false)} />}
    </Screen>
  );
}
