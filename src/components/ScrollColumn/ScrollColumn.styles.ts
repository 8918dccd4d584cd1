import { StyleSheet } from 'react-native';
import { CENTERED_COLUMN, LAYOUT, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    ...CENTERED_COLUMN,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: LAYOUT.miniPlayerClearance,
  },
});
