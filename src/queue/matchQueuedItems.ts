import { uniqBy } from 'es-toolkit/array';
import type { Database } from '../database/createDatabase';
import { listUnfinishedItems } from '../database/repositories/queueRepository';
import type { QueueItem, QueueRef, RefType } from '../types';
import type { QueueHandlers } from './queueHandlers';
import { groupIdsByRefType } from './queueRefs';

interface QueueMatch {
  ref: QueueRef;
  /** The unfinished item with the same content as `ref`. */
  queuedItem: QueueItem | undefined;
}

/** Returns one match for each distinct content in `refs`. */
export async function matchQueuedItems(
  database: Database,
  handlers: QueueHandlers,
  refs: QueueRef[],
): Promise<QueueMatch[]> {
  const items = await listUnfinishedItems(database);
  const originalIdsByRefType: Partial<Record<RefType, Map<number, number>>> = {};
  for (const [refType, ids] of groupIdsByRefType([...items, ...refs])) {
    originalIdsByRefType[refType] = await handlers[refType].findOriginalIds?.(database, ids);
  }

  function getContentKey({ refType, refId }: QueueRef): string {
    return `${refType}:${originalIdsByRefType[refType]?.get(refId) ?? refId}`;
  }

  const itemByKey = new Map(items.map((item) => [getContentKey(item), item]));
  return uniqBy(refs, getContentKey).map((ref) => ({
    ref,
    queuedItem: itemByKey.get(getContentKey(ref)),
  }));
}
