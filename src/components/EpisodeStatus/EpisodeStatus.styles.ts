import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',

    alignItems: 'center',
    gap: SPACING.xs,
  },

  label: { flexShrink: 1 },
});
