export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const RADII = { small: 6, thumbnail: 10, field: 12, card: 16, sheet: 24, pill: 999 };

export const OPACITY = { pressed: 0.6, disabled: 0.4, ripple: 0.1 };

export const LAYOUT = {
  touchTarget: 48,
  /** The widest that an article or a form grows. */
  columnWidth: 640,
  /** From this window width, a navigation rail replaces the tab bar and lists get a second pane. */
  tabletWidth: 840,
  /** Below this window height, as on a phone in landscape, the layout is compact. */
  compactHeight: 480,
  railWidth: 84,
  listPaneWidth: 380,
  /** Bottom padding that lets a tab's last row scroll clear of the floating mini player. */
  miniPlayerClearance: 96,
};

export const CENTERED_COLUMN = {
  width: '100%',
  maxWidth: LAYOUT.columnWidth,
  alignSelf: 'center',
} as const;

/** The gutters are added to the column's width, so that an article's text spans all of it. */
export const ARTICLE_COLUMN = {
  ...CENTERED_COLUMN,
  maxWidth: LAYOUT.columnWidth + 2 * SPACING.gutter,
  paddingHorizontal: SPACING.gutter,
};

/** Only floating elements have a shadow. */
export const FLOATING_SHADOW = { boxShadow: '0 4px 16px rgba(28, 25, 21, 0.16)' };
