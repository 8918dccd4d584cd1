import {
  articles,
  episodes,
  feeds,
  folders,
  queueItems,
  showPrefs,
  summaries,
} from '../database/schema';
import { subscribeToTables } from '../database/subscribeToTables';
import { createCoalescedTask } from '../utils/createCoalescedTask';
import { listChildren } from './browseTree';
import type { CarDependencies } from './carDependencies';
import type { MediaItem, SessionDelegate } from './mediaSession';

const LISTED_TABLES = [articles, episodes, feeds, folders, queueItems, showPrefs, summaries];

/** More lists than a car keeps open: four tabs and the screens above them. */
const MAX_TRACKED_LIST_COUNT = 16;

/**
 * Serves a car's lists and reports those that change. A reload can reset the driver's scroll
 * position, so a write that leaves a list as it was, such as a saved position, is not reported.
 */
export function createListTracker(
  dependencies: CarDependencies,
): Pick<SessionDelegate, 'listChildren'> {
  const { database, mediaSession, notices, settingsStore, tableChanges } = dependencies;
  const snapshotsByParentId = new Map<string, string>();
  const comparison = createCoalescedTask(reportChangedLists, notices.showError);

  function loadList(parentId: string): Promise<MediaItem[]> {
    return listChildren(database, parentId, settingsStore.getState());
  }

  async function reportChangedLists(): Promise<void> {
    const isOverLimit = snapshotsByParentId.size > MAX_TRACKED_LIST_COUNT;
    for (const [parentId, snapshot] of snapshotsByParentId) {
      if (isOverLimit || snapshot !== JSON.stringify(await loadList(parentId))) {
        // A car that still shows the list requests it again, which resumes its tracking.
        snapshotsByParentId.delete(parentId);
        mediaSession.notifyChildrenChanged(parentId);
      }
    }
  }

  async function listAndTrack(parentId: string): Promise<MediaItem[]> {
    const items = await loadList(parentId);
    snapshotsByParentId.set(parentId, JSON.stringify(items));
    return items;
  }

  function compareIfConnected(): void {
    if (mediaSession.carConnection.getState().isConnected) comparison.requestRun();
  }

  mediaSession.carConnection.subscribe(({ isConnected }) => {
    if (isConnected) comparison.requestRun();
    else snapshotsByParentId.clear();
  });
  subscribeToTables(tableChanges, LISTED_TABLES, compareIfConnected);
  settingsStore.subscribe(compareIfConnected);

  return { listChildren: (parentId) => comparison.runExclusively(() => listAndTrack(parentId)) };
}
