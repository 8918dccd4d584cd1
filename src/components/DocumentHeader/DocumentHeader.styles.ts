import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  reversedSource: { flexDirection: 'row-reverse' },
  sourceName: { flexShrink: 1 },
});
