import { StyleSheet } from 'react-native';
import { LAYOUT, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  tabBar: {
    width: '100%',
    maxWidth: LAYOUT.columnWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  selectedTab: { flex: 1 },
  hiddenTab: { display: 'none' },
  // The margins extend the row to the screen's edges and over its chips' touch targets.
  chipScroller: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  alternatives: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
