import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.xs },
  details: { flex: 1, gap: SPACING.xxs, paddingStart: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
