import { uniq } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';
import { buildComparisonKey } from '../../buildComparisonKey';

export type NameMatcher = (text: string) => boolean;

const PUBLIC_SUFFIX_PATTERN = /(?:\.(?:com?|org|net|gov|edu|ac))?\.[a-z]+$/;
/** What a company adds to its name when the plain domain is taken. */
const DOMAIN_AFFIX_PATTERN =
  /^(?:the|get|try|use|join)(?=.{4})|(?<=.{4})(?:hq|app|inc|llc|group|blog)$/g;
const SELF_INTRODUCTION_PATTERN = /\b(?:At|[Hh]ere at) ([A-Z]\w{3,})/g;
const MIN_NAME_LENGTH = 3;

/** Returns a test for the publisher's name: the label of `host`, or its start if `storyText` has "At Name". */
export function buildNameMatcher(host: string, storyText: string): NameMatcher {
  const label = buildComparisonKey(host.replace(PUBLIC_SUFFIX_PATTERN, '').split('.').at(-1) ?? '');
  const shortNames = [...storyText.matchAll(SELF_INTRODUCTION_PATTERN)]
    .map(([, name = '']) => buildComparisonKey(name))
    .filter((key) => label.startsWith(key));
  const sources = uniq([label, label.replace(DOMAIN_AFFIX_PATTERN, ''), ...shortNames])
    .filter((key) => key.length >= MIN_NAME_LENGTH)
    .map(buildNameSource);
  if (sources.length === 0) return () => false;

  const pattern = new RegExp(`\\b(?:${sources.join('|')})\\b`);
  return (text) => pattern.test(/[À-ž]/.test(text) ? deburr(text) : text);
}

/** A name starts with a capital, and has the spaces and punctuation that its `key` lacks. */
function buildNameSource(key: string): string {
  return [...key]
    .map((letter, index) => `[${letter.toUpperCase()}${index > 0 ? letter : ''}]`)
    .join("[ .&+’'-]{0,3}");
}
