import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  alternatives: { gap: SPACING.sm },
});
