import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from '../Icon';

interface SelectionMarkProps {
  kind: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function SelectionMark({ kind, isSelected }: SelectionMarkProps): ReactNode {
  return isSelected ? (
    <Icon icon={kind === 'radio' ? CircleCheck : SquareCheck} color="primary" />
  ) : (
    <Icon icon={kind === 'radio' ? Circle : Square} color="onSurfaceVariant" />
  );
}
