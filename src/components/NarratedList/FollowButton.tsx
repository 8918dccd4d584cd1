import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { useStyles } from './NarratedList.styles';
import type { Direction } from './useFollowScroll';

interface FollowButtonProps {
  /** Where the spoken sentence is. */
  direction: Direction;
  /** The height of a bar that covers the bottom of the list. */
  bottomInset: number;
  onPress: () => void;
}

export function FollowButton({ direction, bottomInset, onPress }: FollowButtonProps): ReactNode {
  const icon = direction === 'up' ? ArrowUp : ArrowDown;
  return (
    <View style={[useStyles().followButton, { marginBottom: bottomInset }]}>
      <Button variant="inverse" label="Follow along" icon={icon} onPress={onPress} />
    </View>
  );
}
