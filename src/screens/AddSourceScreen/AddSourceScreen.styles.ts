import { StyleSheet } from 'react-native';
import { CENTERED_COLUMN, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  tabBar: {
    ...CENTERED_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  followState: { paddingEnd: SPACING.lg },
  selectedTab: { flex: 1 },
  hiddenTab: { display: 'none' },
});
