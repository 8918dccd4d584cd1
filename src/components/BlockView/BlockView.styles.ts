import { createStyleHook, FONTS, LAYOUT, RADII, SPACING } from '../../theme';

const PRODUCT_IMAGE_SIZE = 60;

export const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },
  divider: {
    alignSelf: 'center',
    width: 96,
    height: 1,
    marginVertical: SPACING.md,
    backgroundColor: colors.outline,
  },

  codeBox: { borderRadius: RADII.field, backgroundColor: colors.surfaceVariant },
  code: { padding: SPACING.lg, fontFamily: FONTS.mono },

  product: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  productImage: {
    width: PRODUCT_IMAGE_SIZE,
    height: PRODUCT_IMAGE_SIZE,
    borderRadius: RADII.thumbnail,
  },
  productAction: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },

  relatedBox: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceVariant,
  },
  relatedHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  relatedLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: LAYOUT.touchTarget,
    paddingVertical: SPACING.md,
  },
  separatedLink: { borderTopWidth: 1, borderColor: colors.outline },
}));
