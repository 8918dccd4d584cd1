import { createContext, use } from 'react';
import { type Colors, PALETTES } from './palettes';

export const ThemeContext = createContext<Colors>(PALETTES.light);

/**
 * Overrides `ThemeContext` in a tab, but not in its modal layers. A nested `ThemeContext` would not do:
 * after a change of the outer value, React also calls the consumers of the nested one.
 */
export const TabThemeContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  return use(TabThemeContext) ?? use(ThemeContext);
}
