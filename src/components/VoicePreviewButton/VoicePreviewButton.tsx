import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useVoicePreview } from '../../hooks/useVoicePreview';
import type { VoiceOption } from '../../speech/voice';
import { Button } from '../Button';

/** Speaks `text`, or a sample if it is omitted. The button is disabled while `text` is empty. */
export function VoicePreviewButton({
  voice,
  text,
}: {
  voice: VoiceOption;
  text?: string;
}): ReactNode {
  const { isPreviewing, togglePreview } = useVoicePreview(voice, text);

  return (
    <Button
      variant="tonal"
      icon={isPreviewing ? Square : Play}
      isIconFilled
      label={isPreviewing ? 'Stop' : 'Preview'}
      isDisabled={text === '' && !isPreviewing}
      onPress={togglePreview}
    />
  );
}
