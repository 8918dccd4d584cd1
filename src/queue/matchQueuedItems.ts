import { uniqBy } from 'es-toolkit/array';
import { removeTrackingParameters } from '../articles/sharedUrls';
import type { Database } from '../database/createDatabase';
import { type ArticleLink, listArticleLinks } from '../database/repositories/articleRepository';
import { listUnfinishedItems } from '../database/repositories/queueRepository';
import type { QueueItem, QueueRef } from '../types';

interface QueueMatch {
  ref: QueueRef;
  /** The unfinished item with the same content as `ref`. */
  queuedItem: QueueItem | undefined;
}

/** Returns one match for each distinct content in `refs`. */
export async function matchQueuedItems(
  database: Database,
  refs: QueueRef[],
): Promise<QueueMatch[]> {
  const items = await listUnfinishedItems(database);
  const originalIds = mapCopiesToOriginals(await listArticleLinks(database, [...items, ...refs]));

  function getContentKey({ refType, refId }: QueueRef): string {
    const originalId = refType === 'article' ? originalIds.get(refId) : undefined;
    return `${refType}:${originalId ?? refId}`;
  }

  const itemByKey = new Map(items.map((item) => [getContentKey(item), item]));
  return uniqBy(refs, getContentKey).map((ref) => ({
    ref,
    queuedItem: itemByKey.get(getContentKey(ref)),
  }));
}

/**
 * Maps the id of each article to that of the first one with its URL, if that is in another feed.
 * Articles of one feed are never copies, because some feeds link all their items to one page.
 */
function mapCopiesToOriginals(links: ArticleLink[]): Map<number, number> {
  const originalByUrl = new Map<string, ArticleLink>();
  const originalIds = new Map<number, number>();
  for (const link of links) {
    const url = removeTrackingParameters(link.url);
    const original = originalByUrl.get(url);
    if (!original) originalByUrl.set(url, link);
    else if (original.feedId !== link.feedId) originalIds.set(link.id, original.id);
  }
  return originalIds;
}
