import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/useServices';
import type { Pronunciation } from '../../speech/voiceStore';

export function PronunciationRow({ entry }: { entry: Pronunciation }): ReactNode {
  const navigation = useNavigation();
  const { notices, speech } = useServices();

  function deleteEntry(): void {
    speech.deletePronunciation(entry);
    notices.showNotice('Pronunciation deleted', {
      label: 'Undo',
      onPress: async () => speech.savePronunciation(entry),
    });
  }

  return (
    <ListRow
      title={entry.written}
      subtitle={entry.spoken ? `“${entry.spoken}”` : 'Skipped'}
      trailing={null}
      onPress={() => navigation.navigate('PronunciationForm', { written: entry.written })}
      accessory={
        <IconButton
          icon={Trash}
          label={`Delete ${entry.written}`}
          color="onSurfaceVariant"
          onPress={deleteEntry}
        />
      }
    />
  );
}
