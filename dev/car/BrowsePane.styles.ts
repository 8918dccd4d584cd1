import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../src/theme';
import { CAR_COLORS, CAR_TOUCH_TARGET } from './carTheme';

export const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    height: CAR_TOUCH_TARGET,
    borderRadius: RADII.pill,
  },
  selectedTab: { backgroundColor: CAR_COLORS.primaryContainer },
});
