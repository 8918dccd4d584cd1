import { type Headline, markHeadlineHeard } from '../database/repositories/headlineRepository';
import { NOTES } from '../narration/phrases/notes';
import { HEADLINE_PAUSE_MS } from '../speech/listeningTime';
import { getLanguageName } from '../utils/locales';
import { announceNote } from './announceNote';
import type { EngineContext } from './engineContext';
import { selectCurrentHeadline } from './headlineSelectors';
import { buildSpokenItemState, selectCurrentUtterance, selectNarration } from './playbackStore';
import { advanceUtterance, speakCurrentUtterance } from './playNarration';

/** Speaks the store's headline run from its current headline until it ends or `signal` stops it. */
export async function playHeadlines(context: EngineContext, signal: AbortSignal): Promise<void> {
  do {
    adoptDeferredRun(context);
    const headline = selectCurrentHeadline(context.store.getState());
    if (headline) await speakHeadline(context, headline, signal);
    else await speakCurrentUtterance(context, signal);
  } while (!signal.aborted && advanceUtterance(context));
}

/** A run is deferred if its audible headline is deleted or retitled. */
function adoptDeferredRun({ store }: EngineContext): void {
  const { deferredItem: run } = store.getState();
  const utterance = selectCurrentUtterance(store.getState());
  if (!run || !utterance) return;
  const index = run.narration.utterances.findIndex(
    ({ blockIndex }) => blockIndex >= utterance.blockIndex,
  );
  store.setState({ ...buildSpokenItemState(run, index), deferredItem: null });
}

/** Omits a headline whose language has no voice, so that one source cannot fail the whole run. */
async function speakHeadline(
  context: EngineContext,
  headline: Headline,
  signal: AbortSignal,
): Promise<void> {
  const { database, notices, speech, store } = context;
  const { language = 'en', voice } = selectCurrentUtterance(store.getState()) ?? {};
  const hasVoice = Boolean(voice ?? (await speech.findVoice(language)));
  if (signal.aborted) return;
  if (!hasVoice) return announceMissingVoice(context, language, signal);

  await speakCurrentUtterance(context, signal);
  if (signal.aborted) return;
  markHeadlineHeard(database, headline).catch(notices.showError);
  await speech.playSilence(Math.round(HEADLINE_PAUSE_MS / store.getState().speed), signal);
}

/** Explains the omission once, at the run's first headline in `language`. */
async function announceMissingVoice(
  context: EngineContext,
  language: string,
  signal: AbortSignal,
): Promise<void> {
  const state = context.store.getState();
  const firstIndex = selectNarration(state)?.utterances.findIndex(
    (utterance) => utterance.language === language && !utterance.voice,
  );
  if (firstIndex !== state.utteranceIndex) return;
  const values = { language: getLanguageName(language) };
  await announceNote(context, { translations: NOTES.skippedHeadlines, values }, signal);
}
