import { createStyleHook, FLOATING_SHADOW, LAYOUT, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  overlay: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    bottom: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    ...FLOATING_SHADOW,
    width: '100%',
    maxWidth: LAYOUT.columnWidth - 2 * SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  text: { flex: 1 },
  progress: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.surface,
  },
}));
