import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
import { joinMetadata } from '../../../utils/formatting';
import { useStyles } from './ProTour.styles';
import type { Scene } from './scenes';
import { TourRow } from './TourRow';

interface TourSceneProps {
  scene: Scene;
  /** The elapsed part of the scene, from 0 to 1. */
  fraction: number;
}

const ROW_ENTRY_INTERVAL_MS = 120;
const FIRST_RESULT_FRACTION = 0.25;
const RESULT_INTERVAL_FRACTION = 0.15;

export function TourScene({ scene, fraction }: TourSceneProps): ReactNode {
  const styles = useStyles();
  useVoiceOverAnnouncement(joinMetadata(scene.title, scene.message), { isAlert: true });
  return (
    <ScrollView contentContainerStyle={styles.scene}>
      <Animated.View entering={FadeIn} aria-live="polite" style={styles.caption}>
        <Text variant="articleTitle" role="heading" style={styles.centeredText}>
          {scene.title}
        </Text>
        <Text color="onSurfaceVariant" style={styles.centeredText}>
          {scene.message}
        </Text>
      </Animated.View>
      <View aria-hidden style={styles.illustration}>
        <View style={styles.sceneIcon}>
          <Icon icon={scene.icon} size={26} color="onPrimary" />
        </View>
        {scene.rows.map((row, index) => (
          <Animated.View key={row.title} entering={FadeInDown.delay(index * ROW_ENTRY_INTERVAL_MS)}>
            <TourRow
              row={row}
              showsResult={fraction >= FIRST_RESULT_FRACTION + index * RESULT_INTERVAL_FRACTION}
            />
          </Animated.View>
        ))}
      </View>
    </ScrollView>
  );
}
