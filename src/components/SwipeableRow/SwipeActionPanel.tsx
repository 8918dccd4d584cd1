import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors } from '../../theme';
import type { Action } from '../../types';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { styles } from './SwipeableRow.styles';

export interface SwipeAction extends Required<Action> {
  color: ColorName;
}

interface SwipeActionPanelProps {
  action: SwipeAction;
  side: 'left' | 'right';
}

/** Sits just outside the row's edge, and slides into view with it. */
export function SwipeActionPanel({ action, side }: SwipeActionPanelProps): ReactNode {
  const backgroundColor = useColors()[action.color];
  return (
    <View aria-hidden style={[styles.panel, styles[side], { backgroundColor }]}>
      <Icon icon={action.icon} color="onPrimary" />
      <Text variant="label" color="onPrimary">
        {action.label}
      </Text>
    </View>
  );
}
