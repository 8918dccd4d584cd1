import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.xs },
  action: { flex: 1 },
  note: { textAlign: 'center', paddingHorizontal: SPACING.xl },
});
