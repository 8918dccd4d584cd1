import { StyleSheet } from 'react-native';
import { FIXED_COLORS, FONTS } from '../../theme';

export const styles = StyleSheet.create({
  monogram: { alignItems: 'center', justifyContent: 'center' },
  cover: { justifyContent: 'flex-end' },
  name: { fontFamily: FONTS.serifMedium, color: FIXED_COLORS.white },
  initial: { fontFamily: FONTS.sansBold, color: FIXED_COLORS.white },
});
