import { memoize } from 'es-toolkit/function';
import segment from 'sentencex';
import { isPhraseLanguage } from '../phrases/buildPhrase';
import { expandPrefix } from '../wording/rules/abbreviationRules';
import { ABBREVIATION_NAMES } from '../wording/vocabulary/abbreviationNames';

/** By ISO 639 code, in lower case and without the last full stop. `all` applies to every language. */
type AbbreviationLists = Record<string, string | undefined>;

/** These introduce what follows them, and so never end a sentence. */
const PREFIXES: AbbreviationLists = {
  all: 'cf dr e.g eg i.e ie mr mrs prof vs www',
  cs: 'mj např resp tj tzv',
  da: 'bl.a dvs f.eks hhv hr inkl jf',
  de: 'bspw bzgl bzw ca d.h diesbzgl evtl exkl ggf inkl sog u.a v.a vgl z.b zzgl',
  en: 'a.k.a incl v viz',
  nl: 'bijv d.w.z o.a',
  no: 'bl.a dvs f.eks inkl jf',
  pl: 'm.in np pt tj tzn tzw',
  sv: 'bl.a dvs inkl s.k t.ex',
};

/** These may also end a sentence. They supplement the lists of sentencex. */
const ABBREVIATIONS: AbbreviationLists = {
  all: 'al ca etc inc ltd nr st tel vol',
  cs: 'čl doc gen ing judr mgr mudr nám odst phdr str sv ul',
  da: 'adm co fru kl pga sct skt',
  de: 'abb abs abt allg anm aufl az bauj bd bes dipl dt ehem eidg eigtl einschl engl entspr erw ev event franz geb gem gest getr ggü gr hl hrsg ing insb insg int ital jh jur kant kath kl lat max med min mind mio mrd msp mtl nat österr pck phil rd rer sächs sogen stellv stk stv theol tsd urspr urt usw verh versch zit',
  en: 'amb approx apt assoc aug ave avg dec dept dir ed eds esp est ex excl feb fri gal hrs inst intl lb lbs mon nov oct oz pty rec sept ste tbsp thu thurs tr trans tsp tue tues',
  es: 'aprox art av avda dña dra ee ej gral ing lic núm pág sr sra sta ud uds',
  fi: 'esim huom klo ks mm ns ts',
  fr: 'apr art av boul éd env ex mgr mm ste',
  hr: 'br čl npr sv tj tzv',
  hu: 'id ifj ill kb pl szt ún',
  id: 'dll dsb hj ir jl',
  it: 'arch art avv cav dott ecc es gen geom ing mons on pag rag sen sig sigg',
  nl: 'blz dhr drs enz excl incl ing ir mevr zgn',
  no: 'kl pga',
  pl: 'art ds dyr gen godz hab im inż itd itp kpt ks mec mł ok pl por red sierż św ul ust woj ws',
  pt: 'art av dra eng ex exmo pág profa sr sra sta',
  ro: 'alin art dl dna sf str',
  ru: 'им напр ок проф св см ст стр тыс ул',
  sv: 'kl',
  tr: 'av doç örn sn yrd',
  uk: 'вул ім напр проф св ст тис',
};

const MAX_ABBREVIATION_LENGTH = 7;
/** An initial, letters with full stops between them, "Tbsp" with no vowel, and "Hauptstr". */
const ABBREVIATED_FORM_PATTERN =
  /^(?:[A-Za-zÀ-ӿ]{1,2}\.)+[A-Za-zÀ-ӿ]{1,2}$|^[A-Za-zÀ-ÞЀ-џ]$|^[B-DF-HJ-NP-TV-XZ][b-df-hj-np-tv-xz]{1,4}$|^(?:ID|Pkwy|Sat|Wed)$|(?:[gnt]tl|str)$/;
/** sentencex lists many ordinary words, such as "me", "mass" and "bien", for their capitalized forms. */
const ORDINARY_WORD_PATTERN = /^(?=.*[aeiouyà-ÿ])[a-zß-ž]+$/;

/** Pairs of a text before a full stop and of the text after it, which cannot be part of its phrase. */
// prettier-ignore
const FINAL_ABBREVIATIONS: [RegExp, RegExp][] = [
  // "Et cetera", and a "No." that no number follows.
  [/ (?:etc|usw|ecc|enz|itd|itp|osv|dll|dsb)$|\bNo$/, /^\D/],
  // A letter that is not an initial, and a unit.
  [/\b(?:[Vv]itamin[ae]?|[Pp]lan|[Tt]ype?|Series?|Gen|Generation|Model|Class|Group|Gruppe|Größe|[Hh]epatitis|OS|USB|War|an)[ -][A-Z]$|\b(?:on|auf|sur|platform|Plattform) X$|\d [CFglmrгр]$/, /^\D\w|^[À-ӿ]/],
  // A number that is not an ordinal.
  [/\b(?:Seite|Platz|Rang|Nummer|Version|Windows|Android|iOS|iPhone|Staffel|Folge|Kapitel|Stufe) \d+$|[a-z]-\d+$/i, /^/],
  // A time, unless its day, its zone or its event follows.
  [/\d [ap]\.m$/, /^(?![A-Z][a-z]+day|(?:East|West)ern|Central|Mountain|Pacific|Mass|Jan|Feb|Ma[ry]|Apr|Ju[ln]|Aug|Sep|Oct|Nov|Dec)[A-Z][a-z]+ (?!time)[a-z]/],
  // The end of a name, before a plural and its verb.
  [/\b(?:Inc|Corp|Ltd|Ave|Blvd|Rd|Ph\.D)$/, /^[A-Z][a-z]+[^s]s [a-z]/],
];

export function isFinalAbbreviation(before: string, nextText: string): boolean {
  return FINAL_ABBREVIATIONS.some(([ending, start]) => ending.test(before) && start.test(nextText));
}

function buildLookup(lists: AbbreviationLists): (word: string, languageCode: string) => boolean {
  const getWords = memoize(
    (languageCode: string) => new Set([lists.all, lists[languageCode]].join(' ').match(/\S+/g)),
  );
  return (word, languageCode) => getWords(languageCode).has(word.toLowerCase());
}

export const isPrefixAbbreviation = buildLookup(PREFIXES);
const isListedAbbreviation = buildLookup(ABBREVIATIONS);

/** Whether the full stop between `word` and `nextText` can be that of an abbreviation. */
export function isAbbreviation(word: string, nextText: string, languageCode: string): boolean {
  if (ABBREVIATED_FORM_PATTERN.test(word)) return true;
  if (word.length > MAX_ABBREVIATION_LENGTH) return false;
  if (isListedAbbreviation(word, languageCode) || isExpanded(word, nextText, languageCode)) {
    return true;
  }
  if (ORDINARY_WORD_PATTERN.test(word) && !/^[$£€]?\d/.test(nextText)) return false;
  return segment(languageCode, `${word}. A`).length === 1;
}

/** Whether the voice is given `word` written out. */
function isExpanded(word: string, nextText: string, languageCode: string): boolean {
  return (
    isPhraseLanguage(languageCode) &&
    (Object.hasOwn(ABBREVIATION_NAMES[languageCode].anywhere, word) ||
      expandPrefix(word, nextText, languageCode) !== undefined)
  );
}
