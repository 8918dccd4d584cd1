import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../hooks/useServices';
import { useVoicePrefs } from '../../hooks/useVoicePrefs';
import { formatCount } from '../../utils/formatting';

const SWITCHES = [
  {
    name: 'speaksCues',
    title: 'Spoken cues',
    subtitle: 'For tables, code, embeds and long quotes',
  },
  { name: 'readsPosts', title: 'Read embedded posts' },
  { name: 'playsChime', title: 'Chime between stories' },
] as const;

export function ReadingOptions(): ReactNode {
  const navigation = useNavigation();
  const { speech } = useServices();
  const prefs = useVoicePrefs((state) => state);
  const entryCount = prefs.pronunciations.length;

  return (
    <Card>
      {SWITCHES.map(({ name, ...rowProps }) => (
        <SwitchRow
          key={name}
          {...rowProps}
          value={prefs[name]}
          onChange={(value) => speech.voiceStore.setState({ [name]: value })}
        />
      ))}
      <ListRow
        title="Pronunciation"
        subtitle={
          entryCount > 0
            ? formatCount(entryCount, 'word or phrase', 'words and phrases')
            : undefined
        }
        onPress={() => navigation.navigate('Pronunciations')}
      />
    </Card>
  );
}
