import { dropRightWhile } from 'es-toolkit/array';
import { MISSING_TITLE } from '../../feeds/storing/identifyItems';
import { countWords } from '../../utils/countWords';
import { buildComparisonKey } from '../buildComparisonKey';
import { hasOpenEnding } from '../sentences/textEndings';
import { isNameOfHost } from '../wording/shortenSourceName';
import { COUNTER } from './generatedPhrases';

const MAX_NAME_WORD_COUNT = 4;
/** No aggregator cuts a shorter title. */
const MIN_CUT_LENGTH = 40;
const HOST = '(?:[a-z\\d-]+\\.)+(?:com|org|net|edu|gov|info|dev|io|co|uk|de|fr)';

/** What a title has in brackets for the eye: counters, sizes, identifiers, origins, paywall marks. */
// prettier-ignore
const TAGS = [
  `${COUNTER}(?:, ${COUNTER})?`, '(?:score|points): \\d+', '\\d+ ?[x×] ?\\d{3,}', 'arxiv:\\S+(?: \\[\\S+\\])?(?: [a-z ]+)?',
  HOST, '(?:x-?|cross-?)post[^()[\\]]*', 'via [^()[\\]]+', 'oc', 'u', 'link', '\\$', '[f-z]\\+',
];

// prettier-ignore
const NOISE_PATTERNS = [
  new RegExp(`(?:^| )(?:[[(](?:${TAGS.join('|')})[\\])])+`, 'gi'),
  // Final hashtags. A single one that follows a word is part of the headline.
  /(?: #\p{L}[^\s#]*){2,}$|(?<=[^\p{L}\d,:–—-]) #\p{L}[^\s#]*$| #shorts?$/iu,
  // A wire service's "UPDATE 2-", a paywall's "Post+ | ", and a ticker's "+++".
  /^(?:UPDATE|WRAPUP) \d+-|^(?:RPT|REFILE|CORRECTED)-|^\w+\+ \| | ?\+{3}/g,
  // The kind of a post that comments on another site's story.
  /^Link: /,
  // A reply to a reply.
  /^(?:(?:re|aw|fwd?): )+(?=re: )/i,
];
const LEADING_TAG_PATTERN = /^\[([^[\]]{1,40})\]:? ?(?=[^\s[])/;
const FINAL_TAG_PATTERN = / \[([^[\]]{1,60})\]$/;
const SEPARATOR_PATTERN = /( [-–—|»·•] | :: |｜)/;
const LEADING_PART_PATTERN = /^(.{1,60}?)(?::| [-–—|»·•]) (?=\S)/;
/** An author's ellipsis has no space before it. */
const CUT_MARK_PATTERN = / (?:…|\.{3})$/;
const LAST_PHRASE_PATTERN = /(?:[,;:]| [-–—|]) [^,;:–—|]*$/;
const HOST_PATTERN = new RegExp(`^${HOST}$`);

/** Returns `title` without its tags, and without the name of its source, which precedes it. */
export function cleanHeadline(title: string, sourceName: string, language: string): string {
  if (title === MISSING_TITLE) return '';
  const text = NOISE_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, ''), title)
    .trim()
    .replace(/\] ?\[/g, ', ')
    .replace(LEADING_TAG_PATTERN, '$1: ')
    .replace(FINAL_TAG_PATTERN, ' ($1)');
  return removeCutPhrase(removeSourceName(text || title, sourceName), language);
}

/** Ends a headline that an aggregator has cut with its last whole phrase. */
function removeCutPhrase(headline: string, language: string): string {
  const text = headline.replace(CUT_MARK_PATTERN, '');
  if (text === headline || text.length < MIN_CUT_LENGTH) return headline;
  const phraseEndIndex = text.search(LAST_PHRASE_PATTERN);
  if (phraseEndIndex > text.length / 2) return text.slice(0, phraseEndIndex);
  return dropRightWhile(text.split(' '), (word) => hasOpenEnding(word, language)).join(' ');
}

function removeSourceName(headline: string, sourceName: string): string {
  const sourceKey = buildComparisonKey(sourceName);
  const isSuffix = (part: string): boolean =>
    SEPARATOR_PATTERN.test(part) ||
    HOST_PATTERN.test(part) ||
    buildComparisonKey(part) === sourceKey ||
    (countWords(part) <= MAX_NAME_WORD_COUNT && isNameOfHost(part, sourceName));
  const [firstPart = '', ...otherParts] = headline
    .replace(LEADING_PART_PATTERN, (prefix) =>
      buildComparisonKey(prefix) === sourceKey ? '' : prefix,
    )
    .split(SEPARATOR_PATTERN);
  return firstPart + dropRightWhile(otherParts, isSuffix).join('');
}
