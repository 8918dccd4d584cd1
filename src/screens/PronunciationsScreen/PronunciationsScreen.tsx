import Plus from 'lucide-react-native/icons/plus';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { useVoicePrefs } from '../../hooks/useVoicePrefs';
import type { ScreenProps } from '../../types';
import { PronunciationRow } from './PronunciationRow';

export function PronunciationsScreen({ navigation }: ScreenProps<'Pronunciations'>): ReactNode {
  const entries = useVoicePrefs((prefs) => prefs.pronunciations);
  const addAction = {
    label: 'Add a word',
    icon: Plus,
    onPress: () => navigation.navigate('PronunciationForm', {}),
  };

  return (
    <Screen>
      <AppBar title="Pronunciation">{entries.length > 0 && <IconButton {...addAction} />}</AppBar>
      <ScrollColumn>
        {entries.length === 0 ? (
          <EmptyState
            icon={Speech}
            title="Teach the voice a word"
            message="Spell a name the way it sounds, or have a phrase skipped in every story."
            action={addAction}
          />
        ) : (
          <Card>
            {entries.map((entry) => (
              <PronunciationRow key={entry.written} entry={entry} />
            ))}
          </Card>
        )}
      </ScrollColumn>
    </Screen>
  );
}
