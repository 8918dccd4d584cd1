import { createStyleHook, LAYOUT, SPACING } from '../theme';

export const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  barTab: { flex: 1 },
  rail: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderEndWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  railTab: { width: LAYOUT.railWidth },
  playerArea: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  listPanePlayerArea: { maxWidth: LAYOUT.listPaneWidth },
}));
