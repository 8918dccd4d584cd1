import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useStyles } from './OnboardingScreen.styles';

/** The phrases are siblings because a nested `Text` can have no padding or rounded corners. */
export function Tagline(): ReactNode {
  const styles = useStyles();
  return (
    <View role="heading" aria-label="The news you follow, read aloud." accessible>
      <Text variant="display">The news you</Text>
      <View style={styles.taglineEnd}>
        <Text variant="display">follow,</Text>
        <View style={styles.highlight}>
          <Text variant="display" color="onHighlight">
            read aloud.
          </Text>
        </View>
      </View>
    </View>
  );
}
