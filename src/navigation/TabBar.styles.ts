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
  dock: {
    position: 'absolute',
    top: 0,
    start: 0,
    width: '100%',
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  listPaneDock: { start: LAYOUT.railWidth, width: LAYOUT.listPaneWidth },
}));
