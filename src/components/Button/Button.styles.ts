import { StyleSheet } from 'react-native';
import { RADII, TYPOGRAPHY } from '../../theme';

export const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill },
  content: { minHeight: 44 },
  label: TYPOGRAPHY.bodyBold,
});
