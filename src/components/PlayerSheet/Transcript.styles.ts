import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fade: { position: 'absolute', bottom: 0, width: '100%', height: 64, pointerEvents: 'none' },
});
