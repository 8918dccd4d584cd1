import type { PhraseLanguage } from '../../phrases/buildPhrase';
import type { RuleMatch } from '../applyRules';
import { LINKING_WORDS } from '../vocabulary/signWords';
import { precedesNoun } from './grammar';

/** These pairs are compounds, as are two occupations: "singer/songwriter". */
const COMPOUND_PATTERN =
  /^(?:(?:copy|cut)\/paste|drag\/drop|input\/output|read\/write|request\/response|import\/export|audio\/video|pros\/cons|risk\/reward|cost\/benefit|client\/server|date\/time|key\/value|on\/off|if\/(?:else|then)|try\/catch|async\/await|pub\/sub|start\/stop|washer\/dryer|work\/life|[a-z]+(?:er|or|ist|ress|ian)\/[a-z]+(?:er|or|ist|ress|ian))$/i;
/** These nouns are about both parts of the pair before them: "the signal/noise ratio". */
const RELATION_PATTERN =
  /^ (?:balance|blend|boundar|combination|combo|cycle|distinction|divide|hybrid|interface|mix|pair|ratio|relationship|spectrum|split|trade-?off)/;
/** Pronouns, answers, and a word with its opposite: "his/her", "lock/unlock". */
const ALTERNATIVES_PATTERN =
  /^(?:s?he|hi[ms]|her|yes|true|pass)\/|^(?:en)?(\w{3,})\/(?:de|dis|un)\1$/i;
/** One person's pronouns. */
const PRONOUN_SET_PATTERN = /^(?:he\/him|she\/her|they\/them|s?he\/they)$/i;
/** The usual first segments of a path, a package or a media type. */
const PATH_START_PATTERN =
  /^(?:application|bin|cmd|crypto|dev|encoding|etc|image|lib|net|origin|os|pkg|refs|src|text|usr|var)\//i;
const PATH_CONTEXT_PATTERN =
  /\b(?:branch|director(?:y|ies)|endpoint|folder|git(?:hub)?|imports?|module|package|path|repo(?:sitory)?)\b/i;

export function isPath({ text, before, after }: RuleMatch): boolean {
  return (
    PATH_START_PATTERN.test(text) ||
    (text === text.toLowerCase() &&
      PATH_CONTEXT_PATTERN.test(before.slice(-20) + after.slice(0, 15)))
  );
}

/** A capital inside a sentence shows a name, unless the whole word is an initialism. */
function hasName({ text, before }: RuleMatch): boolean {
  return (
    /\/(?:[A-ZÀ-Þ]+[a-zß-ž]{2}|[A-Z][a-z])|\d/.test(text) ||
    (/^[A-ZÀ-Þ][a-zß-ž]/.test(text) && /[A-Za-zß-ž,] $/.test(before))
  );
}

function chooseEnglishJoiner(match: RuleMatch): string | null {
  const { text, before, after } = match;
  if (PRONOUN_SET_PATTERN.test(text)) return '-';
  if (ALTERNATIVES_PATTERN.test(text)) return ' or ';
  if (COMPOUND_PATTERN.test(text) || RELATION_PATTERN.test(after)) return '-';
  if (hasName(match) || isPath(match)) return null;
  if (/\b(?:between|both|(?:balance|combination|mix) of) $/i.test(before)) return ' and ';
  // One thing is both: "the rum/lime sauce". Each of several is either: "credit/debit cards".
  const describesOneThing =
    /\b(?:the|this) $/i.test(before) && precedesNoun(match) && !/^ \w+[^s]s\b/.test(after);
  return describesOneThing ? '-' : ' or ';
}

/**
 * Reads two words with a slash between them. Between names or in a path, the slash can mean anything,
 * so the result is null, which leaves it for the voice to name.
 */
export function readWordPair(match: RuleMatch, language: PhraseLanguage): string | null {
  if (language === 'en') {
    const joiner = chooseEnglishJoiner(match);
    return joiner && match.text.replace('/', joiner);
  }
  if (isPath(match)) return null;
  // A German noun has a capital too, so a pause is safer there than a word.
  const joinsCommonWords = /^.[a-zß-ž'’-]+\/[a-zß-ž'’-]+$/.test(match.text);
  return match.text.replace('/', joinsCommonWords ? ` ${LINKING_WORDS.or[language]} ` : ', ');
}
