import type { Database } from '../../database/createDatabase';
import {
  insertArticles,
  type KnownArticle,
  listKnownArticles,
  type NewArticle,
  releasePrunedArticles,
} from '../../database/repositories/articleRepository';
import type { Feed } from '../../types';
import { MAX_ITEMS_PER_INSERT } from '../limits';
import { buildArticle, buildExcerptHtml } from './buildArticle';
import { createLinkAdopter } from './createLinkAdopter';
import type { IdentifiedItem } from './identifyItems';
import { type ItemIdentity, matchItems } from './matchItems';
import { matchPrunedArticles } from './matchPrunedArticles';
import { updateArticle } from './updateArticle';

/** Converting a batch's HTML blocks the JavaScript thread, which also starts each sentence. */
const MAX_BATCH_HTML_LENGTH = 100_000;

/** Updates the articles among `items` and inserts the new ones. Returns the count of those. */
export async function storeArticles(
  database: Database,
  feed: Feed,
  items: IdentifiedItem[],
): Promise<number> {
  if (items.length === 0) return 0;
  const knownArticles = await listKnownArticles(database, feed.id, items);
  const matches = matchItems(
    { values: items, getIdentity },
    { values: knownArticles, getIdentity: (article) => article },
  );
  for (const [item, article] of matches) {
    if (!hasChanged(article, item)) continue;
    await updateArticle(database, feed.id, article, buildArticle(item));
  }

  const unmatchedItems = items.filter((item) => !matches.has(item));
  const prunedGuids = await matchPrunedArticles(database, feed, unmatchedItems, getIdentity);
  if (feed.prunedThrough) await releasePrunedArticles(database, feed.id, [...prunedGuids.values()]);

  const newItems = unmatchedItems.filter((item) => !prunedGuids.has(item));
  if (newItems.length > 0) await insertItems(database, feed, newItems);
  return newItems.length;
}

function splitIntoBatches(items: IdentifiedItem[]): IdentifiedItem[][] {
  const batches: IdentifiedItem[][] = [];
  let htmlLength = 0;
  for (const item of items) {
    const batch = batches.at(-1);
    const itemLength = item.contentHtml?.length ?? 0;
    htmlLength += itemLength;
    if (batch && batch.length < MAX_ITEMS_PER_INSERT && htmlLength <= MAX_BATCH_HTML_LENGTH) {
      batch.push(item);
    } else {
      batches.push([item]);
      htmlLength = itemLength;
    }
  }
  return batches;
}

function getIdentity(item: IdentifiedItem): ItemIdentity {
  const { guid, url, title, declaredDate } = item;
  return { guid, url, title, publishedAt: declaredDate, html: buildExcerptHtml(item) };
}

function hasChanged(article: KnownArticle, item: IdentifiedItem): boolean {
  const identity = getIdentity(item);
  return (['guid', 'url', 'title', 'html'] as const).some((key) => article[key] !== identity[key]);
}

async function insertItems(
  database: Database,
  { id, prunedThrough }: Feed,
  items: IdentifiedItem[],
): Promise<void> {
  const adoptLink = await createLinkAdopter(database, items);
  for (const batch of splitIntoBatches(items)) {
    const newArticles: NewArticle[] = [];
    for (const item of batch) {
      // The publisher may have listed a pruned article again after its record was released.
      const read = prunedThrough !== null && item.publishedAt <= prunedThrough;
      const article = { ...buildArticle(item), read };
      if (!(await adoptLink(id, article))) newArticles.push(article);
    }
    await insertArticles(database, id, newArticles);
  }
}
