import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const MAX_SWIPE_DISTANCE = 96;

export const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  panel: {
    position: 'absolute',
    width: MAX_SWIPE_DISTANCE,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  left: { left: -MAX_SWIPE_DISTANCE },
  right: { right: -MAX_SWIPE_DISTANCE },
});
