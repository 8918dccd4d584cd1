import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
