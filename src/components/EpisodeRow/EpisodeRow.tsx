import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EpisodeListItem } from '../../database/repositories/episodeRepository';
import { type EpisodeButtonName, EpisodeControls } from '../EpisodeControls';
import { EpisodeStatus } from '../EpisodeStatus';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './EpisodeRow.styles';

interface EpisodeRowProps {
  episode: EpisodeListItem;
  /** The line above the title. */
  overline: string;
  leading?: ReactNode;
  buttonNames?: EpisodeButtonName[];
  onPress: () => void;
}

export function EpisodeRow({
  episode,
  overline,
  leading,
  buttonNames,
  onPress,
}: EpisodeRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable accessibilityHint="Opens the show notes" onPress={onPress} style={styles.summary}>
        {leading}
        <View style={styles.text}>
          <Text variant="metadata" color="onSurfaceVariant" numberOfLines={1}>
            {overline}
          </Text>
          <Text
            variant="headline"
            color={episode.played ? 'onSurfaceVariant' : 'onSurface'}
            numberOfLines={3}
          >
            {episode.title}
          </Text>
          <EpisodeStatus episode={episode} />
        </View>
      </Touchable>
      <EpisodeControls episode={episode} buttonNames={buttonNames} />
    </View>
  );
}
