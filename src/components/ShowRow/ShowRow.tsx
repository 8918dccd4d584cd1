import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme';
import type { Feed } from '../../types';
import { Artwork } from '../Artwork';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './ShowRow.styles';

interface ShowRowProps {
  show: Pick<Feed, 'title' | 'url' | 'imageUrl'>;
  subtitle: string;
  subtitleColor?: ColorName;
  rank?: number;
  /** A second control, beside the row rather than in it, so that screen readers reach both. */
  accessory?: ReactNode;
}

/** A row that opens a show. */
export function ShowRow({
  show,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  rank,
  accessory,
}: ShowRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Touchable
        kind="row"
        onPress={() => navigation.navigate('ShowDetail', { feedUrl: show.url })}
        style={styles.summary}
      >
        {rank !== undefined && (
          <Text variant="numeric" color="onSurfaceVariant" style={styles.rank}>
            {rank}
          </Text>
        )}
        <Artwork name={show.title} imageUrl={show.imageUrl} size={52} />
        <View style={styles.text}>
          <Text variant="headline" numberOfLines={2}>
            {show.title}
          </Text>
          <Text variant="metadata" color={subtitleColor} numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      {accessory}
    </View>
  );
}
