import { isEqual } from 'es-toolkit/predicate';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { TextField } from '../../components/TextField';
import { VoicePreviewButton } from '../../components/VoicePreviewButton';
import { useCurrentLanguage } from '../../hooks/useCurrentVoice';
import { useServices } from '../../hooks/useServices';
import { useLanguageVoiceQuery } from '../../queries/voiceQueries';
import { type Pronunciation, PRONUNCIATION_LIMITS } from '../../speech/voiceStore';
import type { ScreenProps } from '../../types';
import { getUserMessage } from '../../utils/userError';
import { styles } from './PronunciationFormScreen.styles';
import { WordPicker } from './WordPicker';

const EMPTY_ENTRY: Pronunciation = { written: '', spoken: '' };

export function PronunciationFormScreen({
  route,
  navigation,
}: ScreenProps<'PronunciationForm'>): ReactNode {
  const { written, selection } = route.params;
  const { notices, speech } = useServices();
  const currentLanguage = useCurrentLanguage();
  const voice = useLanguageVoiceQuery(selection?.language ?? currentLanguage).data;
  const [storedEntry] = useState(() =>
    speech.voiceStore.getState().pronunciations.find((entry) => entry.written === written),
  );
  const [entry, setEntry] = useState(storedEntry ?? EMPTY_ENTRY);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  // An effect, so that `DiscardGuard` is inactive by the time the screen closes.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function updateEntry(changes: Partial<Pronunciation>): void {
    setEntry({ ...entry, ...changes });
    setErrorMessage(null);
  }

  function saveEntry(): void {
    try {
      speech.savePronunciation(entry, storedEntry);
      if (selection) notices.showNotice('Pronunciation saved');
      setIsSaved(true);
    } catch (error) {
      setErrorMessage(getUserMessage(error));
    }
  }

  const inputProps = {
    autoCapitalize: 'none',
    autoCorrect: false,
    maxLength: PRONUNCIATION_LIMITS.textLength,
  } as const;

  return (
    <Screen>
      <AppBar title={storedEntry ? 'Edit pronunciation' : 'New pronunciation'}>
        <View style={styles.saveButton}>
          <Button label="Save" isDisabled={isSaved} onPress={saveEntry} />
        </View>
      </AppBar>
      <ScrollColumn>
        <TextField
          {...inputProps}
          label="Word or phrase"
          placeholder="For example, Siobhan"
          hint="Capitals count if you type any, so “US” leaves “us” alone."
          errorMessage={errorMessage}
          value={entry.written}
          onChangeText={(text) => updateEntry({ written: text })}
        />
        <TextField
          {...inputProps}
          label="Say it as"
          placeholder="For example, shiv-awn"
          hint="Leave this empty to skip it."
          value={entry.spoken}
          onChangeText={(text) => updateEntry({ spoken: text })}
        />
        {voice && <VoicePreviewButton voice={voice} text={entry.spoken.trim()} />}
        {selection && (
          <WordPicker
            sentences={selection.sentences}
            selectedText={entry.written}
            onSelect={(text) => updateEntry({ written: text })}
          />
        )}
      </ScrollColumn>
      <DiscardGuard isActive={!isSaved && !isEqual(entry, storedEntry ?? EMPTY_ENTRY)} />
    </Screen>
  );
}
