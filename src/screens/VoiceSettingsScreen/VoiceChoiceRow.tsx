import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../hooks/useServices';
import type { VoiceOption } from '../../speech/voice';
import { describeVoiceLocale } from '../../speech/voiceOptions';
import { useVoicePreview } from './useVoicePreview';

interface VoiceChoiceRowProps {
  voice: VoiceOption;
  isSelected: boolean;
}

export function VoiceChoiceRow({ voice, isSelected }: VoiceChoiceRowProps): ReactNode {
  const { speech } = useServices();
  const { isPreviewing, togglePreview } = useVoicePreview(voice);
  return (
    <ChoiceRow
      role="radio"
      title={voice.name}
      subtitle={describeVoiceLocale(voice)}
      isSelected={isSelected}
      onPress={() => speech.selectVoice(voice)}
      accessory={
        <IconButton
          icon={isPreviewing ? CircleStop : Volume2}
          label={isPreviewing ? 'Stop preview' : `Preview ${voice.name}`}
          color={isPreviewing ? 'primary' : 'onSurfaceVariant'}
          onPress={togglePreview}
        />
      }
    />
  );
}
