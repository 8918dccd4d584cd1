import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../hooks/useServices';
import { useVoicePreview } from '../../hooks/useVoicePreview';
import type { VoiceOption } from '../../speech/voice';
import { describeVoice } from '../../speech/voiceOptions';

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
      subtitle={describeVoice(voice)}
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
