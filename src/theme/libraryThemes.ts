import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';
import { type Colors, FIXED_COLORS, PALETTES } from './palettes';
import { FONTS } from './typography';

export function isDarkPalette(colors: Colors): boolean {
  return colors !== PALETTES.light;
}

/**
 * Sets every Material colour, so that no control shows Paper's default purple. `PaperProvider` adds
 * the other fields. Paper's Babel plugin would bundle every component for `MD3LightTheme`.
 */
export function createPaperTheme(colors: Colors): Pick<MD3Theme, 'dark' | 'fonts' | 'colors'> {
  const { primary, onPrimary, primaryContainer, surface, surfaceVariant } = colors;
  return {
    dark: isDarkPalette(colors),
    fonts: configureFonts({
      config: { fontFamily: FONTS.sans, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...colors,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: primary,
      onError: onPrimary,
      errorContainer: surfaceVariant,
      onErrorContainer: colors.error,
      onBackground: colors.onSurface,
      outlineVariant: colors.outline,
      inverseSurface: colors.onSurface,
      inverseOnSurface: colors.background,
      inversePrimary: primaryContainer,
      surfaceDisabled: surfaceVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
      shadow: FIXED_COLORS.black,
      scrim: FIXED_COLORS.black,
      backdrop: FIXED_COLORS.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme(colors: Colors): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDarkPalette(colors),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outline,
      notification: colors.primary,
    },
  };
}
