import { StyleSheet } from 'react-native';
import { createStyleHook, OPACITY, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  sheet: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
  },
  title: { flex: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.sm,
  },
  minutes: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  plan: { paddingHorizontal: SPACING.lg },
  overview: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  timeline: { height: 10, flexDirection: 'row', gap: SPACING.xxs },
  segment: { borderRadius: RADII.pill, backgroundColor: colors.surfaceVariant },
  episodeSegment: { backgroundColor: colors.onSurfaceVariant, opacity: OPACITY.disabled },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
  rowTitle: { flex: 1, marginStart: SPACING.md, marginEnd: SPACING.sm },
  removeButton: { marginEnd: -SPACING.md },
  actions: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
  action: { flex: 1 },
}));
