import { StyleSheet } from 'react-native';
import { CENTERED_COLUMN, LAYOUT, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  column: { flex: 1, ...CENTERED_COLUMN },
  list: { paddingBottom: LAYOUT.miniPlayerClearance },
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  details: { flex: 1, gap: SPACING.xs },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  sectionHeader: { paddingHorizontal: SPACING.lg },
});
