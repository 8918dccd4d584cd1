import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  title: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  padded: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
