import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { ErrorState } from '../../components/ErrorState';
import { MiniPlayer } from '../../components/MiniPlayer';
import { Screen } from '../../components/Screen';
import { useShowIdQuery, useShowQuery } from '../../queries/showQueries';
import type { ScreenProps } from '../../types';
import { LoadedShow } from './LoadedShow';
import { useStyles } from './ShowDetailScreen.styles';
import { ShowSkeleton } from './ShowSkeleton';

export function ShowDetailScreen({ route }: ScreenProps<'ShowDetail'>): ReactNode {
  const feedId = useShowIdQuery(route.params.feedUrl);
  const show = useShowQuery(feedId.data);
  const styles = useStyles();
  const failedQuery = [feedId, show].find(({ isError }) => isError);
  const placeholder = failedQuery ? (
    <ErrorState error={failedQuery.error} onRetry={() => failedQuery.refetch()} />
  ) : (
    <ShowSkeleton />
  );

  return (
    <Screen>
      <View style={styles.content}>
        {show.data ? (
          <LoadedShow key={show.data.id} show={show.data} />
        ) : (
          <>
            <AppBar />
            {placeholder}
          </>
        )}
        <MiniPlayer />
      </View>
    </Screen>
  );
}
