import { StyleSheet } from 'react-native';
import { LAYOUT, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  button: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', bottom: SPACING.xxs },
});
