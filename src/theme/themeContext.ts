import { createContext, use } from 'react';
import { type Colors, PALETTES } from './palettes';

export const ThemeContext = createContext<Colors>(PALETTES.light);

export function useColors(): Colors {
  return use(ThemeContext);
}
