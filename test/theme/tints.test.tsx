import { PALETTES } from '../../src/theme/palettes';
import { getPageTint, getPlayerPalette } from '../../src/theme/tints';

const LEVELS = ['00', '01', '55', 'aa', 'ff'];
const COVER_COLORS = LEVELS.flatMap((red) =>
  LEVELS.flatMap((green) => LEVELS.map((blue) => `#${red}${green}${blue}`)),
);

/** The contrast ratio of WCAG 2. */
function getContrast(...colors: string[]) {
  const luminances = colors.map((color) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const value = Buffer.from(color.slice(1), 'hex')[index]! / 255;
      return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
    }, 0.05),
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['onSurfaceVariant', 'background'],
  ['onSurfaceVariant', 'surface'],
  ['onSurfaceVariant', 'surfaceVariant'],
  ['error', 'surfaceVariant'],
  ['primary', 'primaryContainer'],
  ['onPrimary', 'primary'],
] as const)('the Player’s %s is readable on %s for any cover', (text, surface) => {
  const contrasts = COVER_COLORS.map((color) => getPlayerPalette(color)).map((palette) =>
    getContrast(palette[text], palette[surface]),
  );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.6);
});

test.each(Object.entries(PALETTES))(
  'a show’s title is readable on any tint in the %s theme',
  (_name, palette) => {
    const contrasts = COVER_COLORS.map((color) =>
      getContrast(palette.onSurface, getPageTint(color, palette)),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.6);
  },
);
