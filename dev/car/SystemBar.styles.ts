import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../src/theme';
import { CAR_COLORS, CAR_TOUCH_TARGET, CAR_TYPOGRAPHY } from './carTheme';

const CONTROL_HEIGHT = 52;

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    height: CAR_TOUCH_TARGET,
    paddingHorizontal: SPACING.xl,
  },
  logo: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, borderRadius: RADII.pill },
  assistant: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: 648,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: CAR_COLORS.surfaceVariant,
  },
  input: {
    ...CAR_TYPOGRAPHY.secondary,
    flex: 1,
    height: CONTROL_HEIGHT,
    color: CAR_COLORS.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clock: { ...CAR_TYPOGRAPHY.primary, marginLeft: 'auto' },
});
