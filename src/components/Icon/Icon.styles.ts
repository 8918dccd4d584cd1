import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  /** React Native's defaults, which an SVG in a browser lacks. */
  glyph: { flexShrink: 0, position: 'relative' },
});
