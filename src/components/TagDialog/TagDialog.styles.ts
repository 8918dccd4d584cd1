import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  colors: { flexDirection: 'row', justifyContent: 'space-between' },
  color: { padding: SPACING.sm },
});
