import { getStateName } from './vocabulary/stateNames';

// Latin letters only, because `\p{L}` takes milliseconds to compile, which the first Play would wait for.
const UPPER = 'A-ZÀ-Þ';
const LETTER = 'A-Za-zÀ-ž';

const PLACE_IN_CAPITALS = `[${UPPER}][${UPPER}.'’/ -]{2,30}[${UPPER}](?: and [${UPPER} ]{2,30}[${UPPER}])?`;
const PLACE = `[${UPPER}][${LETTER}.'’/-]*(?: [${LETTER}.'’/-]+){0,2}`;
const NAME = `[${UPPER}][a-zß-ž]{2,20}(?:[ -][${UPPER}][a-zß-ž]{2,20})?`;
const REGION = `(?:, ([${UPPER}][${LETTER}.]*(?: [${UPPER}][${LETTER}.]*){0,2}))??`;
const MONTH = `[${LETTER}]{3,9}\\.?`;
const DAY = `(?:${MONTH} \\d\\d?(?:st|nd|rd|th)?|\\d\\d?\\.? (?:de )?${MONTH})(?:,? (?:de )?\\d{4})?|\\d\\d?\\.\\d\\d?\\.\\d{2,4}`;
const DATE = `(?:(?:,| [–—-])? \\(?(?:${DAY})\\)?)?`;
const AGENCY = `(?:\\([${LETTER}][${LETTER}\\d/&., -]{1,24}\\)|/[\\w -]{5,30}/)`;
/** These need no dash after them. */
const NEWS_AGENCY =
  '\\((?:AFP|ANI|ANSA|AP|APA|Bloomberg|CNN|dpa|EFE|epd|IANS|ots|PTI|Reuters|UPI|Xinhua)\\b[^()]{0,20}\\)';
const DASH = ' ?\\.?(?:[–—―·|]|--|- ) ?';

const SENTENCE_START = `(?=["“‘„«]?[${UPPER}\\d])`;

/** A place in ordinary case is told from the start of a sentence by an agency, or by being a name. */
const DATELINE_PATTERNS = [
  `(${PLACE_IN_CAPITALS})${REGION}${DATE}(?:(?: ?|--)${AGENCY})?(?:${DASH}|(?<=.{5}): )`,
  `(${PLACE})${REGION}${DATE}(?: |--)${AGENCY}${DASH}`,
  `(${PLACE})${REGION}${DATE} ${NEWS_AGENCY}:? ?`,
  `(${NAME}(?: ?/ ?${NAME}){0,3})${REGION}${DATE} (?:[–—―·-]|--) `,
  `(${NAME})${REGION}(?:${DATE}\\.[-–—]|,? \\((?:${DAY})\\)[.:]| CNN —) `,
].map((source) => new RegExp(`^${source}${SENTENCE_START}`));

const LEADING_AGENCY_PATTERN = new RegExp(
  `^(?:(?:(?:${DAY}) )?${AGENCY}${DASH}|(?:CNN|[A-Z]\\w+\\.com) (?:—|--?) |(?:\\([A-Z]{2,4}\\)|${NEWS_AGENCY}) ?)${SENTENCE_START}`,
);
/** The author, or a label such as "From our correspondent", before a place in capitals. */
const LEADING_BYLINE_PATTERN =
  /^(?:By [A-Z .,and-]{5,60}(?:Associated Press|AP [\w ]{3,20}Writers?)\s|(?:By|Von|Par|Por)(?:,? (?:[A-Z][a-zà-ž]\S*|[A-Z]\.|and|und|et|y|e)){2,9}\s|.{0,30}(?:[CK]ORR[EI]SPOND|[CcK]orr[ei]spond|INVIAT).{0,20}\n)(?=[A-Z]{3})/;
/** The forms of Russian, Korean, Japanese and Chinese agencies, which are omitted whole. */
// prettier-ignore
const SCRIPT_CREDIT_PATTERN = new RegExp(`^(?:${[
  '[А-Я][А-Я .-]{2,30}(?:\\([^()]{2,30}\\))?, \\d\\d? [а-я]{3,8}(?:\\.? [–—-] [А-Яа-я /]{3,30}|\\. /[^/]{3,40}/)\\.',
  '[(\\[][가-힣 ·]{2,20}=[^)\\]]{2,30}[)\\]](?:[가-힣 ]{3,30}(?:기자|특파원) ?=)?',
  '【[^【】]{1,20}(?:[=＝][^【】]{2,20}|共同|時事)】',
  '[一-鿿]{2,16}\\d\\d?月\\d\\d?日[电電](?: ?[（(][^（()）]{2,30}[）)])?',
].join('|')}) ?`);
/** Some sites put their own name after the place. */
const PUBLISHER_PATTERN = /\.[a-z]{2,3}$|^CN[NB]/;
/** It has the dateline and the start of the first sentence. */
const MAX_OPENING_LENGTH = 160;

interface Dateline {
  /** The number of characters that it takes at the start of the paragraph. */
  length: number;
  /** The place, as a sentence. Empty if there is none, or if the first sentence names it too. */
  text: string;
}

/** Reads the "LONDON (AP) —" that opens a news story. */
export function readDateline(paragraph: string): Dateline | null {
  const opening = paragraph.slice(0, MAX_OPENING_LENGTH);
  const credit = SCRIPT_CREDIT_PATTERN.exec(opening)?.[0];
  if (credit) return { length: credit.length, text: '' };

  const agencyLength = LEADING_AGENCY_PATTERN.exec(opening)?.[0].length;
  const placeOffset = agencyLength ?? LEADING_BYLINE_PATTERN.exec(opening)?.[0].length ?? 0;
  const [match] = DATELINE_PATTERNS.map((pattern) =>
    pattern.exec(opening.slice(placeOffset)),
  ).filter(Boolean);
  if (!match) return agencyLength ? { length: agencyLength, text: '' } : null;

  const [dateline, place = '', region] = match;
  const length = placeOffset + dateline.length;
  const places = convertToTitleCase(place).split(/ ?\/ ?/);
  // "Berlin. In Berlin, …" would sound like a stutter.
  if (places.every((name) => opening.includes(name, length))) return { length, text: '' };
  const isRegion = region && !PUBLISHER_PATTERN.test(region);
  const names = isRegion
    ? [...places, getStateName(region) ?? region.replace(/[A-Z]{4,}/g, convertToTitleCase)]
    : places;
  return { length, text: names.join(', ').replace(/\.?$/, '.') };
}

function convertToTitleCase(name: string): string {
  return name.replace(/(?<=\p{Lu})\p{Lu}+/gu, (letters) => letters.toLowerCase());
}
