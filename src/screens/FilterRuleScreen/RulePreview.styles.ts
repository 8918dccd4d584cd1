import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
