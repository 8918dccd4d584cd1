import {
  type FilterCandidate,
  listFilterCandidates,
  listNewestArticleIds,
} from '../database/repositories/filterRuleRepository';
import type { RuleDependencies } from './applyRule';
import { compileCondition, type FilterCondition } from './compileCondition';
import { findMatches } from './findMatches';

export interface FilterPreview {
  testedCount: number;
  matches: FilterCandidate[];
}

/** The preview runs while the user types, and one article's content can take milliseconds. */
const ARTICLE_COUNTS_BY_FIELD = { title: 100, author: 100, content: 20 };

/** Tests `condition` on the feed's newest articles, and changes nothing. */
export async function previewCondition(
  { database, yieldToEventLoop }: RuleDependencies,
  feedId: number,
  condition: FilterCondition,
): Promise<FilterPreview> {
  const isMatch = compileCondition(condition);
  const articleCount = ARTICLE_COUNTS_BY_FIELD[condition.field];
  const articleIds = await listNewestArticleIds(database, feedId, articleCount);
  const candidates = await listFilterCandidates(database, articleIds, condition.field);
  return {
    testedCount: candidates.length,
    matches: await findMatches(candidates, isMatch, yieldToEventLoop),
  };
}
