import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { shallow } from 'zustand/vanilla/shallow';
import type { ArticleDocument } from '../articles/buildArticleDocument';
import {
  getCurrentEntry,
  getNarrationPosition,
  QUEUE_ENTRY_TABLES,
  type QueueEntry,
} from '../database/repositories/queueRepository';
import { narrationPositions } from '../database/schema';
import { subscribeToTables } from '../database/subscribeToTables';
import { findSameUtteranceIndex } from '../narration/findUtterances';
import type { AudioItem, PlayableItem, SpokenItem } from '../queue/queueHandlers';
import { isSameRef } from '../queue/queueRefs';
import type { EngineContext } from './engineContext';
import { buildNarrationPosition, findNearestIndex } from './narrationPositions';
import { buildSpokenItemState, EMPTY_ITEM_STATE, type ItemState } from './playbackStore';

/** The part of the store that a newly current item replaces. */
export type LoadedState = ItemState & { currentItem: PlayableItem; speed: number };

/** Positions flow only from the store to the database. */
const TRACKED_TABLES = QUEUE_ENTRY_TABLES.filter((table) => table !== narrationPositions);

/** Calls `listener` after each change that can alter a loaded item. */
export function subscribeToItemChanges(
  { speech, tableChanges }: EngineContext,
  listener: () => void,
): void {
  speech.voiceStore.subscribe(listener);
  subscribeToTables(tableChanges, TRACKED_TABLES, listener);
}

/** Brings the store up to date with the stored queue's current item, unless `isStoreAhead`. */
export async function loadCurrentItem(
  context: EngineContext,
  isStoreAhead: () => boolean,
): Promise<void> {
  const { database, queue, store } = context;
  const entry = await getCurrentEntry(database);
  const item = entry && (await queue.loadItem(entry));
  // A deletion between the two queries requests another run, and must not pass for an empty queue.
  const isEntryDeleted = entry && !item && (await getCurrentEntry(database))?.id !== entry.id;
  if (isEntryDeleted || isStoreAhead()) return;
  const loadedItem = store.getState().currentItem;
  const speed = getSpeed(context, item);

  if (!item) {
    store.setState({ ...EMPTY_ITEM_STATE, speed });
  } else if (loadedItem && isSameRef(item, loadedItem)) {
    const fields = item.medium === 'audio' ? omit(item, ['chapters']) : entry;
    store.setState({ currentItem: updateEntryFields(loadedItem, fields), speed });
    if (item.medium === 'speech') adoptChangedText(context, item);
  } else {
    const state = await loadItemState(context, item);
    if (!isStoreAhead()) setLoadedState(context, state);
  }
}

export function setLoadedState(context: EngineContext, state: LoadedState): void {
  const { currentItem: item } = state;
  context.store.setState(state);
  if (item.medium === 'audio') loadChapters(context, item).catch(context.notices.showError);
}

function getSpeed({ speech }: EngineContext, item: PlayableItem | null): number {
  return item?.feedSpeed ?? speech.voiceStore.getState().speed;
}

/** Returns `item` itself if no field has changed, so that its components do not render again. */
function updateEntryFields(
  item: PlayableItem,
  { refType, feedId, ...fields }: QueueEntry,
): PlayableItem {
  const updatedItem = { ...item, ...fields };
  return shallow(updatedItem, item) ? item : updatedItem;
}

/** Returns the state of `item` at its stored position. */
export async function loadItemState(
  context: EngineContext,
  item: PlayableItem,
): Promise<LoadedState> {
  const state = { ...EMPTY_ITEM_STATE, currentItem: item, speed: getSpeed(context, item) };
  if (item.medium === 'audio') {
    return { ...state, positionSec: item.positionSec, durationSec: item.durationSec };
  }
  const position = await getNarrationPosition(context.database, item.id);
  const index = position ? findNearestIndex(item.narration, position) : 0;
  return { ...state, ...buildSpokenItemState(item, index), currentItem: item };
}

/**
 * Adopts a changed text at the sentence being spoken. A text without that sentence continues at the
 * nearest paragraph, which interrupts playback only for a translation that the user has switched.
 */
function adoptChangedText({ store }: EngineContext, item: SpokenItem): void {
  const { narration } = item;
  const { currentItem, status, utteranceIndex } = store.getState();
  if (currentItem?.medium !== 'speech') return;
  if (narration === currentItem.narration && isEqual(item.headlines, currentItem.headlines)) return;

  const position = buildNarrationPosition(currentItem, utteranceIndex);
  const canAdopt =
    status === 'paused' ||
    findSameUtteranceIndex(narration, utteranceIndex, position.utteranceText) >= 0 ||
    isTranslationSwitched(narration.document, currentItem.narration.document);
  if (canAdopt) store.setState(buildSpokenItemState(item, findNearestIndex(narration, position)));
  store.setState({ deferredItem: canAdopt ? null : item });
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
