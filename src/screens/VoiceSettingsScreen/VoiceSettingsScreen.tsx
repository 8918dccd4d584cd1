import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { VoicePreviewButton } from '../../components/VoicePreviewButton';
import { useCurrentVoice } from '../../hooks/useCurrentVoice';
import { VOICE_SOURCES } from '../../speech/voice';
import { ReadingOptions } from './ReadingOptions';
import { SourceVoiceBanner } from './SourceVoiceBanner';
import { VoiceGroup } from './VoiceGroup';
import { styles } from './VoiceSettingsScreen.styles';
import { VoiceSliders } from './VoiceSliders';

export function VoiceSettingsScreen(): ReactNode {
  const currentVoice = useCurrentVoice();
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <AppBar title="Voice">
        {currentVoice && (
          <View style={styles.previewButton}>
            <VoicePreviewButton voice={currentVoice} />
          </View>
        )}
      </AppBar>
      <ScrollColumn>
        {/* Without these, the filter's results fit above the keyboard. */}
        {query === '' && (
          <>
            <SourceVoiceBanner />
            <VoiceSliders />
            <ReadingOptions />
          </>
        )}
        <SearchField label="Filter voices" value={query} onChangeText={setQuery} />
        {query === '' && (
          <Text variant="secondary" color="onSurfaceVariant" style={styles.hint}>
            Each story is read in its own language, by the voice you choose for that language.
          </Text>
        )}
        {VOICE_SOURCES.map((source) => (
          <VoiceGroup key={source} source={source} query={query} currentVoice={currentVoice} />
        ))}
      </ScrollColumn>
    </Screen>
  );
}
