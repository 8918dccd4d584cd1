import { createStyleHook, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  section: { gap: SPACING.sm, paddingTop: SPACING.lg },
  image: { width: '100%', aspectRatio: 10 / 3, backgroundColor: colors.surfaceVariant },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1, gap: SPACING.xs },
}));
