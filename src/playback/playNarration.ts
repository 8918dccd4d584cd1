import { getNextEntry } from '../database/repositories/queueRepository';
import type { Narration } from '../narration/buildNarration';
import { findFirstNewIndex } from '../narration/findUtterances';
import type { Phrase } from '../speech/createSpeaker';
import { UserError } from '../utils/userError';
import type { QueueTracker } from './createQueueTracker';
import type { EngineContext } from './engineContext';
import { buildNarrationState } from './narrationPositions';
import { listUpcomingPhrases, PREPARED_PHRASE_COUNT, speakUtterance } from './speakUtterance';

const FULL_TEXT_TIMEOUT_MS = 6000;

const EXCERPT_NOTE: Phrase = { text: 'That was only an excerpt of the story.', language: 'en' };
const NO_TEXT_NOTE: Phrase = { text: 'This story has no text to read.', language: 'en' };

/** Speaks the store's narration from its current sentence until it ends or `signal` stops it. */
export async function playNarration(
  context: EngineContext,
  tracker: QueueTracker,
  signal: AbortSignal,
): Promise<void> {
  const { speech, store } = context;
  await waitForFullText(context, signal);
  await tracker.waitUntilCurrent();
  assertTextFetched(store.getState().narration);

  let hasUtterance = true;
  while (hasUtterance && !signal.aborted) {
    await speakCurrentUtterance(context, signal);
    if (signal.aborted) return;
    hasUtterance = advanceUtterance(context) || (await advanceToFullText(context, signal));
  }

  const note = getClosingNote(store.getState().narration);
  if (note && (await speech.findVoice(note.language))) await speech.speakPhrase(note, { signal });
}

function hasBodyText({ utterances }: Narration): boolean {
  return utterances.length > 1;
}

/** Speaking only the title would mark the article read and remove it from the queue. */
function assertTextFetched(narration: Narration | null): void {
  if (narration?.document.isExcerpt && !hasBodyText(narration)) {
    throw new UserError('The story’s text couldn’t be fetched.');
  }
}

function getClosingNote(narration: Narration | null): Phrase | null {
  if (!narration) return null;
  if (!hasBodyText(narration)) return NO_TEXT_NOTE;
  return narration.document.isExcerpt ? EXCERPT_NOTE : null;
}

/** Waits briefly for the full text of an article that is about to start with only its excerpt. */
async function waitForFullText(context: EngineContext, signal: AbortSignal): Promise<void> {
  const { articles, notices, speech, store } = context;
  const { currentItem, narration, utteranceIndex } = store.getState();
  if (!currentItem || !narration?.document.isExcerpt || utteranceIndex > 0) return;
  const extraction = articles.fetchFullText(currentItem.refId).catch(notices.showError);
  await speech.waitInSilence(extraction, FULL_TEXT_TIMEOUT_MS, signal);
}

async function speakCurrentUtterance(context: EngineContext, signal: AbortSignal): Promise<void> {
  const { notices, speech, store } = context;
  const { narration, utteranceIndex } = store.getState();
  if (!narration) return;

  function onBufferingChange(isBuffering: boolean): void {
    store.setState({ status: isBuffering ? 'buffering' : 'playing' });
    if (!isBuffering) prepareUpcomingPhrases(context).catch(notices.showError);
  }

  await speakUtterance(speech, narration, utteranceIndex, { signal, onBufferingChange });
}

/** Reads the store again, because the full text may have arrived during the sentence. */
function advanceUtterance({ store }: EngineContext): boolean {
  const { narration, utteranceIndex } = store.getState();
  if (!narration?.utterances[utteranceIndex + 1]) return false;
  store.setState(buildNarrationState(narration, utteranceIndex + 1));
  return true;
}

/** After an excerpt, continues with a full text that arrived too late to replace it. */
async function advanceToFullText(
  { loadNarration, store }: EngineContext,
  signal: AbortSignal,
): Promise<boolean> {
  const { currentItem, narration: excerpt } = store.getState();
  const fullText = currentItem && (await loadNarration(currentItem));
  if (signal.aborted || !excerpt || fullText?.language !== excerpt.language) return false;
  const index = findFirstNewIndex(fullText, excerpt);
  if (index >= 0) store.setState(buildNarrationState(fullText, index));
  return index >= 0;
}

/** Near the end of the narration, the upcoming phrases include the start of the next item. */
async function prepareUpcomingPhrases(context: EngineContext): Promise<void> {
  const { database, loadNarration, speech, store } = context;
  const { narration, utteranceIndex } = store.getState();
  const phrases = narration ? listUpcomingPhrases(narration, utteranceIndex + 1) : [];
  if (phrases.length < PREPARED_PHRASE_COUNT) {
    const nextItem = await getNextEntry(database);
    const nextNarration = nextItem && (await loadNarration(nextItem));
    if (nextNarration) phrases.push(...listUpcomingPhrases(nextNarration, 0));
  }
  speech.preparePhrases(phrases.slice(0, PREPARED_PHRASE_COUNT));
}
