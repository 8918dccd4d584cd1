import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  slider: { height: 40 },
});
