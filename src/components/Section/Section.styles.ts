import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
  note: { paddingHorizontal: SPACING.xs },
});
