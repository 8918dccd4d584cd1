import type { Database } from '../../database/createDatabase';
import { listPrunedArticles } from '../../database/repositories/articleRepository';
import type { Feed } from '../../types';
import { DERIVED_GUID_PREFIX, type ItemIdentity, matchItems } from './matchItems';

/** Maps each of `items` that retention has deleted from `feed` to the guid of its record. */
export async function matchPrunedArticles<Item>(
  database: Database,
  { id, prunedThrough }: Pick<Feed, 'id' | 'prunedThrough'>,
  items: Item[],
  getIdentity: (item: Item) => ItemIdentity,
): Promise<Map<Item, string>> {
  const guidsByItem = new Map<Item, string>();
  if (prunedThrough === null || items.length === 0) return guidsByItem;
  const records = await listPrunedArticles(database, id);
  const prunedGuids = new Set(records.map(({ guid }) => guid));
  const prunedTitles = new Set(records.map(({ title }) => title));
  // A record has no date, so a later item at its URL, such as today's forecast, would match it.
  const oldItems = items.filter((item) => {
    const { guid, title, publishedAt } = getIdentity(item);
    if (prunedGuids.has(guid)) return true;
    if (publishedAt) return publishedAt <= prunedThrough;
    return guid.startsWith(DERIVED_GUID_PREFIX) && prunedTitles.has(title);
  });
  const matches = matchItems(
    { values: oldItems, getIdentity },
    { values: records, getIdentity: (record) => ({ ...record, publishedAt: null, html: null }) },
  );
  matches.forEach(({ guid }, item) => guidsByItem.set(item, guid));
  return guidsByItem;
}
