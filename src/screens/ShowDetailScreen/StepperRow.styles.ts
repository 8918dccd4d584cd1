import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 44, textAlign: 'center' },
});
