import { StyleSheet } from 'react-native';
import { OPACITY, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  button: { minWidth: 64, maxWidth: '100%', borderRadius: RADII.pill },
  disabledTextButton: { opacity: OPACITY.disabled },
  content: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  filledContent: { paddingHorizontal: SPACING.xl },
  contentWithIcon: { paddingStart: SPACING.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});
