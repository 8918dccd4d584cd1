import { StyleSheet } from 'react-native';
import { CENTERED_COLUMN, LAYOUT, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  header: {
    ...CENTERED_COLUMN,
    paddingStart: SPACING.gutter,
    paddingEnd: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  titleRow: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  title: { flexGrow: 1, paddingTop: SPACING.xs },
  compactTitle: { flex: 1, minWidth: 80, paddingEnd: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
