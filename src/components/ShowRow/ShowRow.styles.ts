import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginStart: SPACING.xs,
    marginEnd: -SPACING.xs,
  },
  summary: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
  },
  rank: { minWidth: SPACING.xl },
  text: { flex: 1, gap: SPACING.xxs, paddingStart: SPACING.md },
});
