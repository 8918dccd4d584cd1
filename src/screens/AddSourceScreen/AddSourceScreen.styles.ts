import { StyleSheet } from 'react-native';
import { LAYOUT, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  tabBar: {
    width: '100%',
    maxWidth: LAYOUT.columnWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  selectedTab: { flex: 1 },
  hiddenTab: { display: 'none' },
});
