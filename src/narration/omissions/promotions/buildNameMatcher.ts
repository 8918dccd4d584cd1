import { uniq } from 'es-toolkit/array';
import { capitalize, deburr } from 'es-toolkit/string';
import { buildComparisonKey } from '../../buildComparisonKey';

export type NameMatcher = (text: string) => boolean;

const PUBLIC_SUFFIX_PATTERN = /(?:\.(?:com?|org|net|gov|edu|ac))?\.[a-z]+$/;
/** What a company adds to its name when the plain domain is taken. */
const DOMAIN_AFFIX_PATTERN =
  /^(?:the|get|try|use|join|with|hello|weare)(?=.{4})|(?<=.{4})(?:hq|app|inc|llc|group|blog|bank|labs|agency|software|online)$/g;
const SELF_INTRODUCTION_PATTERN =
  /\b(?:(?:At|With) (?=[\w &]{4,40}, (?:we|our|you)\b)|[Hh]ere at )([A-Z]\w{3,})|\bat ([A-Z]\w+ [A-Z]\w+)|^([A-Z]\w{3,})[^.]{0,40} is your\b/g;
const MIN_NAME_LENGTH = 3;

/** Returns a test for the publisher's name: the label of `host`, or its start if `storyText` has "At Name, we". */
export function buildNameMatcher(host: string, storyText: string): NameMatcher {
  const label = buildComparisonKey(host.replace(PUBLIC_SUFFIX_PATTERN, '').split('.').at(-1) ?? '');
  const prefix = label.slice(0, MIN_NAME_LENGTH);
  const [capitalized, upperCase] = [capitalize(prefix), prefix.toUpperCase()];
  const shortNames = storyText
    .split('\n')
    .filter((line) => line.includes(capitalized) || line.includes(upperCase))
    .flatMap((line) => [...line.matchAll(SELF_INTRODUCTION_PATTERN)])
    .map(([, ...names]) => buildComparisonKey(names.join('')))
    .filter((key) => label.startsWith(key));
  const sources = uniq([label, label.replace(DOMAIN_AFFIX_PATTERN, ''), ...shortNames])
    .filter((key) => key.length >= MIN_NAME_LENGTH)
    .filter((key) => !isCommonWord(key, storyText))
    .map(buildNameSource);
  if (sources.length === 0) return () => false;

  const pattern = new RegExp(`\\b(?:${sources.join('|')})\\b`);
  return (text) => pattern.test(/[À-ž]/.test(text) ? deburr(text) : text);
}

/** A site such as "ferries.example" is named after what its stories are about. */
function isCommonWord(key: string, storyText: string): boolean {
  return storyText.includes(` ${key} `);
}

/** A name starts with a capital, and has the spaces and punctuation that its `key` lacks. */
function buildNameSource(key: string): string {
  return [...key]
    .map((letter, index) => `[${letter.toUpperCase()}${index > 0 ? letter : ''}]`)
    .join("[ .&+’'-]*");
}
