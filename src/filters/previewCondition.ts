import type { Database } from '../database/createDatabase';
import {
  type FilterCandidate,
  listFilterCandidates,
  listNewestArticleIds,
} from '../database/repositories/filterMatchRepository';
import { compileCondition, type FilterCondition } from './compileCondition';

export interface FilterPreview {
  testedCount: number;
  matches: FilterCandidate[];
}

const PREVIEW_ARTICLE_COUNT = 100;

/** Tests `condition` on the feed's newest articles, and changes nothing. */
export async function previewCondition(
  database: Database,
  feedId: number,
  condition: FilterCondition,
): Promise<FilterPreview> {
  const isMatch = compileCondition(condition);
  const articleIds = await listNewestArticleIds(database, feedId, PREVIEW_ARTICLE_COUNT);
  const candidates = await listFilterCandidates(database, articleIds, condition.field);
  return {
    testedCount: candidates.length,
    matches: candidates.filter(({ fieldValue }) => isMatch(fieldValue)),
  };
}
