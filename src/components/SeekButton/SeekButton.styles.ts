import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
  seconds: { position: 'absolute', fontSize: 10 },
});
