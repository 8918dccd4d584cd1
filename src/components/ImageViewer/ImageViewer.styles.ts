import { StyleSheet } from 'react-native';
import { FIXED_COLORS, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: FIXED_COLORS.black },
  pages: { flex: 1, overflow: 'hidden' },
  page: { alignItems: 'center', justifyContent: 'center' },
  caption: { minHeight: 96, padding: SPACING.gutter, textAlign: 'center' },
});
