import type { Database } from '../database/createDatabase';
import { listArticleTexts } from '../database/repositories/articleRepository';
import { listUnfinishedItems } from '../database/repositories/queueRepository';
import { listArticleRefIds } from '../queue/queueRefs';
import type { QueueRef } from '../types';
import type { CommuteItem } from './commutePlan';
import { type ComparedText, findDuplicateIds, listShingles } from './findDuplicateIds';
import { selectFittingItems, type TimeBudget } from './selectFittingItems';

interface ArticleSelection {
  candidates: CommuteItem[];
  budget: TimeBudget;
  /** No selected article repeats the text of one of these, or of a queued one. */
  excludedRefs: QueueRef[];
}

/** How many of the first queued articles a planned one is compared with. */
const MAX_COMPARED_QUEUED_COUNT = 50;

/** Loads only the texts of the selected articles, and selects again while any is a duplicate. */
export async function selectDistinctArticles(
  database: Database,
  { candidates, budget, excludedRefs }: ArticleSelection,
): Promise<CommuteItem[]> {
  const queuedItems = (await listUnfinishedItems(database)).slice(0, MAX_COMPARED_QUEUED_COUNT);
  const loadTexts = createTextLoader(database);
  let remainingCandidates = candidates;
  for (;;) {
    const items = selectFittingItems(remainingCandidates, budget);
    const duplicateIds = findDuplicateIds(
      await loadTexts([...queuedItems, ...excludedRefs, ...items]),
    );
    const isDistinct = ({ refId }: QueueRef): boolean => !duplicateIds.includes(refId);
    if (items.every(isDistinct)) return items;
    remainingCandidates = remainingCandidates.filter(isDistinct);
  }
}

/** The returned function lists the texts of the articles in `refs`, and loads each only once. */
function createTextLoader(database: Database): (refs: QueueRef[]) => Promise<ComparedText[]> {
  const textsById = new Map<number, ComparedText>();
  return async (refs) => {
    const ids = listArticleRefIds(refs);
    const missingIds = ids.filter((id) => !textsById.has(id));
    for (const { id, feed, bodyText } of await listArticleTexts(database, missingIds)) {
      textsById.set(id, { id, feedId: feed.id, shingles: listShingles(bodyText) });
    }
    return ids.flatMap((id) => textsById.get(id) ?? []);
  };
}
