import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactNode } from 'react';
import { useSpeakingVoice } from '../../hooks/useCurrentVoice';
import { Chip } from '../Chip';

export function VoiceChip({ onPress }: { onPress: () => void }): ReactNode {
  const voice = useSpeakingVoice();
  return (
    <Chip
      icon={MicVocal}
      label={voice?.name ?? 'Voice'}
      accessibilityLabel={voice ? `Voice, ${voice.name}` : 'Voice'}
      onPress={onPress}
    />
  );
}
