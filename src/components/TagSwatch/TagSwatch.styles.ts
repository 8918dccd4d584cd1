import { StyleSheet } from 'react-native';
import { RADII } from '../../theme';

export const styles = StyleSheet.create({
  swatch: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
