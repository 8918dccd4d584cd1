import { StyleSheet } from 'react-native';
import { RADII } from '../../src/theme';
import { CAR_COLORS, CAR_TOUCH_TARGET } from './carTheme';

export const styles = StyleSheet.create({
  button: {
    width: CAR_TOUCH_TARGET,
    height: CAR_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  primaryButton: { backgroundColor: CAR_COLORS.primary },
});
