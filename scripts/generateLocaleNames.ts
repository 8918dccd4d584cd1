/** Writes the English names of languages and regions, because Hermes has no `Intl.DisplayNames`. */
import { writeFileSync } from 'node:fs';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const TWO_LETTER_CODES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));

/** The longer codes that speech engines use. */
const OTHER_LANGUAGE_CODES = ['bho', 'brx', 'doi', 'fil', 'kok', 'mai', 'mni', 'sat', 'yue'];
const OTHER_REGION_CODES = ['001', '419'];

function collectNames(type: 'language' | 'region', codes: string[]): object {
  const displayNames = new Intl.DisplayNames('en', { type, fallback: 'none' });
  return Object.fromEntries(codes.map((code) => [code, displayNames.of(code)]));
}

const regionCodes = TWO_LETTER_CODES.map((code) => code.toUpperCase());
const names = {
  languages: collectNames('language', [...TWO_LETTER_CODES, ...OTHER_LANGUAGE_CODES]),
  regions: collectNames('region', [...regionCodes, ...OTHER_REGION_CODES]),
};

writeFileSync('src/utils/localeNames.generated.json', `${JSON.stringify(names)}\n`);
