import { StyleSheet } from 'react-native';
import { FONTS, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  sizeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  slider: { flex: 1 },
  smallLetter: { fontFamily: FONTS.serif },
});
