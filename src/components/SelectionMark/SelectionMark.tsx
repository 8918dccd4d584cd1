import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Icon } from '../Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon icon={CircleCheck} color="primary" />
  ) : (
    <Icon icon={Circle} color="onSurfaceVariant" />
  );
}
