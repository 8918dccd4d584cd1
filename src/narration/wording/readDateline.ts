import { getStateName } from './vocabulary/stateNames';

// Latin letters only, because `\p{L}` takes milliseconds to compile, which the first Play would wait for.
const UPPER = 'A-ZÀ-Þ';
const LETTER = 'A-Za-zÀ-ž';

const PLACE_IN_CAPITALS = `[${UPPER}][${UPPER}.'’/ -]{2,30}[${UPPER}]`;
const PLACE = `[${UPPER}][${LETTER}.'’/-]*(?: [${LETTER}.'’/-]+){0,2}`;
const NAME = `[${UPPER}][a-zß-ž]{2,20}(?:[ -][${UPPER}][a-zß-ž]{2,20})?`;
const REGION = `(?:, ([${UPPER}][${LETTER}.]*(?: [${UPPER}][${LETTER}.]*){0,2}))??`;
const MONTH = `[${LETTER}]{3,9}\\.?`;
const DAY = `(?:${MONTH} \\d\\d?(?:st|nd|rd|th)?|\\d\\d?\\.? (?:de )?${MONTH})(?:,? (?:de )?\\d{4})?|\\d\\d?\\.\\d\\d?\\.\\d{4}`;
const DATE = `(?:(?:,| [–—-])? \\(?(?:${DAY})\\)?)?`;
const AGENCY = `(?:\\([${LETTER}][${LETTER}\\d/&., -]{1,24}\\)|/[\\w -]{5,30}/)`;
/** These need no dash after them. */
const NEWS_AGENCY =
  '\\((?:AFP|ANI|ANSA|AP|APA|Bloomberg|CNN|dpa|EFE|epd|IANS|ots|PTI|Reuters|UPI|Xinhua)\\b[^()]{0,20}\\)';
const DASH = ' ?\\.?(?:[–—―·|]|--|- ) ?';

/** A place in ordinary case is told from the start of a sentence by an agency, or by being a name. */
const DATELINE_PATTERNS = [
  `(${PLACE_IN_CAPITALS})${REGION}${DATE}(?:(?: ?|--)${AGENCY})?(?:${DASH}|(?<=.{5}): )`,
  `(${PLACE})${REGION}${DATE}(?: |--)${AGENCY}${DASH}`,
  `(${PLACE})${REGION}${DATE} ${NEWS_AGENCY}:? ?`,
  `(${NAME}(?: ?/ ?${NAME}){0,3})${REGION}${DATE} (?:[–—―·-]|--) `,
  `${AGENCY}${DASH}`,
  `(?:\\([A-Z]{2,4}\\)|${NEWS_AGENCY}) ?`,
].map((source) => new RegExp(`^${source}(?=["“‘„«]?[${UPPER}\\d])`));

interface Dateline {
  /** The number of characters that it takes at the start of the paragraph. */
  length: number;
  /** The place, as a sentence. Empty if the dateline names only an agency. */
  text: string;
}

/** Reads the "LONDON (AP) —" that opens a news story. */
export function readDateline(paragraph: string): Dateline | null {
  const [match] = DATELINE_PATTERNS.map((pattern) => pattern.exec(paragraph)).filter(Boolean);
  if (!match) return null;
  const [{ length }, place, region] = match;
  if (!place) return { length, text: '' };
  const regionName = region && (getStateName(region) ?? region);
  const names = [...convertToTitleCase(place).split(/ ?\/ ?/), ...(regionName ? [regionName] : [])];
  return { length, text: names.join(', ').replace(/\.?$/, '.') };
}

function convertToTitleCase(name: string): string {
  return name.replace(/(?<=\p{Lu})\p{Lu}+/gu, (letters) => letters.toLowerCase());
}
