import type { ReactNode } from 'react';
import { SPACING } from '../../theme';
import type { Action } from '../../types';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A compact action at the end of a section header or a banner. */
export function TextLink({ label, onPress }: Action): ReactNode {
  return (
    <Touchable onPress={() => onPress()} hitSlop={SPACING.lg}>
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}
