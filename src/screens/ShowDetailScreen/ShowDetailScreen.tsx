import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { MiniPlayer } from '../../components/MiniPlayer';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { getShow } from '../../database/repositories/showRepository';
import { feeds, showPrefs } from '../../database/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types';
import { EpisodeList } from './EpisodeList';
import { ShowActions } from './ShowActions';
import { styles } from './ShowDetailScreen.styles';

export function ShowDetailScreen({ route }: ScreenProps<'ShowDetail'>): ReactNode {
  const { podcasts } = useServices();
  const { feedUrl } = route.params;
  // The id is not cached, because unsubscribing deletes its row.
  const feedId = useQuery({
    queryKey: ['showId', feedUrl],
    queryFn: () => podcasts.loadShow(feedUrl),
    gcTime: 0,
  });
  const show = useDatabaseQuery({
    key: ['show', feedId.data],
    tables: [feeds, showPrefs],
    query: async (database) =>
      feedId.data === undefined ? undefined : getShow(database, feedId.data),
  });

  return (
    <Screen>
      <AppBar>{show.data && <ShowActions show={show.data} />}</AppBar>
      <View style={styles.column}>
        <QueryContent query={feedId}>
          {() => (
            <QueryContent query={show}>
              {(loadedShow) => loadedShow && <EpisodeList show={loadedShow} />}
            </QueryContent>
          )}
        </QueryContent>
        <MiniPlayer />
      </View>
    </Screen>
  );
}
