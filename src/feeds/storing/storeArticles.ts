import { chunk } from 'es-toolkit/array';
import type { Database } from '../../database/createDatabase';
import {
  insertArticles,
  listKnownArticles,
  releasePrunedArticles,
} from '../../database/repositories/articleRepository';
import type { Feed } from '../../types';
import { MAX_ITEMS_PER_INSERT } from '../limits';
import { buildArticle } from './buildArticle';
import type { IdentifiedItem } from './identifyItems';
import { selectNewItems } from './selectNewItems';

/** Inserts the `items` that `feed` has never had. */
export async function storeArticles(
  database: Database,
  { id, prunedThrough }: Feed,
  items: IdentifiedItem[],
): Promise<void> {
  if (items.length === 0) return;
  const newItems = selectNewItems(items, await listKnownArticles(database, id, items));
  for (const batch of chunk(newItems, MAX_ITEMS_PER_INSERT)) {
    const newArticles = batch.map((item) => ({
      ...buildArticle(item),
      // The publisher may have listed a pruned article again after its record was released.
      read: prunedThrough !== null && item.publishedAt <= prunedThrough,
    }));
    await insertArticles(database, id, newArticles);
  }
  await releasePrunedArticles(database, id, items);
}
