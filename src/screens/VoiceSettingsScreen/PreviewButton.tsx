import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import type { VoiceOption } from '../../speech/voice';
import { useVoicePreview } from './useVoicePreview';
import { styles } from './VoiceSettingsScreen.styles';

export function PreviewButton({ voice }: { voice: VoiceOption }): ReactNode {
  const { isPreviewing, togglePreview } = useVoicePreview(voice);
  return (
    <View style={styles.previewButton}>
      <Button
        variant="tonal"
        icon={isPreviewing ? Square : Play}
        isIconFilled
        label={isPreviewing ? 'Stop' : 'Preview'}
        onPress={togglePreview}
      />
    </View>
  );
}
