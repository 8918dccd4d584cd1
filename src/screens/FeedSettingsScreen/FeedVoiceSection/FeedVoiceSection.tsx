import Gauge from 'lucide-react-native/icons/gauge';
import Languages from 'lucide-react-native/icons/languages';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { type ReactNode, useState } from 'react';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { QueryErrorBanner } from '../../../components/QueryErrorBanner';
import { Section } from '../../../components/Section';
import { useServices } from '../../../hooks/useServices';
import type { FeedSettings } from '../../../library/createLibraryService';
import { formatSpeed } from '../../../playback/formatPlayback';
import { useCommand } from '../../../queries/useCommand';
import { useVoicesQuery } from '../../../queries/voiceQueries';
import { getVoiceLanguage } from '../../../speech/voiceOptions';
import { parseVoiceOption } from '../../../speech/voiceStore';
import type { Feed } from '../../../types';
import { getLanguageName } from '../../../utils/locales';
import {
  AUTOMATIC_LANGUAGE_LABEL,
  DEFAULT_LABEL,
  listLanguageOptions,
  listVoiceOptions,
  SPEED_OPTIONS,
} from './sheetOptions';

export function FeedVoiceSection({ feed }: { feed: Feed }): ReactNode {
  const { library } = useServices();
  const [openSheet, setOpenSheet] = useState<'language' | 'voice' | 'speed' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { mutate: updateSettings } = useCommand({
    mutationFn: (settings: Partial<FeedSettings>) =>
      library.updateFeedSettings([feed.id], settings),
  });
  const deviceQuery = useVoicesQuery('device');
  const voices = [useVoicesQuery('online'), useVoicesQuery('network'), deviceQuery].flatMap(
    ({ data }) => data ?? [],
  );
  const { voiceLanguage, voiceSpeed } = feed;
  const voice = parseVoiceOption(feed.voice);

  function selectLanguage(language: string | null): void {
    const keepsVoice = voice && (language === null || language === getVoiceLanguage(voice));
    updateSettings({ voiceLanguage: language, voice: keepsVoice ? voice : null });
  }

  return (
    <Section
      title="Listening"
      note={
        voice && !voiceLanguage
          ? `${voice.name} reads this source’s stories in ${getLanguageName(voice.locale)}.`
          : undefined
      }
    >
      {deviceQuery.isError && <QueryErrorBanner query={deviceQuery} />}
      <Card>
        <ListRow
          icon={Languages}
          title="Language"
          subtitle={voiceLanguage ? getLanguageName(voiceLanguage) : AUTOMATIC_LANGUAGE_LABEL}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={MicVocal}
          title="Voice"
          subtitle={voice?.name ?? DEFAULT_LABEL}
          onPress={() => setOpenSheet('voice')}
        />
        <ListRow
          icon={Gauge}
          title="Speed"
          subtitle={voiceSpeed === null ? DEFAULT_LABEL : formatSpeed(voiceSpeed)}
          onPress={() => setOpenSheet('speed')}
        />
      </Card>
      {openSheet === 'language' && (
        <OptionSheet
          title="Language of this source"
          options={listLanguageOptions(voices)}
          selectedValue={voiceLanguage}
          onSelect={selectLanguage}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'voice' && (
        <OptionSheet
          title="Voice for this source"
          options={listVoiceOptions(voices, voiceLanguage)}
          selectedValue={voice?.id ?? null}
          onSelect={(id) =>
            updateSettings({ voice: voices.find((option) => option.id === id) ?? null })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'speed' && (
        <OptionSheet
          title="Speed for this source"
          options={SPEED_OPTIONS}
          selectedValue={voiceSpeed}
          onSelect={(speed) => updateSettings({ voiceSpeed: speed })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
