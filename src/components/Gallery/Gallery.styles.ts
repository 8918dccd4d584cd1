import { createStyleHook, FIXED_COLORS, RADII, SPACING } from '../../theme';

export const SLIDE_GAP = SPACING.sm;
export const DEFAULT_ASPECT_RATIO = 16 / 9;

export const useStyles = createStyleHook((colors) => ({
  image: { width: '100%', borderRadius: RADII.field, backgroundColor: colors.surfaceVariant },
  // A chart or formula with a transparent background is usually drawn for a white page.
  loadedImage: { backgroundColor: FIXED_COLORS.white },
  placeholder: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xxl },
  slideImage: { aspectRatio: DEFAULT_ASPECT_RATIO },
  // The slides scroll through the gutters, to the edges of the screen.
  carousel: { marginHorizontal: -SPACING.gutter },
  slides: { gap: SLIDE_GAP, paddingHorizontal: SPACING.gutter },
  counter: {
    position: 'absolute',
    top: SPACING.sm,
    end: SPACING.sm,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.thumbnail,
    color: FIXED_COLORS.white,
    backgroundColor: FIXED_COLORS.scrim,
  },
}));
