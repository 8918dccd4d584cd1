import { getStateName } from './stateNames';

// Latin letters only, because `\p{L}` takes milliseconds to compile, which the first Play would wait for.
const UPPER = 'A-ZÀ-Þ';
const LETTER = 'A-Za-zÀ-ž';

const PLACE_IN_CAPITALS = `[${UPPER}][${UPPER}.'’/ -]{2,30}[${UPPER}]`;
const PLACE = `[${UPPER}][${LETTER}.'’/-]*(?: [${LETTER}.'’/-]+){0,2}`;
const REGION = `(?:, ([${UPPER}][${LETTER}.]*(?: [${UPPER}][${LETTER}.]*){0,2}))??`;
const DATE = `(?:,? [${LETTER}]{3,9}\\.? \\d{1,2}(?:, \\d{4})?)?`;
const AGENCY = `(?:\\([${LETTER}][${LETTER}\\d/&., -]{1,24}\\)|/[\\w -]{5,30}/)`;
const DASH = ' ?(?:[–—―]|--|- ) ?';

/** A place in ordinary case is told from the start of a sentence by its agency or a slash. */
const DATELINE_PATTERNS = [
  `(${PLACE_IN_CAPITALS})${REGION}${DATE}(?: ?${AGENCY})?(?:${DASH}|(?<=.{5}): )`,
  `(${PLACE})${REGION}${DATE} ${AGENCY}${DASH}`,
  `([${UPPER}][${LETTER}]+(?:/[${UPPER}][${LETTER}]+)+)${DASH}`,
  `${AGENCY}${DASH}`,
  '\\((?:[A-Z]{2,4}|Reuters|dpa)\\) ?',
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
  const names = [...convertToTitleCase(place).split('/'), ...(regionName ? [regionName] : [])];
  return { length, text: names.join(', ').replace(/\.?$/, '.') };
}

function convertToTitleCase(name: string): string {
  return name.replace(/(?<=\p{Lu})\p{Lu}+/gu, (letters) => letters.toLowerCase());
}
