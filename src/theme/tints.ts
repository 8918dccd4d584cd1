import { memoize } from 'es-toolkit/function';
import { isDarkPalette } from './libraryThemes';
import { type Colors, FIXED_COLORS, PALETTES } from './palettes';

type Channels = [red: number, green: number, blue: number];

/** The share of white in a tint's hue, which keeps that of a neon cover calm. */
const WHITE_SHARE = 0.1;

function mapChannels([red, green, blue]: Channels, convert: (value: number) => number): Channels {
  return [convert(red), convert(green), convert(blue)];
}

/** Converts `#RRGGBB` to linear sRGB. */
function parseColor(color: string): Channels {
  return mapChannels([1, 3, 5], (offset) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
}

function formatColor(channels: Channels): string {
  const bytes = mapChannels(channels, (value) =>
    Math.round(255 * (value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055)),
  );
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`;
}

/**
 * Returns the hue of `color` at a relative `luminance`, which alone decides a WCAG contrast.
 * Averaging dulls a cover's colours. The default `exponent` restores their saturation in a dark
 * tint, and makes a light one pastel.
 */
function createTint(
  color: string,
  luminance: number,
  exponent = luminance < 0.2 ? 2.2 : 0.6,
): string {
  const channels = parseColor(color);
  const maxValue = Math.max(...channels);
  const hue = mapChannels(channels, (value) =>
    maxValue === 0 ? 1 : WHITE_SHARE + (1 - WHITE_SHARE) * (value / maxValue) ** exponent,
  );
  const hueLuminance = 0.2126 * hue[0] + 0.7152 * hue[1] + 0.0722 * hue[2];
  return formatColor(
    mapChannels(hue, (value) =>
      luminance <= hueLuminance
        ? (value * luminance) / hueLuminance
        : 1 - ((1 - value) * (1 - luminance)) / (1 - hueLuminance),
    ),
  );
}

/** The top of a show's page. Only `onSurface` has the required contrast on it. */
export function getPageTint(coverColor: string, colors: Colors): string {
  return createTint(coverColor, isDarkPalette(colors) ? 0.03 : 0.68);
}

/** The hue of `iconColor` at the luminance of `ACCENT_COLORS`, which is visible in every theme. */
export function getAccentTint(iconColor: string): string {
  return createTint(iconColor, 0.13, 1.4);
}

/** The episode Player is dark in every theme. One object per colour, as `createStyleHook` needs. */
export const getPlayerPalette = memoize((coverColor: string): Colors => ({
  background: createTint(coverColor, 0.04),
  surface: createTint(coverColor, 0.014),
  surfaceVariant: createTint(coverColor, 0.058),
  outline: createTint(coverColor, 0.1),
  onSurface: FIXED_COLORS.white,
  onSurfaceVariant: createTint(coverColor, 0.46),
  primary: FIXED_COLORS.white,
  onPrimary: createTint(coverColor, 0.02),
  primaryContainer: createTint(coverColor, 0.14),
  highlight: PALETTES.light.highlight,
  onHighlight: PALETTES.light.onHighlight,
  error: '#FFB4A8',
  success: '#B5D6A3',
}));
