import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../src/theme';
import { CAR_COLORS, CAR_TYPOGRAPHY } from './carTheme';

export const ARTWORK_SIZE = 68;

export const styles = StyleSheet.create({
  emptyMessage: { ...CAR_TYPOGRAPHY.primary, margin: 'auto' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  iconTile: {
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    backgroundColor: CAR_COLORS.primaryContainer,
  },
  labels: { flex: 1 },
});
