import type { Narration } from '../narration/buildNarration';
import type { Phrase, SpeechOptions } from '../speech/createSpeaker';
import type { SpeechService } from '../speech/createSpeechService';

type UtteranceList = Pick<Narration, 'language' | 'utterances'>;

/** How many sentences are synthesized ahead of the one being spoken. */
export const PREPARED_PHRASE_COUNT = 4;

/** Speaks the utterance at `index`, and then the pause for the end of a sentence or a paragraph. */
export async function speakUtterance(
  speech: SpeechService,
  { language, utterances }: UtteranceList,
  index: number,
  options: SpeechOptions,
): Promise<void> {
  const utterance = utterances[index];
  if (!utterance) return;
  await speech.speakPhrase({ text: utterance.text, language }, options);

  const { sentencePauseMs, paragraphPauseMs } = speech.voiceStore.getState();
  const endsParagraph = utterances[index + 1]?.blockIndex !== utterance.blockIndex;
  await speech.playSilence(endsParagraph ? paragraphPauseMs : sentencePauseMs, options.signal);
}

export function listUpcomingPhrases(
  { language, utterances }: UtteranceList,
  startIndex: number,
): Phrase[] {
  return utterances
    .slice(startIndex, startIndex + PREPARED_PHRASE_COUNT)
    .map(({ text }) => ({ text, language }));
}
