import { mapValues } from 'es-toolkit/object';
import { StyleSheet } from 'react-native';
import { createStyleHook, TYPOGRAPHY } from '../../theme';

export const variantStyles = StyleSheet.create(TYPOGRAPHY);

export const useColorStyles = createStyleHook((colors) =>
  mapValues(colors, (color) => ({ color })),
);
