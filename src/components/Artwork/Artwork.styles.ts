import { StyleSheet } from 'react-native';
import { FIXED_COLORS, FONTS } from '../../theme';

export const styles = StyleSheet.create({
  monogram: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: FONTS.sansBold, color: FIXED_COLORS.white },
});
