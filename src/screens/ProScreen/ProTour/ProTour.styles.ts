import { createStyleHook, RADII, SPACING } from '../../../theme';

export const useStyles = createStyleHook((colors) => ({
  progressBars: { flexDirection: 'row', gap: SPACING.xs, marginStart: SPACING.sm },
  progressBar: { flex: 1 },
  countdown: { textAlign: 'center', fontVariant: ['tabular-nums'], padding: SPACING.gutter },
  scene: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
  },
  illustration: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
    borderRadius: RADII.sheet,
    backgroundColor: colors.primaryContainer,
  },
  sceneIcon: {
    alignSelf: 'center',
    marginBottom: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  rowText: { flex: 1, gap: SPACING.xxs },
  struckOutTitle: { color: colors.onSurfaceVariant, textDecorationLine: 'line-through' },
  caption: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  centeredText: { textAlign: 'center' },
}));
