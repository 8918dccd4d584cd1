import { StyleSheet } from 'react-native';
import { FONTS, RADII, SPACING } from '../../src/theme';
import { CAR_COLORS, CAR_TYPOGRAPHY } from './carTheme';

export const styles = StyleSheet.create({
  emptyContent: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  content: { flex: 1, gap: SPACING.md, padding: SPACING.xxl, paddingBottom: SPACING.md },
  labels: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  time: { ...CAR_TYPOGRAPHY.secondary, fontFamily: FONTS.mono },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: CAR_COLORS.surface,
  },
  elapsedTrack: { backgroundColor: CAR_COLORS.primary },
  buttonRow: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xxl },
});
