import { subscribeToReconnection } from '../core/network';
import { articleContents, queueItems } from '../database/schema';
import { subscribeToTables } from '../database/subscribeToTables';
import type { Translations } from '../narration/phrases/buildPhrase';
import { NOTES } from '../narration/phrases/notes';
import { announceNote } from './announceNote';
import type { EngineContext, Prelude } from './engineContext';

/** Builds the preludes for a current item that cannot play, when no other item can either. */
export interface ConnectionWaiter {
  /** Waits until the item is worth another attempt, or pauses once `MAX_WAIT_MS` have passed. */
  buildWaitPrelude(cause: Translations): Prelude;
  buildStopPrelude(cause: Translations): Prelude;
}

/** A phone can report a connection throughout a tunnel, so no event may mark its end. */
const RETRY_INTERVAL_MS = 10_000;

/** Waiting plays silence, which keeps the phone awake. */
const MAX_WAIT_MS = 30 * 60_000;

export function createConnectionWaiter(context: EngineContext): ConnectionWaiter {
  const { networkMonitor, speech, store, tableChanges } = context;
  let endInterval = (): void => {};
  subscribeToReconnection(networkMonitor, () => endInterval());
  subscribeToTables(tableChanges, [queueItems, articleContents], () => endInterval());

  function buildStopPrelude(cause: Translations): Prelude {
    return async (signal) => {
      store.setState({ errorMessage: cause.en, waitStartTime: null });
      await announceNote(context, { translations: NOTES.stopped, cause }, signal);
      return 'pause';
    };
  }

  function buildWaitPrelude(cause: Translations): Prelude {
    const change = new Promise<void>((resolve) => (endInterval = resolve));
    return async (signal) => {
      const { waitStartTime } = store.getState();
      store.setState({ errorMessage: cause.en, waitStartTime: waitStartTime ?? Date.now() });
      if (waitStartTime === null) {
        await announceNote(context, { translations: NOTES.waiting, cause }, signal);
      } else if (Date.now() - waitStartTime >= MAX_WAIT_MS) {
        return buildStopPrelude(cause)(signal);
      }
      await speech.waitInSilence(change, RETRY_INTERVAL_MS, signal);
    };
  }

  return { buildStopPrelude, buildWaitPrelude };
}
