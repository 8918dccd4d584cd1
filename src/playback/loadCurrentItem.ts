import { shallow } from 'zustand/vanilla/shallow';
import type { ArticleDocument } from '../articles/buildArticleDocument';
import {
  getCurrentEntry,
  getNarrationPosition,
  type QueueEntry,
} from '../database/repositories/queueRepository';
import { findSameUtteranceIndex } from '../narration/findUtterances';
import { isSameRef } from '../queue/queueRefs';
import type { EngineContext } from './engineContext';
import { buildNarrationState } from './narrationPositions';
import { EMPTY_ITEM_STATE, type ItemState, selectCurrentUtterance } from './playbackStore';

/** Brings the store up to date with the first unfinished item of the stored queue. */
export async function loadCurrentItem(context: EngineContext): Promise<void> {
  const { database, notices, speech, store } = context;
  const item = await getCurrentEntry(database);
  const loadedItem = store.getState().currentItem;
  const speed = item?.showSpeed ?? speech.voiceStore.getState().speed;

  if (!item) {
    store.setState({ ...EMPTY_ITEM_STATE, speed });
  } else if (isSameRef(item, loadedItem)) {
    store.setState({ currentItem: shallow(item, loadedItem) ? loadedItem : item, speed });
    await refreshNarration(context, item);
  } else {
    const position = await loadPosition(context, item);
    store.setState({ ...EMPTY_ITEM_STATE, ...position, currentItem: item, speed });
    if (item.refType === 'episode') loadChapters(context, item).catch(notices.showError);
  }
}

async function loadPosition(
  { database, loadNarration }: EngineContext,
  item: QueueEntry,
): Promise<Partial<ItemState>> {
  const narration = await loadNarration(item);
  if (!narration) return { positionSec: item.positionSec, durationSec: item.durationSec };

  const saved = await getNarrationPosition(database, item.id);
  const index = findSameUtteranceIndex(narration, saved?.utteranceIndex ?? 0, saved?.utteranceText);
  return buildNarrationState(narration, index);
}

/**
 * Adopts a changed text at the sentence being spoken. A text without that sentence starts from its
 * title, which during playback is right only for a translation that the user has switched.
 */
async function refreshNarration(
  { loadNarration, store }: EngineContext,
  item: QueueEntry,
): Promise<void> {
  const narration = await loadNarration(item);
  const state = store.getState();
  if (!narration || narration === state.narration) return;

  const spokenText = selectCurrentUtterance(state)?.text;
  const index = findSameUtteranceIndex(narration, state.utteranceIndex, spokenText);
  const canRestart =
    state.status === 'paused' ||
    isTranslationSwitched(narration.document, state.narration?.document);
  if (index >= 0 || canRestart) store.setState(buildNarrationState(narration, index));
}

/** The arrival of the full text also deletes the excerpt's translation, which is not a switch. */
function isTranslationSwitched(document: ArticleDocument, previous?: ArticleDocument): boolean {
  if (document.translatedLanguage === previous?.translatedLanguage) return false;
  return document.translatedLanguage !== null || document.isExcerpt === previous?.isExcerpt;
}

async function loadChapters({ podcasts, store }: EngineContext, item: QueueEntry): Promise<void> {
  const chapters = await podcasts.loadChapters(item.refId);
  if (isSameRef(item, store.getState().currentItem)) store.setState({ chapters });
}
