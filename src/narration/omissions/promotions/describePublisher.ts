import { uniq } from 'es-toolkit/array';
import { buildComparisonKey } from '../../buildComparisonKey';
import { getItemNumber, isHeading, type SpokenParagraph } from '../paragraphs';

export interface Story {
  title: string;
  language: string;
  /** That of the publisher's site. */
  host: string;
}

interface Publisher {
  hasName: (text: string) => boolean;
  /** Whether the story is about the publisher, or ranks it among others. */
  isSubject: boolean;
}

/** As in ".com", ".co.uk" and ".github.io". */
const PUBLIC_SUFFIX_PATTERN =
  /(?:\.(?:com?|org|net|gov|edu|ac|github|substack|wordpress|blogspot|medium))?\.[a-z]+$/;
/** What a company adds to its name when the plain domain is taken. */
const DOMAIN_AFFIX_PATTERN =
  /^(?:the|get|try|use|join)(?=.{4})|(?<=.{4})(?:hq|app|inc|group|blog|labs|agency|online)$/g;
const MIN_NAME_LENGTH = 3;
/** The paragraphs that name the subject of a story are at least this many, and this part of all. */
const MIN_SUBJECT_COUNT = 4;
const MIN_SUBJECT_FRACTION = 0.3;

/** Derives the publisher's name from `host`, as "Harbor Boats" from "harborboats.example". */
export function describePublisher(
  paragraphs: SpokenParagraph[],
  { title, host }: Story,
): Publisher {
  const label = buildComparisonKey(host.replace(PUBLIC_SUFFIX_PATTERN, '').split('.').at(-1) ?? '');
  const keys = uniq([label, label.replace(DOMAIN_AFFIX_PATTERN, '')]).filter(
    (key) => key.length >= MIN_NAME_LENGTH && !isCommonWord(key, paragraphs),
  );
  if (keys.length === 0) return { hasName: () => false, isSubject: false };

  const pattern = new RegExp(`\\b(?:${keys.map(buildNameSource).join('|')})\\b`);
  const mentions = paragraphs.filter(({ block }) => pattern.test(block.text));
  const isSubject =
    pattern.test(title) ||
    mentions.length >= Math.max(MIN_SUBJECT_COUNT, paragraphs.length * MIN_SUBJECT_FRACTION) ||
    mentions.some(({ block }) => isHeading(block) && getItemNumber(block.text) !== undefined);
  return { hasName: (text) => pattern.test(text), isSubject };
}

/** A site such as "ferries.example" is named after what its stories are about. */
function isCommonWord(key: string, paragraphs: SpokenParagraph[]): boolean {
  const word = ` ${key} `;
  return paragraphs.some(({ block }) => block.text.includes(word));
}

/** A name starts with a capital, and has the spaces and punctuation that its `key` lacks. */
function buildNameSource(key: string): string {
  return [...key]
    .map((letter, index) => `[${letter.toUpperCase()}${index > 0 ? letter : ''}]`)
    .join("[ .&+’'-]{0,3}");
}
