import type { Database } from '../database/createDatabase';
import { getArticleUrls, listUnfinishedItems } from '../database/repositories/queueRepository';
import type { QueueItem, QueueRef } from '../types';

interface QueueMatch {
  ref: QueueRef;
  /** The unfinished item with the same content as `ref`. */
  queuedItem: QueueItem | undefined;
}

/** Each feed that carries a story may add its own campaign parameters to the story's URL. */
const CAMPAIGN_PARAMETER_PATTERN = /[?&]utm_[^&#]*/g;

/** Returns one match for each distinct content in `refs`. Articles with one URL are one story. */
export async function matchQueuedItems(
  database: Database,
  refs: QueueRef[],
): Promise<QueueMatch[]> {
  const items = await listUnfinishedItems(database);
  const urlByArticleId = await getArticleUrls(database, [...items, ...refs]);

  function getContentKey({ refType, refId }: QueueRef): string {
    const url = refType === 'article' ? urlByArticleId.get(refId) : null;
    return url?.replace(CAMPAIGN_PARAMETER_PATTERN, '') ?? `${refType}:${refId}`;
  }

  const itemByKey = new Map(items.map((item) => [getContentKey(item), item]));
  const matchByKey = new Map<string, QueueMatch>();
  for (const ref of refs) {
    const key = getContentKey(ref);
    if (!matchByKey.has(key)) matchByKey.set(key, { ref, queuedItem: itemByKey.get(key) });
  }
  return [...matchByKey.values()];
}
