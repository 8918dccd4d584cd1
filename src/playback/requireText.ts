import { hasBodyText } from '../narration/buildClosingNote';
import type { SpokenItem } from '../queue/queueHandlers';
import { CAUSES } from './causes';
import type { ItemSelector } from './createItemSelector';
import type { QueueTracker } from './createQueueTracker';
import type { EngineContext } from './engineContext';
import { ConnectionError, PlaybackError } from './playbackErrors';
import type { PlaybackState } from './playbackStore';

const FULL_TEXT_TIMEOUT_MS = 6000;

/**
 * Waits briefly for the full text of an article that is about to start with only its excerpt.
 * Throws if the article should wait unread, since speaking it marks it read.
 */
export async function requireText(
  { networkMonitor, notices, queue, speech, store }: EngineContext,
  { tracker, selector }: { tracker: QueueTracker; selector: ItemSelector },
  signal: AbortSignal,
): Promise<void> {
  const excerpt = selectUnstartedExcerpt(store.getState());
  const extraction = excerpt && queue.handlers[excerpt.refType].fetchFullText?.(excerpt.refId);
  if (!extraction) return;
  await speech.waitInSilence(extraction.catch(notices.showError), FULL_TEXT_TIMEOUT_MS, signal);
  await tracker.waitUntilCurrent();

  const item = selectUnstartedExcerpt(store.getState());
  if (!item) return;
  const isAccepted = !item.needsConnection || (await selector.acceptsExcerpt(item));
  if (isAccepted && hasBodyText(item.narration)) return;
  // The page of a video or a comic has failed because it has no text, so a retry would fail too.
  if (!item.needsConnection && item.narration.utterances.some(({ isCue }) => isCue)) return;
  const cause = networkMonitor.getState().isOnline ? CAUSES.textUnreachable : CAUSES.textOffline;
  throw item.needsConnection ? new ConnectionError(cause) : new PlaybackError(cause);
}

function selectUnstartedExcerpt({ currentItem, utteranceIndex }: PlaybackState): SpokenItem | null {
  if (currentItem?.medium !== 'speech' || utteranceIndex > 0) return null;
  return currentItem.narration.document.isExcerpt ? currentItem : null;
}
