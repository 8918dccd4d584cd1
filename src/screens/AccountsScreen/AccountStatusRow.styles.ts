import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm, padding: SPACING.lg },
  text: { flex: 1, gap: SPACING.xxs },
  progressBar: { marginTop: SPACING.sm },
});
