import { StyleSheet } from 'react-native';
import { LAYOUT } from '../../theme';

export const styles = StyleSheet.create({
  spinner: { width: LAYOUT.touchTarget, alignItems: 'center' },
});
