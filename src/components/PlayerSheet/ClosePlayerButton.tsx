import { useBottomSheet } from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { IconButton } from '../IconButton';

/** Slides the sheet down, after which it calls its `onClose`. */
export function ClosePlayerButton(): ReactNode {
  const sheet = useBottomSheet();
  return <IconButton icon={ChevronDown} label="Close Player" onPress={() => sheet.close()} />;
}
