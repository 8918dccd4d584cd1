import { countWords } from '../../utils/countWords';
import { buildComparisonKey } from '../buildComparisonKey';
import { buildTitleSuffixKey, TITLE_SUFFIX_PATTERN } from './boilerplateKeys';
import { type Segment, sliceSegment } from './segments';

/** A title that was cut from the text is no longer than this many of its lines. */
const MAX_TITLE_LINE_COUNT = 6;
/** A shorter title, such as a name, can start the first sentence by coincidence. */
const MIN_UNPUNCTUATED_WORD_COUNT = 5;
const ELLIPSIS_PATTERN = /(?:…|\.{3})["”]?$/;
const PUNCTUATED_BREAK_PATTERN = /^(?:[.:]| [-–—|]) (?=["“„«]?\p{Lu})/u;
const UNPUNCTUATED_BREAK_PATTERN = /^ ?(?=["“„«]?\p{Lu})/u;

/** Whether `title` is the text of an untitled post, or the start of it. */
export function isDerivedTitle(title: string, lines: Segment[]): boolean {
  const isCut = ELLIPSIS_PATTERN.test(title);
  if (!isCut && lines.length > MAX_TITLE_LINE_COUNT) return false;
  const texts = lines.slice(0, MAX_TITLE_LINE_COUNT).map(({ text }) => text);
  const openingKey = buildComparisonKey(texts.join(''));
  const titleKey = buildComparisonKey(title);
  if (isCut) return openingKey.startsWith(titleKey);
  // An aggregator's title has a dash before the publisher, which its copy in the text lacks.
  if (title.includes(' - ') && !texts.some((text) => text.includes('- '))) return false;
  // A label, as for a repost, can precede the text.
  return titleKey.endsWith(openingKey) && openingKey.length > titleKey.length / 2;
}

/** Removes an aggregator's count of votes, which starts both `title` and the text. */
export function removeScore(title: string, [firstLine]: Segment[]): string {
  const [prefix = '', score] = /^[[(]?(\d+)[\])]? (?:[-–—|] )?/.exec(title) ?? [];
  const textScore = /^(\d+) (?:points?|votes?)\W+\d+ comment/.exec(firstLine?.text ?? '')?.[1];
  return score && score === textScore ? title.slice(prefix.length) : title;
}

/** Removes the site's name or the slogan with which the source ends most of its titles. */
export function removeLearnedSuffix(title: string, boilerplateKeys: ReadonlySet<string>): string {
  return boilerplateKeys.has(buildTitleSuffixKey(title))
    ? title.replace(TITLE_SUFFIX_PATTERN, '')
    : title;
}

/** Finds a copy of `title` that runs into the text, or that starts a list of similar headlines. */
export function findLeadingTitle(lines: Segment[], title: string): Segment[] {
  const [firstLine] = lines;
  if (!firstLine || !title) return [];
  const isHeadlineList =
    lines.every(({ block }) => block.listMarker !== null && block.spans[0]?.href) &&
    buildComparisonKey(firstLine.text) === buildComparisonKey(title);
  if (isHeadlineList) return lines;

  if (!firstLine.text.startsWith(title)) return [];
  const rest = firstLine.text.slice(title.length);
  const canRunOn = /[.!?]$/.test(title) || countWords(title) >= MIN_UNPUNCTUATED_WORD_COUNT;
  const separator =
    PUNCTUATED_BREAK_PATTERN.exec(rest) ??
    (canRunOn ? UNPUNCTUATED_BREAK_PATTERN.exec(rest) : null);
  return separator ? [sliceSegment(firstLine, 0, title.length + separator[0].length)] : [];
}
