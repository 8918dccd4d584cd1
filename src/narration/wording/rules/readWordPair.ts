import type { PhraseLanguage } from '../../phrases/buildPhrase';
import type { RuleMatch } from '../applyRules';
import { LINKING_WORDS } from '../vocabulary/signWords';
import { precedesNoun } from './grammar';

/** Pronouns, answers, and a word with its opposite: "his/her", "lock/unlock". */
const ALTERNATIVES_PATTERN =
  /^(?:he\/she|she\/he|hi[ms]\/her\w*|her\/hi[ms]|yes\/no|true\/false|if\/when|credit\/debit|der\/die|(?:er|ihn)\/sie|ja\/ne(?:e|in)|il\/elle|(?:en)?(\w{3,})\/(?:de|dis|un)\1)$/i;
/** Two plurals or participles are alternatives too: "ropes/oars", "rowing/sailing". */
const SAME_ENDING_PATTERN = /^[a-z-]{3,}(ed|ing|(?<!s)s)\/[a-z-]{3,}\1$/;
/** These pairs are compounds, as are two occupations: "singer/songwriter". */
const COMPOUND_PATTERN =
  /^(?:(?:copy|cut)\/paste|drag\/drop|input\/output|read\/write|request\/response|import\/export|audio\/video|pros\/cons|risk\/reward|cost\/benefit|client\/server|date\/time|key\/value|on\/off|start\/stop|work\/life|[a-z]+(?:er|or|ist|ress|ian)\/[a-z]+(?:er|or|ist|ress|ian))$/i;
/** These nouns are about both parts of the pair before them: "the signal/noise ratio". */
const RELATION_PATTERN =
  /^ (?:balance|blend|boundar|combination|combo|cycle|divide|hybrid|mix|pair|ratio|relationship|split|trade-?off)/;
/** The pair before one of these nouns is a path. */
const PATH_NOUN_PATTERN = /^ (?:branch|director|endpoint|folder|module|package|repo)/;

/**
 * Reads two words with a slash between them. Without evidence, it can mean "and" or "or", or be part of
 * a name. The result is then null in English, whose speakers say "slash", and a pause elsewhere.
 */
export function readWordPair(match: RuleMatch, language: PhraseLanguage): string | null {
  const { text, before, after } = match;
  if (ALTERNATIVES_PATTERN.test(text)) return text.replace('/', ` ${LINKING_WORDS.or[language]} `);
  if (language !== 'en') return text.replace('/', ', ');
  if (PATH_NOUN_PATTERN.test(after)) return null;
  // One thing is both: "the rum/lime sauce".
  const describesOneThing =
    /\bthe $/i.test(before) && precedesNoun(match) && !/^ \w+[^s]s\b/.test(after);
  if (describesOneThing || COMPOUND_PATTERN.test(text) || RELATION_PATTERN.test(after)) {
    return text.replace('/', '-');
  }
  if (/\b(?:between|both|(?:balance|combination|mix) of) $/i.test(before)) {
    return text.replace('/', ' and ');
  }
  return SAME_ENDING_PATTERN.test(text) ? text.replace('/', ' or ') : null;
}
