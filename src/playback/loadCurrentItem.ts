import { shallow } from 'zustand/vanilla/shallow';
import type { ArticleDocument } from '../articles/buildArticleDocument';
import {
  getCurrentEntry,
  getNarrationPosition,
  type QueueEntry,
} from '../database/repositories/queueRepository';
import { findSameUtteranceIndex } from '../narration/findUtterances';
import type { AudioItem, PlayableItem, SpokenItem } from '../queue/queueHandlers';
import { isSameRef } from '../queue/queueRefs';
import type { EngineContext } from './engineContext';
import { buildNarrationPosition, findNearestIndex } from './narrationPositions';
import { buildSpokenItemState, EMPTY_ITEM_STATE, type ItemState } from './playbackStore';

/** Brings the store up to date with the first unfinished item of the stored queue. */
export async function loadCurrentItem(context: EngineContext): Promise<void> {
  const { database, queue, speech, store } = context;
  const entry = await getCurrentEntry(database);
  const item = entry && (await queue.loadItem(entry));
  const loadedItem = store.getState().currentItem;
  const speed = item?.showSpeed ?? speech.voiceStore.getState().speed;

  if (!item) {
    store.setState({ ...EMPTY_ITEM_STATE, speed });
  } else if (loadedItem && isSameRef(item, loadedItem)) {
    store.setState({ currentItem: updateEntryFields(loadedItem, entry), speed });
    if (item.medium === 'speech') adoptChangedText(context, item);
  } else {
    store.setState({ ...EMPTY_ITEM_STATE, ...(await loadItemState(context, item)), speed });
    if (item.medium === 'audio') loadChapters(context, item).catch(context.notices.showError);
  }
}

/** Returns `item` itself if no field has changed, so that its components do not render again. */
function updateEntryFields(
  item: PlayableItem,
  { refType, feedId, ...fields }: QueueEntry,
): PlayableItem {
  const updatedItem = { ...item, ...fields };
  return shallow(updatedItem, item) ? item : updatedItem;
}

async function loadItemState(
  { database }: EngineContext,
  item: PlayableItem,
): Promise<Partial<ItemState>> {
  if (item.medium === 'audio') {
    return { currentItem: item, positionSec: item.positionSec, durationSec: item.durationSec };
  }
  const position = await getNarrationPosition(database, item.id);
  return buildSpokenItemState(item, position ? findNearestIndex(item.narration, position) : 0);
}

/**
 * Adopts a changed text at the sentence being spoken. A text without that sentence continues at the
 * nearest paragraph, which interrupts playback only for a translation that the user has switched.
 */
function adoptChangedText({ store }: EngineContext, item: SpokenItem): void {
  const { narration } = item;
  const { currentItem, status, utteranceIndex } = store.getState();
  if (currentItem?.medium !== 'speech' || narration === currentItem.narration) return;

  const position = buildNarrationPosition(currentItem, utteranceIndex);
  const canAdopt =
    status === 'paused' ||
    findSameUtteranceIndex(narration, utteranceIndex, position.utteranceText) >= 0 ||
    isTranslationSwitched(narration.document, currentItem.narration.document);
  if (canAdopt) store.setState(buildSpokenItemState(item, findNearestIndex(narration, position)));
}

/** The arrival of the full text also deletes the excerpt's translation, which is not a switch. */
function isTranslationSwitched(document: ArticleDocument, previous: ArticleDocument): boolean {
  if (document.translatedLanguage === previous.translatedLanguage) return false;
  return document.translatedLanguage !== null || document.isExcerpt === previous.isExcerpt;
}

async function loadChapters({ queue, store }: EngineContext, item: AudioItem): Promise<void> {
  const chapters = await queue.handlers[item.refType].loadChapters(item.refId);
  const { currentItem } = store.getState();
  if (currentItem?.medium === 'audio' && isSameRef(item, currentItem)) {
    store.setState({ currentItem: { ...currentItem, chapters } });
  }
}
