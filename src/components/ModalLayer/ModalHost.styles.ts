import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  closingLayer: { pointerEvents: 'none' },
});
