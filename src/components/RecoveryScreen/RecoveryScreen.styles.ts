import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  actions: { width: '100%', maxWidth: 300, gap: SPACING.md },
});
