import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { MiniPlayer } from '../../components/MiniPlayer';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useShowIdQuery, useShowQuery } from '../../queries/showQueries';
import type { ScreenProps } from '../../types';
import { EpisodeList } from './EpisodeList';
import { ShowActions } from './ShowActions';
import { styles } from './ShowDetailScreen.styles';

export function ShowDetailScreen({ route }: ScreenProps<'ShowDetail'>): ReactNode {
  const feedId = useShowIdQuery(route.params.feedUrl);
  const show = useShowQuery(feedId.data);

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
