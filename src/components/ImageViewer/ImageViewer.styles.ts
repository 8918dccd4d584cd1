import { StyleSheet } from 'react-native';
import { FIXED_COLORS, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: FIXED_COLORS.black },
  fill: { flex: 1 },
  page: { overflow: 'hidden' },
  caption: { minHeight: 96, padding: SPACING.gutter, textAlign: 'center' },
});
