import type { Narration } from '../narration/buildNarration';
import type { Phrase, SpeechOptions } from '../speech/createSpeaker';
import type { SpeechService } from '../speech/createSpeechService';

type UtteranceList = Pick<Narration, 'language' | 'utterances'>;

/** How many sentences are synthesized ahead of the one being spoken. */
export const PREPARED_PHRASE_COUNT = 4;

/** Speaks the utterance at `index`, with the pause that follows it. */
export async function speakUtterance(
  speech: SpeechService,
  list: UtteranceList,
  index: number,
  options: SpeechOptions,
): Promise<void> {
  const phrase = buildPhrase(list, index);
  if (phrase) await speech.speakPhrase(phrase, options);
}

export function listUpcomingPhrases(list: UtteranceList, startIndex: number): Phrase[] {
  return Array.from({ length: PREPARED_PHRASE_COUNT }, (_, offset) =>
    buildPhrase(list, startIndex + offset),
  ).filter((phrase) => phrase !== null);
}

function buildPhrase({ language, utterances }: UtteranceList, index: number): Phrase | null {
  const utterance = utterances[index];
  if (!utterance) return null;
  const endsParagraph = utterances[index + 1]?.blockIndex !== utterance.blockIndex;
  return { text: utterance.text, language, pause: endsParagraph ? 'paragraph' : 'sentence' };
}
