import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactNode } from 'react';
import { useCurrentVoice } from '../../hooks/useCurrentVoice';
import { Chip } from '../Chip';

export function VoiceChip({ onPress }: { onPress: () => void }): ReactNode {
  const voice = useCurrentVoice();
  return (
    <Chip
      icon={MicVocal}
      label={voice?.name ?? 'Voice'}
      accessibilityLabel={voice ? `Voice, ${voice.name}` : 'Voice'}
      onPress={onPress}
    />
  );
}
