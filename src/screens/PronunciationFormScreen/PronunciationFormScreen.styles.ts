import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  saveButton: { marginEnd: SPACING.md },
  words: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
