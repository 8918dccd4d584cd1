import { chunk } from 'es-toolkit/array';
import {
  type FilterCandidate,
  listFeedArticleIds,
  listFilterCandidates,
} from '../database/repositories/filterRuleRepository';
import type { RuleDependencies } from './applyRule';
import { compileCondition, type FilterCondition } from './compileCondition';
import { findMatches } from './findMatches';

export interface FilterPreview {
  testedCount: number;
  untestedCount: number;
  matchCount: number;
  /** The newest matches, at most `MAX_LISTED_MATCH_COUNT`. */
  matches: FilterCandidate[];
}

interface PreviewOptions {
  /** `newest` tests one batch, which is fast enough to follow the user's typing. */
  scope: 'newest' | 'all';
  signal?: AbortSignal;
}

/** One article's content can take milliseconds. */
const BATCH_SIZES_BY_FIELD = { title: 100, author: 100, content: 20 };
const MAX_LISTED_MATCH_COUNT = 20;

/** Tests `condition` on the feed's articles, and changes nothing. `signal` ends it after a batch. */
export async function previewCondition(
  { database, yieldToEventLoop }: RuleDependencies,
  feedId: number,
  condition: FilterCondition,
  { scope, signal }: PreviewOptions = { scope: 'newest' },
): Promise<FilterPreview> {
  const isMatch = compileCondition(condition);
  const articleIds = await listFeedArticleIds(database, feedId);
  const batches = chunk(articleIds, BATCH_SIZES_BY_FIELD[condition.field]);
  const matches: FilterCandidate[] = [];
  let matchCount = 0;
  let testedCount = 0;
  for (const batchIds of scope === 'all' ? batches : batches.slice(0, 1)) {
    if (signal?.aborted) break;
    const candidates = await listFilterCandidates(database, batchIds, condition.field);
    const batchMatches = await findMatches(candidates, isMatch, yieldToEventLoop);
    matches.push(...batchMatches.slice(0, MAX_LISTED_MATCH_COUNT - matches.length));
    matchCount += batchMatches.length;
    testedCount += batchIds.length;
  }
  return { testedCount, untestedCount: articleIds.length - testedCount, matchCount, matches };
}
