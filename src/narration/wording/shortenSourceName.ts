import { compact } from 'es-toolkit/array';
import { countWords } from '../../utils/countWords';
import { normalizeForMatching } from '../../utils/normalizeForMatching';
import { buildComparisonKey } from '../buildComparisonKey';

const SEPARATOR_PATTERN = /\s+(?:[-–—|»>·•/]|::|--|\/\/|~)\s+|\s*\|\s*/;
const SUBTITLE_PATTERN = /(?:\s?:\s|\s[([]|（).*/;
/** An account's handle before its name, a custom emoji, a search's quotation marks, and ornaments. */
const DECORATION_PATTERN = /^@\S+ - | :\w+:|"|^[.:=*~-]{2,9} ?| ?[.:=*~-]{2,9}$/g;
/** Punctuation between two words of a name, which a voice would say. */
const JOINER_PATTERN = /(?<=[a-z]{2})[!:*](?=[a-z]{2})/gi;
const URL_PATTERN = /^(?:https?:\/\/(?:www\.)?|www\.)([^\s/]+)\S*$/;

/** Words that describe the feed instead of naming its publisher. */
// prettier-ignore
const FEED_WORDS = [
  '(?:flux )?(?:rss|atom)(?:[\\s-]*(?:2\\.0|feed|channel))*', '(?:json |full |main |master |site |archive |news ?)?feed', 'all (?:content|posts|stories|articles|entries|news)', 'top (?:stories|news)', 'front page', 'topics', 'publication', 'table of contents',
  '(?:latest|recent|newest) (?:news|posts|articles|stories|entries|topics|headlines|submissions|updates)', 'top scoring links',
  '(?:neueste|aktuelle|alle) (?:meldungen|artikel|beiträge|nachrichten)', '[àa] la une', 'últimas not[ií]cias',
];
/** These describe the feed only by themselves, since they can also end a name. */
// prettier-ignore
const SECTION_WORDS = [
  'home(?: ?page)?', 'blogs?', 'news', '(?:blog )?posts', 'articles', 'latest', 'index', 'main', 'all', 'everything', 'untitled', 'uncategorized', 'all latest', 'top', '.+ archives',
  'startseite', 'aktuell', 'nachrichten', 'schlagzeilen', 'accueil', 'actualités', 'portada', 'not[ií]cias',
];
const FEED_WORDS_PATTERN = new RegExp(
  `(?:^|\\s)(?:${FEED_WORDS.join('|')})$|^(?:${SECTION_WORDS.join('|')})$`,
  'i',
);
/** A topic is the name only of a feed that has no other. */
const TOPIC_PATTERN =
  /^(?:us|uk|world|international|national|local|breaking|business|politics|technology|tech|science|sports?|health|culture|entertainment|opinion|politik|wirtschaft|kultur)(?: news)?$/i;
/** The titles that publishing systems build around a name. */
// prettier-ignore
const NAME_TEMPLATE_PATTERNS = [
  /^(?:stories|posts|articles) by (.+?)(?: on \S+)?$/i,
  /^(?:(?:blog |all )?posts|articles|recent content|blogs?|home|latest.{0,30} news|\S+ updates) on (.+)/i,
  /^(?:(?:rss|atom) )?feed (?:for|of|from) (.+)/i,
  /^(?:the )?(?:latest|recent)(?: \w+)? (?:from|for) (.+)/i,
  /^(?:uploads from|comments on:) (.+)/i,
  /^all (.+ (?:news|stories))$/i,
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
    parts.find((part) => countWords(part) <= MAX_NAME_WORD_COUNT && !TOPIC_PATTERN.test(part)) ??
    (countWords(title) > MAX_UNDIVIDED_WORD_COUNT ? findHostName(title, host) : undefined) ??
    parts[0] ??
    (host || title);
  const shortName = removeSlug(name.replace(SUBTITLE_PATTERN, ''), host).replace(
    JOINER_PATTERN,
    ' ',
  );
  if (countWords(shortName) <= MAX_UNDIVIDED_WORD_COUNT) return shortName;
  const clause = shortName.replace(/, .*/, '');
  const isDescription = host !== '' && countWords(clause) > MAX_UNDIVIDED_WORD_COUNT;
  return findHostName(shortName, host) ?? (isDescription ? host : clause);
}

function listNameParts(title: string): string[] {
  const name = NAME_TEMPLATE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '$1'),
    title.replace(DECORATION_PATTERN, ''),
  );
  const removeFeedWords = (part: string): string =>
    compact(
      part
        .replace(URL_PATTERN, '$1')
        .split(/ ?: /)
        .map((text) => text.replace(FEED_WORDS_PATTERN, '')),
    ).join(': ');
  return compact(name.split(SEPARATOR_PATTERN).map(removeFeedWords));
}

/** Removes the lower-case identifier of a feed after the capitalized name of its site. */
function removeSlug(name: string, host: string): string {
  const siteName = /^([A-Z][a-z]+) [a-z\d_-]+$/.exec(name)?.[1];
  return siteName && host.split('.').includes(siteName.toLowerCase()) ? siteName : name;
}

/** Finds the consecutive words of `title` that spell a label of `host`. */
function findHostName(title: string, host: string): string | undefined {
  const words = title.split(' ');
  const labelKeys = host.split('.').slice(0, -1).map(buildComparisonKey);
  return words
    .flatMap((_, index) => [1, 2, 3].map((count) => words.slice(index, index + count).join(' ')))
    .find((name) => labelKeys.includes(buildComparisonKey(normalizeForMatching(name))));
}
