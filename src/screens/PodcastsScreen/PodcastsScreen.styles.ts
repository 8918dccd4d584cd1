import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  // The negative margins cancel the column's padding, so that these reach the screen's edges.
  carousel: { marginHorizontal: -SPACING.lg },
  episodes: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.sm },
  badge: { position: 'absolute', top: SPACING.xs, end: SPACING.xs },
  covers: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
});
