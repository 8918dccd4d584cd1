import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RowLayout } from '../../components/RowLayout';
import { useVoicePrefs } from '../../hooks/useVoicePrefs';
import type { VoiceOption } from '../../speech/voice';
import { isSameVoice } from '../../speech/voiceOptions';
import { VoiceChoiceRow } from './VoiceChoiceRow';

interface VoiceListProps {
  voices: VoiceOption[];
  /** Marked even if it is only its language's default. */
  currentVoice: VoiceOption | null;
}

/** A phone can have several hundred voices. */
const PAGE_SIZE = 20;

export function VoiceList({ voices, currentVoice }: VoiceListProps): ReactNode {
  const voiceByLanguage = useVoicePrefs((prefs) => prefs.voiceByLanguage);
  const selectedVoices = [currentVoice, ...Object.values(voiceByLanguage)];
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  return (
    <Card>
      {voices.length === 0 && <RowLayout title="No voices match" titleColor="onSurfaceVariant" />}
      {voices.slice(0, shownCount).map((voice) => (
        <VoiceChoiceRow
          key={voice.id}
          voice={voice}
          isSelected={selectedVoices.some((selected) => isSameVoice(voice, selected))}
        />
      ))}
      {voices.length > shownCount && (
        <ListRow
          title="Show more voices"
          titleColor="primary"
          trailing={null}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
