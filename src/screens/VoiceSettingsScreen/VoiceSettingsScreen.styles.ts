import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs },
  previewButton: { marginEnd: SPACING.md },
});
