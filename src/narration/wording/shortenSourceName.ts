import { compact } from 'es-toolkit/array';
import { countWords } from '../../utils/countWords';
import { normalizeForMatching } from '../../utils/normalizeForMatching';
import { buildComparisonKey } from '../buildComparisonKey';

const SEPARATOR_PATTERN = /\s+(?:[-–—|»>·•/]|::)\s+|\s*\|\s*/;
const SUBTITLE_PATTERN = /(?:\s?:\s|\s[([]|（).*/;
/** An account's handle before its name, a custom emoji, and the quotation marks around a search. */
const DECORATION_PATTERN = /^@\S+ - | :\w+:|"/g;
const URL_PATTERN = /^(?:https?:\/\/(?:www\.)?|www\.)([^\s/]+)\S*$/;

/** Words that describe the feed instead of naming its publisher. */
// prettier-ignore
const FEED_WORDS = [
  '(?:rss|atom)(?:[\\s-]*(?:2\\.0|feed|channel))*', '(?:json |full |main |master |site |archive |news ?)?feed', 'all (?:content|posts|stories|articles|entries|news)', 'top stories', 'front page', 'table of contents',
  '(?:latest|recent|newest) (?:news|posts|articles|stories|entries|topics|headlines|submissions|updates)', 'top scoring links',
  '(?:neueste|aktuelle|alle) (?:meldungen|artikel|beiträge|nachrichten)', '[àa] la une', 'últimas not[ií]cias',
];
/** These describe the feed only by themselves, since they can also end a name. */
// prettier-ignore
const SECTION_WORDS = [
  'home(?: ?page)?', 'blogs?', 'news', '(?:blog )?posts', 'articles', 'latest', 'index', 'main', 'all', 'everything', 'untitled',
  'startseite', 'aktuell', 'nachrichten', 'schlagzeilen', 'accueil', 'actualités', 'portada', 'not[ií]cias',
];
const FEED_WORDS_PATTERN = new RegExp(
  `(?:^|\\s)(?:${FEED_WORDS.join('|')})$|^(?:${SECTION_WORDS.join('|')})$`,
  'i',
);
/** The titles that publishing systems build around a name. */
// prettier-ignore
const NAME_TEMPLATE_PATTERNS = [
  /^(?:stories|posts|articles) by (.+?)(?: on \S+)?$/i,
  /^(?:(?:blog |all )?posts|recent content|blogs?|home) on (.+)/i,
  /^(?:(?:rss|atom) )?feed (?:for|of|from) (.+)/i,
  /^(?:the )?(?:latest|recent)(?: \w+)? (?:from|for) (.+)/i,
];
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
  const parts = listNameParts(title);
  const name =
    parts.flatMap((part) => part.split(': ')).find((part) => isNameOfHost(part, host)) ??
    parts.find((part) => countWords(part) <= MAX_NAME_WORD_COUNT) ??
    (countWords(title) > MAX_UNDIVIDED_WORD_COUNT ? findHostName(title, host) : undefined) ??
    parts[0] ??
    (host || title);
  const shortName = name.replace(SUBTITLE_PATTERN, '');
  if (countWords(shortName) <= MAX_UNDIVIDED_WORD_COUNT) return shortName;
  const clause = shortName.replace(/, .*/, '');
  const isDescription = host !== '' && countWords(clause) > MAX_UNDIVIDED_WORD_COUNT;
  return findHostName(shortName, host) ?? (isDescription ? host : clause);
}

function listNameParts(title: string): string[] {
  const name = [URL_PATTERN, ...NAME_TEMPLATE_PATTERNS].reduce(
    (text, pattern) => text.replace(pattern, '$1'),
    title.replace(DECORATION_PATTERN, ''),
  );
  const removeFeedWords = (part: string): string =>
    compact(part.split(/ ?: /).map((text) => text.replace(FEED_WORDS_PATTERN, ''))).join(': ');
  return compact(name.split(SEPARATOR_PATTERN).map(removeFeedWords));
}

/** Finds the consecutive words of `title` that spell a label of `host`. */
function findHostName(title: string, host: string): string | undefined {
  const words = title.split(' ');
  const labelKeys = host.split('.').slice(0, -1).map(buildComparisonKey);
  return words
    .flatMap((_, index) => [1, 2, 3].map((count) => words.slice(index, index + count).join(' ')))
    .find((name) => labelKeys.includes(buildComparisonKey(normalizeForMatching(name))));
}
