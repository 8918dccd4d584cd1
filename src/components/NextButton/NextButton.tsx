import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { IconButton } from '../IconButton';

export function NextButton(): ReactNode {
  const { playback } = useServices();
  return <IconButton icon={SkipForward} label="Next" isFilled onPress={playback.skipToNext} />;
}
