import type { FilterCandidate } from '../database/repositories/filterRuleRepository';

/** Matching this many characters takes a regular expression some tens of milliseconds. */
const CHARACTERS_PER_YIELD = 2000;

/** Filters `candidates`, and awaits `yieldToEventLoop` so that playback and rendering are not blocked. */
export async function findMatches(
  candidates: FilterCandidate[],
  isMatch: (fieldValue: string | null, displayedTitle: string) => boolean,
  yieldToEventLoop: () => Promise<void>,
): Promise<FilterCandidate[]> {
  const matches: FilterCandidate[] = [];
  let characterCount = 0;
  for (const candidate of candidates) {
    if (isMatch(candidate.fieldValue, candidate.title)) matches.push(candidate);
    characterCount += candidate.fieldValue?.length ?? 0;
    if (characterCount < CHARACTERS_PER_YIELD) continue;
    characterCount = 0;
    await yieldToEventLoop();
  }
  return matches;
}
