import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { IconButton } from '../IconButton';

interface SaveButtonProps {
  isSaved: boolean;
  onPress: () => void;
}

export function SaveButton({ isSaved, onPress }: SaveButtonProps): ReactNode {
  return (
    <IconButton
      icon={Bookmark}
      label={isSaved ? 'Remove from Saved' : 'Save'}
      color={isSaved ? 'primary' : 'onSurface'}
      isFilled={isSaved}
      onPress={onPress}
    />
  );
}
