import { createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  video: { aspectRatio: 16 / 9 },
  audio: { height: 176 },
  audioFile: { height: 72 },
  post: { height: 480 },
  chart: { height: 480 },
  code: { height: 400 },
  content: { height: 400 },
  poster: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  playBadge: { padding: SPACING.lg, borderRadius: RADII.pill, backgroundColor: colors.onSurface },
  postText: { padding: SPACING.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
  provider: { flex: 1 },
}));
