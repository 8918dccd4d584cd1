import { escapeRegExp, lowerFirst } from 'es-toolkit/string';
import type { PhraseLanguage } from '../../phrases/buildPhrase';
import type { RuleMatch, RuleSet } from '../applyRules';
import { LINKING_WORDS } from '../vocabulary/signWords';
import { RATE_UNITS } from '../vocabulary/unitNames';
import { getFinalStop, precedesNoun } from './grammar';

const WORD = "[A-Za-zÀ-ž\\d][A-Za-zÀ-ž\\d'’+#-]{0,30}";
/** The lookarounds exclude the segments of a path. */
const WORD_LIST_PATTERN = new RegExp(
  `(?<![^\\s("“„‘—,:…])${WORD}(?:\\/${WORD}){1,6}(?![A-Za-zÀ-ž\\d/_²³]|\\.[a-z])`,
  'g',
);
/** A number and at most three words, or the first part of a rate such as "$9/user/month". */
const QUANTITY_PATTERN = /\d[%+€$£]*(?: ?[A-Za-zÀ-ž€$£/-]+){0,3}$|\b(?:cost|price|per \w+)$/i;
/** These pairs are compounds, as are two occupations: "singer/songwriter". */
const COMPOUND_PATTERN =
  /^(?:copy\/paste|cut\/paste|input\/output|read\/write|request\/response|import\/export|audio\/video|pros\/cons|risk\/reward|cost\/benefit|client\/server|start\/stop|work\/life|[a-z]+(?:er|or|ist)\/[a-z]+(?:er|or|ist))$/;
/** "A/B", "TCP/IP" and "HTTP/2" are single terms. */
const ACRONYM_PAIR_PATTERN = /^(?:[A-Z]+\/[A-Z]+|[A-Z]{2,}\/\d+)(?![A-Za-z]*[a-z]{2}|\+)/;
const COMMON_WORD_PAIR_PATTERN = /^.[a-zà-ž'’-]+\/[a-zà-ž'’-]{2,}$/;
/** Pronouns, and a word with its opposite: "his/her", "lock/unlock". */
const ALTERNATIVES_PATTERN = /^(?:s?he|hi[ms]|her)\/|^(?:en)?(\w{3,})\/(?:de|dis|un)\1$/i;
const MEDIA_TYPE_PATTERN = /^(?:application|image|text)\//;
/** After these, a pair often means both of its parts: "a singer/actress". */
const CONJUNCTION_CONTEXT_PATTERN = /\b(?:an?|between|both|of) $/i;

/**
 * Between names, or before a noun as in "the risk/return ratio", an English slash can mean anything,
 * so it is left for the voice to name.
 */
function isAmbiguousPair(match: RuleMatch): boolean {
  if (ALTERNATIVES_PATTERN.test(match.text)) return false;
  if (!COMMON_WORD_PAIR_PATTERN.test(match.text) || MEDIA_TYPE_PATTERN.test(match.text)) {
    return true;
  }
  return precedesNoun(match) || CONJUNCTION_CONTEXT_PATTERN.test(match.before);
}

/** Replaces a slash with the word or the pause that it stands for. */
export function buildSlashRules(language: PhraseLanguage): RuleSet[] {
  const [and, or, per, to] = (['and', 'or', 'per', 'to'] as const).map(
    (name) => LINKING_WORDS[name][language],
  );
  const { words, names } = RATE_UNITS[language];
  const rateUnit = [...words.split(' '), ...Object.keys(names)].map(escapeRegExp).join('|');

  function readRate(match: RuleMatch): string | null {
    const [unit = ''] = match.groups;
    if (!QUANTITY_PATTERN.test(match.before.slice(-30))) return null;
    return ` ${per} ${names[unit.toLowerCase()] ?? unit}${getFinalStop(match)}`;
  }

  function readWordList(match: RuleMatch): string | null {
    const { text } = match;
    const parts = text.split('/');
    if (/^[\d-]+\/\d/.test(text)) return null;
    if (parts.length > 2 || parts[1] === 'etc') {
      return parts.join(', ').replace(/ etc$/, ' et cetera');
    }
    if (text.toLowerCase() === `${and}/${or}`) return parts.join(' ');
    if (ACRONYM_PAIR_PATTERN.test(text)) return parts.join(/\/\d/.test(text) ? ' ' : '-');
    // A single letter is a variable or part of an abbreviation.
    if (/^\D\/|\/\D$/.test(text)) return null;
    if (language === 'en' && COMPOUND_PATTERN.test(lowerFirst(text))) return parts.join('-');
    if (language === 'en' && !/\/\d/.test(text) && isAmbiguousPair(match)) return null;
    return parts.join(COMMON_WORD_PAIR_PATTERN.test(text) ? ` ${or} ` : ', ');
  }

  return [
    {
      trigger: /\//,
      rules: [
        [
          new RegExp(
            ` ?\\/ ?(?:${per} )?(${rateUnit}|100(?= (?:kilo|gram|mill?i)))(?![\\wÀ-ž²³-])(?:\\.(?! [A-Z]))?`,
            'gi',
          ),
          readRate,
        ],
        // A season or a financial year.
        [
          /\b(?<!\/)((19|20)\d\d)\/(?:\2)?(\d\d)\b(?!\/)/g,
          language === 'en' ? `$1 ${to} $2$3` : '$1, $2$3',
        ],
        [WORD_LIST_PATTERN, readWordList],
        // One price in two currencies.
        [/(?<=\d) ?\/ ?(?=[$£€]\d)/g, ` ${or} `],
        [/(?<=[a-z]) \/(?=[A-Z\d]\w*(?: |$))| \/\/? (?!\d)|(?<!\d) \/\/? |(?<=[a-z])\/ /g, ', '],
      ],
    },
  ];
}
