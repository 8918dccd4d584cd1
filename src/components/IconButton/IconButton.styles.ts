import { StyleSheet } from 'react-native';
import { LAYOUT, RADII } from '../../theme';

export const styles = StyleSheet.create({
  button: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
