import type { PersistedStore } from '../stores/createPersistedStore';
import { UserError } from '../utils/userError';
import { type Pronunciation, PRONUNCIATION_LIMITS, type VoicePrefs } from './voiceStore';

export interface PronunciationEditor {
  /**
   * Adds `entry`, or puts it in the place of `replacedEntry`. Throws a `UserError` if it is invalid
   * or its word has another entry.
   */
  savePronunciation(entry: Pronunciation, replacedEntry?: Pronunciation): void;
  deletePronunciation(entry: Pronunciation): void;
}

function normalizeInput(input: string): string {
  const text = input.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (text.length > PRONUNCIATION_LIMITS.textLength) {
    throw new UserError(`Use at most ${PRONUNCIATION_LIMITS.textLength} characters`);
  }
  return text;
}

export function createPronunciationEditor(
  voiceStore: PersistedStore<VoicePrefs>,
): PronunciationEditor {
  function listOtherEntries(entry?: Pronunciation): Pronunciation[] {
    return voiceStore.getState().pronunciations.filter(({ written }) => written !== entry?.written);
  }

  return {
    savePronunciation(input, replacedEntry) {
      const entry = {
        written: normalizeInput(input.written),
        spoken: normalizeInput(input.spoken),
      };
      const entries = listOtherEntries(replacedEntry);
      if (!entry.written) throw new UserError('Enter a word or phrase');
      if (entries.some(({ written }) => written === entry.written)) {
        throw new UserError('This already has a pronunciation');
      }
      if (entries.length >= PRONUNCIATION_LIMITS.entryCount) {
        throw new UserError(
          `You can have at most ${PRONUNCIATION_LIMITS.entryCount} pronunciations`,
        );
      }
      entries.push(entry);
      entries.sort((first, second) => first.written.localeCompare(second.written));
      voiceStore.setState({ pronunciations: entries });
    },
    deletePronunciation(entry) {
      voiceStore.setState({ pronunciations: listOtherEntries(entry) });
    },
  };
}
