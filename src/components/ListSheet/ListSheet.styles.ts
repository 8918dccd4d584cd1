import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
