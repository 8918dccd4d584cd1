import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MiniPlayer } from '../../components/MiniPlayer';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../types';
import { ShowContent } from './ShowContent';
import { useStyles } from './ShowDetailScreen.styles';

export function ShowDetailScreen({ route }: ScreenProps<'ShowDetail'>): ReactNode {
  const styles = useStyles();
  const { feedUrl } = route.params;
  return (
    <Screen>
      <View style={styles.content}>
        <ShowContent key={feedUrl} feedUrl={feedUrl} />
        <MiniPlayer />
      </View>
    </Screen>
  );
}
