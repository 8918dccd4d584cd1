import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconOverlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: SPACING.lg, textAlign: 'center' },
  message: { maxWidth: 300, marginBottom: SPACING.lg, textAlign: 'center' },
});
