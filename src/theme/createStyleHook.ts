import { StyleSheet } from 'react-native';
import type { Colors } from './palettes';
import { useColors } from './themeContext';

/** Returns a hook for a style sheet that is built once per palette, not once per component. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByPalette = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = stylesByPalette.get(colors) ?? StyleSheet.create<Styles>(buildStyles(colors));
    stylesByPalette.set(colors, styles);
    return styles;
  };
}
