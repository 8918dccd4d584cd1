import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  progress: { height: 3, borderRadius: 0 },
  control: { flex: 1, alignItems: 'center' },
});
