import { StyleSheet } from 'react-native';
import { LAYOUT, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: LAYOUT.columnWidth,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: LAYOUT.miniPlayerClearance,
  },
});
