import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
});
