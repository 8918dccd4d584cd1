import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Artwork } from '../../../components/Artwork';
import { IconLabel } from '../../../components/IconLabel';
import { Text } from '../../../components/Text';
import { useStyles } from './ProTour.styles';
import type { SceneRow } from './scenes';

interface TourRowProps {
  row: SceneRow;
  showsResult: boolean;
}

export function TourRow({ row: { source, title, result }, showsResult }: TourRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Artwork name={source} imageUrl={null} size={32} />
      {showsResult ? (
        <Animated.View entering={FadeIn} style={styles.rowText}>
          <Text variant="headline" style={result.isStruckOut && styles.struckOutTitle}>
            {result.title ?? title}
          </Text>
          <IconLabel icon={result.icon} label={result.label} color="primary" />
        </Animated.View>
      ) : (
        <View style={styles.rowText}>
          <Text variant="headline">{title}</Text>
          <Text variant="metadata" color="onSurfaceVariant">
            {source}
          </Text>
        </View>
      )}
    </View>
  );
}
