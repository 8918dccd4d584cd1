import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  // The margins extend the row to the screen's edges and over its chips' touch targets.
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
