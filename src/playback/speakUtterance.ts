import type { Narration } from '../narration/buildNarration';
import { applyPronunciations } from '../narration/wording/applyPronunciations';
import type { Phrase, SpeechOptions } from '../speech/createSpeaker';
import type { SpeechService } from '../speech/createSpeechService';

type UtteranceList = Pick<Narration, 'language' | 'voice' | 'utterances'>;

/** How many sentences are synthesized ahead of the one being spoken. */
export const PREPARED_PHRASE_COUNT = 4;

/** Speaks the utterance at `index`, with the pause that follows it, or plays its tone. */
export async function speakUtterance(
  speech: SpeechService,
  list: UtteranceList,
  index: number,
  { speed, ...options }: SpeechOptions & Pick<Phrase, 'speed'>,
): Promise<void> {
  const tone = list.utterances[index]?.tone;
  if (tone) return speech.playTone(tone, options.signal);
  const phrase = buildUtterancePhrase(speech, list, index);
  if (phrase) await speech.speakPhrase({ ...phrase, speed }, options);
}

export function listUpcomingPhrases(
  speech: SpeechService,
  list: UtteranceList,
  startIndex: number,
): Phrase[] {
  return Array.from({ length: PREPARED_PHRASE_COUNT }, (_, offset) =>
    buildUtterancePhrase(speech, list, startIndex + offset),
  ).filter((phrase) => phrase !== null);
}

/** Pronunciations apply here, so that a new one takes effect without moving a saved position. */
function buildUtterancePhrase(
  { voiceStore }: SpeechService,
  list: UtteranceList,
  index: number,
): Phrase | null {
  const utterance = list.utterances[index];
  if (!utterance) return null;
  const { language = list.language, voice = list.voice } = utterance;
  const text = applyPronunciations(utterance.text, voiceStore.getState().pronunciations, language);
  return text ? { text, language, voice, pause: utterance.pause } : null;
}
