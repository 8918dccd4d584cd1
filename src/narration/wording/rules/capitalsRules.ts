import { capitalize } from 'es-toolkit/string';
import type { RuleMatch, RuleSet } from '../applyRules';

/** Any other word of up to three letters, or of four that start with a vowel, may be an initialism. */
const SHORT_WORDS = new Set(
  (
    'ALL AN AND ANY ARE AS AT BAD BE BIG BUT BUY BY CAN CAR DAY DID DO END FOR GET GO GOT GUY HAS HE ' +
    'HER HIS HOT HOW IF IN IS IT ITS JOB KEY LAW LET MAN ME MEN MY NEW NO NOT NOW OF OFF OLD ON ONE OR ' +
    'OUR OUT OWN PUT RED SAY SEE SET SHE SO THE TIP TO TOO TOP TWO UP USE WAR WAS WAY WE WHY WIN YES YOU ' +
    'ALSO AWAY EACH EASE EASY ELSE EVEN EVER IDEA INTO ONCE ONLY OPEN OVER USED ' +
    'AUF AUS BEI DAS DEM DEN DER DES DIE EIN EINE FÜR IM IST MIT UND VON WIE WIR ZU ZUM ZUR ' +
    'DE DEL DI DU EEN EL EN ET HET IL LA LAS LE LES LOS POR QUE UNA UNE VAN'
  ).split(' '),
);
/** A syllable's start. "GDPR" and "NYPD" have none. */
const PRONOUNCEABLE_PATTERN =
  /^(?:[B-DF-HJ-NP-TV-Z]|[BCFGKPS]L|[BCDFGKPTW]R|[CPSTW]HR?|SCH\w?|S[CKMNPQTW]R?|TW|KN|(?=.{5}))[AEIOUÀ-Ü]/;
const WORD = "[A-ZÀ-Þ]+(?:['’][A-Z]{1,2})?";
const WORD_PATTERN = new RegExp(WORD, 'g');
const PASSAGE_PATTERN = new RegExp(
  `(?<![\\wÀ-ž])${WORD}(?:(?:[,:!]? |-)${WORD}){2,80}(?![\\wÀ-ž])`,
  'g',
);

function isWord(text: string): boolean {
  if (/N['’]T$/.test(text)) return true;
  const stem = text.replace(/['’].*/, '');
  return SHORT_WORDS.has(stem) || (stem.length > 3 && PRONOUNCEABLE_PATTERN.test(stem));
}

function readPassage({ text }: RuleMatch): string | null {
  const words = text.match(WORD_PATTERN) ?? [];
  const isList = text.split(', ').length === words.length;
  if (isList || words.filter(isWord).length <= words.length / 2) return null;
  return text.replace(WORD_PATTERN, (word) => (isWord(word) ? capitalize(word) : word));
}

/** A voice spells out some words of a passage in capitals, such as "IT" and "ON". */
export const CAPITALS_RULES: RuleSet[] = [
  { trigger: /[A-Z][A-Z][,:!]? [A-Z][A-Z ]/, rules: [[PASSAGE_PATTERN, readPassage]] },
];
