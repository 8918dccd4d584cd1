import { getNextEntry } from '../database/repositories/queueRepository';
import { buildClosingNote } from '../narration/buildClosingNote';
import { findFirstNewIndex } from '../narration/findUtterances';
import { translatePhrase } from '../narration/phrases/buildPhrase';
import { NOTES } from '../narration/phrases/notes';
import type { EngineContext } from './engineContext';
import { buildBufferingState, buildSpokenItemState, selectNarration } from './playbackStore';
import { listUpcomingPhrases, PREPARED_PHRASE_COUNT, speakUtterance } from './speakUtterance';

/** Speaks the store's narration from its current sentence until it ends or `signal` stops it. */
export async function playNarration(context: EngineContext, signal: AbortSignal): Promise<void> {
  const advanceText = (): boolean => advanceUtterance(context) || advanceToFullText(context);
  while (!signal.aborted) {
    await speakCurrentUtterance(context, signal);
    if (signal.aborted || advanceText()) continue;

    await speakClosingNote(context, signal);
    // The full text can also arrive during the note.
    if (signal.aborted || !advanceText()) return;
  }
}

async function speakClosingNote(
  { speech, store }: EngineContext,
  signal: AbortSignal,
): Promise<void> {
  const narration = selectNarration(store.getState());
  const note = narration && buildClosingNote(narration);
  if (!note) return;
  const { language, voice } = narration;
  const { text, tone } = note;
  if (tone) await speech.playTone(tone, signal);
  else {
    await speech.speakPhrase({ text, language, voice, speed: store.getState().speed }, { signal });
  }
}

export async function speakCurrentUtterance(
  context: EngineContext,
  signal: AbortSignal,
): Promise<void> {
  const { notices, speech, store } = context;
  const { currentItem, speed, utteranceIndex } = store.getState();
  if (currentItem?.medium !== 'speech') return;

  function onBufferingChange(isBuffering: boolean): void {
    store.setState(buildBufferingState(isBuffering));
    if (!isBuffering) prepareUpcomingPhrases(context).catch(notices.showError);
  }

  await speakUtterance(speech, currentItem.narration, utteranceIndex, {
    signal,
    speed,
    onBufferingChange,
    fallbackNote: translatePhrase(NOTES.offlineVoice, currentItem.narration.language),
  });
}

/** Reads the store again, because the full text may have arrived during the sentence. */
export function advanceUtterance({ store }: EngineContext): boolean {
  const { currentItem: item, utteranceIndex } = store.getState();
  if (item?.medium !== 'speech' || !item.narration.utterances[utteranceIndex + 1]) return false;
  store.setState(buildSpokenItemState(item, utteranceIndex + 1));
  return true;
}

/** After an excerpt, continues with a full text that arrived too late to replace it. */
function advanceToFullText({ store }: EngineContext): boolean {
  const { currentItem: excerpt, deferredItem: fullText } = store.getState();
  if (excerpt?.medium !== 'speech') return false;
  if (fullText?.narration.language !== excerpt.narration.language) return false;
  const index = findFirstNewIndex(fullText.narration, excerpt.narration);
  if (index >= 0) store.setState(buildSpokenItemState(fullText, index));
  return index >= 0;
}

/** Near the end of the narration, the upcoming phrases include the start of the next item. */
async function prepareUpcomingPhrases(context: EngineContext): Promise<void> {
  const { database, queue, speech, store } = context;
  const state = store.getState();
  const narration = selectNarration(state);
  const phrases = narration ? listUpcomingPhrases(speech, narration, state.utteranceIndex + 1) : [];
  if (phrases.length < PREPARED_PHRASE_COUNT) {
    const nextEntry = await getNextEntry(database);
    const nextItem = nextEntry && (await queue.loadItem(nextEntry));
    if (nextItem?.medium === 'speech') {
      phrases.push(...listUpcomingPhrases(speech, nextItem.narration, 0));
    }
  }
  speech.preparePhrases(phrases.slice(0, PREPARED_PHRASE_COUNT));
}
