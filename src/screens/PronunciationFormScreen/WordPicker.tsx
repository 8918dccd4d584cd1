import { uniq } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Section } from '../../components/Section';
import { PRONUNCIATION_LIMITS } from '../../speech/voiceStore';
import { styles } from './PronunciationFormScreen.styles';

interface WordPickerProps {
  sentences: string[];
  selectedText: string;
  onSelect: (text: string) => void;
}

const WORD_PATTERN = /[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}'’&.-]*[\p{L}\p{M}\p{N}])?/gu;
const MAX_WORD_COUNT = 60;

/** A selection in the Reader is whole sentences, so the user picks the word from it here. */
export function WordPicker({ sentences, selectedText, onSelect }: WordPickerProps): ReactNode {
  const passage = sentences.join(' ');
  const words = uniq(passage.match(WORD_PATTERN) ?? [])
    .filter((word) => /\D/.test(word))
    .slice(0, MAX_WORD_COUNT);
  const choices = words.map((word) => ({ label: word, text: word }));
  // An entry applies within one sentence.
  if (
    sentences.length === 1 &&
    words.length > 1 &&
    passage.length <= PRONUNCIATION_LIMITS.textLength
  ) {
    choices.push({ label: 'Whole sentence', text: passage });
  }

  return (
    <Section title="From your selection">
      <View role="radiogroup" aria-label="From your selection" style={styles.words}>
        {choices.map(({ label, text }) => (
          <Chip
            key={text}
            role="radio"
            label={label}
            isSelected={text === selectedText}
            onPress={() => onSelect(text)}
          />
        ))}
      </View>
    </Section>
  );
}
