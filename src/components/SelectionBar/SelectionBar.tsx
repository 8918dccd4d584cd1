import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { CENTERED_COLUMN } from '../../theme';
import type { IconAction } from '../../types';
import { AppBar } from '../AppBar';
import { IconButton } from '../IconButton';

interface SelectionBarProps {
  selectedCount: number;
  actions: IconAction[];
  onClose: () => void;
}

/** Replaces a list's header while the user selects rows. */
export function SelectionBar({ selectedCount, actions, onClose }: SelectionBarProps): ReactNode {
  useBackButton(onClose);
  return (
    <View style={CENTERED_COLUMN}>
      <AppBar
        title={`${selectedCount} selected`}
        leading={<IconButton icon={X} label="Cancel selection" onPress={onClose} />}
      >
        {actions.map((action) => (
          <IconButton key={action.label} {...action} isDisabled={selectedCount === 0} />
        ))}
      </AppBar>
    </View>
  );
}
