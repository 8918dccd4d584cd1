import { StyleSheet } from 'react-native';
import { LAYOUT } from '../../theme';

export const styles = StyleSheet.create({
  indicator: { width: LAYOUT.touchTarget, alignItems: 'center' },
});
