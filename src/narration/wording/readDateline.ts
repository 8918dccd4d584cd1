import { getStateName } from './stateNames';

const PLACE_IN_CAPITALS = "\\p{Lu}[\\p{Lu}.'’/ -]{2,30}\\p{Lu}";
const PLACE = "\\p{Lu}[\\p{L}.'’/-]*(?: [\\p{L}.'’/-]+){0,2}";
const REGION = '(?:, (\\p{Lu}[\\p{L}.]*(?: \\p{Lu}[\\p{L}.]*){0,2}))??';
const DATE = '(?:,? \\p{L}{3,9}\\.? \\d{1,2}(?:, \\d{4})?)?';
const AGENCY = '(?:\\(\\p{L}[\\p{L}\\d/&., -]{1,24}\\)|/[\\w -]{5,30}/)';
const DASH = ' ?(?:[–—―]|--|- ) ?';

/** A place in ordinary case is told from the start of a sentence by its agency or a slash. */
const DATELINE_PATTERNS = [
  `(${PLACE_IN_CAPITALS})${REGION}${DATE}(?: ?${AGENCY})?(?:${DASH}|(?<=.{5}): )`,
  `(${PLACE})${REGION}${DATE} ${AGENCY}${DASH}`,
  `(\\p{Lu}\\p{Ll}+(?:/\\p{Lu}\\p{Ll}+)+)${DASH}`,
  `${AGENCY}${DASH}`,
  '\\((?:[A-Z]{2,4}|Reuters|dpa)\\) ?',
].map((source) => new RegExp(`^${source}(?=["“‘„«]?[\\p{Lu}\\d])`, 'u'));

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
