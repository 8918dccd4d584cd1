import { countWords } from '../../utils/countWords';
import { normalizeForMatching } from '../../utils/normalizeForMatching';
import { buildComparisonKey } from '../buildComparisonKey';

const SEPARATOR_PATTERN = /\s+(?:[-–—|»>·•/]|::)\s+|\s*\|\s*/;
const SUBTITLE_PATTERN = /(?::\s|\s\().*/;
/** Words that describe the feed instead of naming its publisher. */
const FEED_WORDS_PATTERN =
  /(?:^|\s+)(?:(?:rss|atom)(?:[\s-]*(?:2\.0|feed))*|(?:news)?feed|all (?:content|posts|stories|articles)|top stories|latest (?:news|posts|articles)|(?:neueste|aktuelle) (?:meldungen|artikel)|front page|home(?:page)?$(?<!\s\S+))$/i;
const MAX_NAME_WORD_COUNT = 4;
/** A title with more words and no separator is a description, with the name somewhere in it. */
const MAX_UNDIVIDED_WORD_COUNT = 7;

/** Whether `name` is how the site at `host` calls itself, as "The Harbor Post" at harborpost.test. */
export function isNameOfHost(name: string, host: string): boolean {
  const nameKey = buildComparisonKey(normalizeForMatching(name).replace(/^the /, ''));
  const labelKeys = host.split('.').slice(0, -1).map(buildComparisonKey);
  return (
    nameKey === buildComparisonKey(host) ||
    labelKeys.some((key) => key.length > 2 && nameKey.startsWith(key.replace(/^the/, '')))
  );
}

/** Removes the section and the slogan from a feed's title. `host` is that of the feed's site. */
export function shortenSourceName(title: string, host = ''): string {
  const parts = title
    .split(SEPARATOR_PATTERN)
    .map((part) => part.replace(FEED_WORDS_PATTERN, ''))
    .filter(Boolean);
  const name =
    parts.flatMap((part) => part.split(': ')).find((part) => isNameOfHost(part, host)) ??
    parts.find((part) => countWords(part) <= MAX_NAME_WORD_COUNT) ??
    (countWords(title) > MAX_UNDIVIDED_WORD_COUNT ? findHostName(title, host) : undefined) ??
    parts[0] ??
    title;
  return name.replace(SUBTITLE_PATTERN, '');
}

/** Finds the consecutive words of `title` that spell a label of `host`. */
function findHostName(title: string, host: string): string | undefined {
  const words = title.split(' ');
  const labelKeys = host.split('.').slice(0, -1).map(buildComparisonKey);
  return words
    .flatMap((_, index) => [1, 2, 3].map((count) => words.slice(index, index + count).join(' ')))
    .find((name) => labelKeys.includes(buildComparisonKey(normalizeForMatching(name))));
}

/** Removes `sourceName` from the end of a headline such as "Fares frozen | Harbor Post". */
export function removeSourceName(headline: string, sourceName: string): string {
  const [, text, suffix = ''] = /^(.+?)\s+[-–—|»·•]\s+([^-–—|»·•]+)$/.exec(headline) ?? [];
  const isSourceName =
    buildComparisonKey(suffix) === buildComparisonKey(sourceName) ||
    (countWords(suffix) <= MAX_NAME_WORD_COUNT && isNameOfHost(suffix, sourceName));
  return text && isSourceName ? text : headline;
}
