import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  title: { flex: 1, marginEnd: SPACING.sm },
});
