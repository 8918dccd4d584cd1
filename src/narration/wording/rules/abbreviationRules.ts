import { lowerFirst, upperFirst } from 'es-toolkit/string';
import type { PhraseLanguage } from '../../phrases/buildPhrase';
import { startsWithOpeningWord } from '../../sentences/openingWords';
import type { RuleMatch, RuleSet } from '../applyRules';
import { ABBREVIATION_NAMES } from '../vocabulary/abbreviationNames';
import { getFinalStop } from './grammar';

/**
 * "z. B.", "e.g." or a short word, with a full stop that is not inside a host's name. "U.S. Sen." is
 * two abbreviations.
 */
const ABBREVIATION_PATTERN =
  /(?:^|[\s(“„"[—–-])(?![A-Z]\.[A-Z]\. [A-Z][a-z]{1,2}\.)((?:(?:[A-Za-z]|Ph|EE)\. ?){1,2}[A-Za-zÄä]{1,3}|[A-Za-záäéöúü]{1,6})\.(?![A-Za-z])/g;
/** These end a list, and so can end a sentence inside a quotation, which is one utterance. */
const CLOSING_ABBREVIATION_PATTERN = /^(?:etc|usw|ecc|enz)$/;

function findExpansion(expansions: Record<string, string>, key: string): string | undefined {
  const lowerCaseExpansion = expansions[lowerFirst(key)];
  // A single capital is an initial.
  return (
    expansions[key] ??
    (key.length > 1 ? lowerCaseExpansion && upperFirst(lowerCaseExpansion) : undefined)
  );
}

/** Returns the expansion of `abbreviation` if it belongs to the name or number that starts `nextText`. */
export function expandPrefix(
  abbreviation: string,
  nextText: string,
  language: PhraseLanguage,
): string | undefined {
  const { beforeName, beforeNumber } = ABBREVIATION_NAMES[language];
  if (/^ ?[$£€]?\d/.test(nextText)) return findExpansion(beforeNumber, abbreviation);
  // The opening words of other languages also start names: "Sr. De la Mar".
  const startsSentence = language === 'en' && startsWithOpeningWord(nextText.trimStart(), language);
  const precedesName = /^ ?(?![XYZ]\b)[A-ZÀ-Þ]|^-elect/.test(nextText) && !startsSentence;
  return precedesName ? findExpansion(beforeName, abbreviation) : undefined;
}

/** Writes out abbreviations. A voice spells them, and pauses at their full stops. */
export function buildAbbreviationRules(language: PhraseLanguage): RuleSet[] {
  function readAbbreviation(match: RuleMatch): string | null {
    const { text, after } = match;
    const [abbreviation = ''] = match.groups;
    const key = abbreviation.replaceAll(' ', '');
    const expansion =
      expandPrefix(key, after, language) ??
      findExpansion(ABBREVIATION_NAMES[language].anywhere, key);
    // Inline code such as `/etc` has become words by now.
    if (!expansion || /\b(?:dot|slash)$/i.test(match.before)) return null;
    // A capital after a first name is an initial: "Peter S. 2019".
    if (/^[A-Z]$/.test(key) && /\b[A-Z][a-zß-ž]+$/.test(match.before)) return null;
    // Some authors write "for e.g.".
    const words = /\bfor$/i.test(match.before) ? expansion.replace(/^for /, '') : expansion;
    const endsSentence = CLOSING_ABBREVIATION_PATTERN.test(key) && /^ [A-Z]/.test(after);
    const ending = /^[$£€]?\d/.test(after) ? ' ' : getFinalStop(match);
    return text.slice(0, -abbreviation.length - 1) + words + (endsSentence ? '.' : ending);
  }

  /** Most sentences have one full stop, at the end, where a lookup is faster than the pattern. */
  function canHaveAbbreviation(text: string): boolean {
    const stopIndex = text.indexOf('.');
    if (stopIndex < text.length - 1) return stopIndex >= 0;
    const lastWord = text.slice(text.lastIndexOf(' ') + 1, -1);
    return [lastWord, lowerFirst(lastWord)].some(
      (key) => key in ABBREVIATION_NAMES[language].anywhere,
    );
  }

  return [
    { trigger: { test: canHaveAbbreviation }, rules: [[ABBREVIATION_PATTERN, readAbbreviation]] },
  ];
}
