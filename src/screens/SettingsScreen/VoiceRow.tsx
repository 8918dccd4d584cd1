import { useNavigation } from '@react-navigation/native';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useCurrentVoice } from '../../hooks/useCurrentVoice';
import { useVoicePrefs } from '../../hooks/useVoicePrefs';
import { formatSpeed } from '../../playback/formatPlayback';
import { joinMetadata } from '../../utils/formatting';

/** The Settings row that opens Voice Settings. */
export function VoiceRow(): ReactNode {
  const navigation = useNavigation();
  const voice = useCurrentVoice();
  const speed = useVoicePrefs((prefs) => prefs.speed);
  return (
    <ListRow
      icon={MicVocal}
      title="Voice"
      subtitle={joinMetadata(voice?.name, formatSpeed(speed))}
      onPress={() => navigation.navigate('VoiceSettings')}
    />
  );
}
