import type { QueueEntry } from '../database/repositories/queueRepository';
import { articleContents, articles, feeds, queueItems, summaries } from '../database/schema';
import { subscribeToTables } from '../database/subscribeToTables';
import { createCoalescedTask } from '../utils/createCoalescedTask';
import type { CarDependencies } from './carDependencies';
import type { SessionState } from './mediaSession';
import { listUnfinishedEntries } from './nodeQueries';
import { buildSessionState, extrapolatePosition, IDLE_STATE } from './sessionState';

interface StateMirror {
  /** Publishes the current state even if it is unchanged. */
  publishState(): void;
}

/** The system advances the position itself, and each update redraws Android's notification. */
const MAX_POSITION_DRIFT_SEC = 3;

/** Keeps the media session's state equal to the playback store's. */
export function createStateMirror(dependencies: CarDependencies): StateMirror {
  const { database, mediaSession, notices, playback, tableChanges } = dependencies;
  const queueReload = createCoalescedTask(reloadQueue, notices.showError);
  let unfinishedEntries: QueueEntry[] = [];
  let publishedState = IDLE_STATE;
  let publishedAt = Date.now();

  function buildState(): SessionState {
    return buildSessionState(playback.store.getState(), unfinishedEntries);
  }

  function publishState(): void {
    publishedState = buildState();
    publishedAt = Date.now();
    mediaSession.setState(publishedState);
  }

  function publishIfChanged(): void {
    if (hasChanged(publishedState, buildState(), Date.now() - publishedAt)) publishState();
  }

  async function reloadQueue(): Promise<void> {
    unfinishedEntries = await listUnfinishedEntries(database);
    publishIfChanged();
  }

  /** Only a car displays the upcoming titles, and every refresh writes to their tables. */
  function reloadIfConnected(): void {
    if (mediaSession.carConnection.getState().isConnected) queueReload.requestRun();
  }

  playback.store.subscribe(({ errorMessage }, previousState) => {
    publishIfChanged();
    if (errorMessage && errorMessage !== previousState.errorMessage) {
      mediaSession.showMessage(errorMessage);
    }
  });
  subscribeToTables(tableChanges, [queueItems, summaries], queueReload.requestRun);
  subscribeToTables(tableChanges, [articles, articleContents, feeds], reloadIfConnected);
  mediaSession.carConnection.subscribe(reloadIfConnected);
  playback.ready.then(queueReload.requestRun).catch(notices.showError);

  return { publishState };
}

function hasChanged(previous: SessionState, next: SessionState, elapsedMs: number): boolean {
  const driftSec = Math.abs(next.positionSec - extrapolatePosition(previous, elapsedMs));
  const expected = { ...previous, positionSec: next.positionSec };
  return driftSec > MAX_POSITION_DRIFT_SEC || JSON.stringify(next) !== JSON.stringify(expected);
}
