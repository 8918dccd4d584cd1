import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
