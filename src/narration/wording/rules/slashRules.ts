import type { PhraseLanguage } from '../../phrases/buildPhrase';
import type { RuleMatch, RuleSet } from '../applyRules';
import { LINKING_WORDS } from '../vocabulary/signWords';
import { RATE_UNITS, UNIT_NAMES } from '../vocabulary/unitNames';
import { getFinalStop, inflectNoun } from './grammar';
import { isPath, readWordPair } from './readWordPair';

const WORD = "[A-Za-zÀ-ž\\d][A-Za-zÀ-ž\\d'’+#-]{0,30}";
/** The lookarounds exclude the segments of a path. */
const WORD_LIST_PATTERN = new RegExp(
  `(?<![^\\s("“„‘—,:…])${WORD}(?:\\/${WORD}){1,6}(?![A-Za-zÀ-ž\\d/_²³]|\\.[a-z])`,
  'g',
);
/** What may be the unit of a rate, with the full stop of its symbol. */
const RATE_PATTERN =
  / ?\/ ?(?:per )?(sq\.? ft|100(?= (?:[Kk]ilo|[Gg]ram|[Mm]ill?i))|[A-Za-zÀ-ž]{1,20}[2²³]?)(?![\wÀ-ž-]|\.\w)(\.(?! [A-Z]))?/g;
/** A number and at most three words, or the first part of a rate such as "$9/user/month". */
const QUANTITY_PATTERN = /\d[%+€$£]*(?: ?[A-Za-zÀ-ž€$£²/-]+){0,3}$|\b(?:cost|price|per \w+)$/i;
/** Any noun after a price and a slash is what the price is for. */
const PRICE_PATTERN = /(?:[$£€][\d.,]+\+?|\d ?(?:€|Euro|Cent|Franken|dollars|euros))$/;
/** "A/B", "TCP/IP" and "HTTP/2" are single terms. */
const ACRONYM_PAIR_PATTERN = /^(?:[A-Z]+\/[A-Z]+|[A-Z]{2,}\/\d+)(?![A-Za-z]*[a-z]{2}|\+)/;
/** An equation, or a variable that is divided by a number or another variable. */
const DIVISION_PATTERN = /\s=\s|\w_\w+ \/ | \/ [a-z]+_\w|(?<!\d)[ (][b-z] \/ (?:\d|[b-z]\b)/;

/** Replaces a slash with the word or the pause that it stands for. */
export function buildSlashRules(language: PhraseLanguage): RuleSet[] {
  const [and, or, per, to, dividedBy] = (['and', 'or', 'per', 'to', 'dividedBy'] as const).map(
    (name) => LINKING_WORDS[name][language],
  );
  const rateWords = RATE_UNITS[language].words.toLowerCase().split(' ');
  const unitNames = new Map(Object.entries(UNIT_NAMES[language]));
  const rateNames = new Map(Object.entries(RATE_UNITS[language].names));

  function readRate(match: RuleMatch): string | null {
    const [unit = '', fullStop] = match.groups;
    const quantity = match.before.slice(-30);
    if (!QUANTITY_PATTERN.test(quantity)) return null;
    const followsPrice = PRICE_PATTERN.test(quantity);
    if (followsPrice && /^ea(?:ch)?$/.test(unit)) return ` each${getFinalStop(match)}`;
    const expectsUnit =
      followsPrice || (/\d [A-Za-z]+$/.test(quantity) && /^\/(?!in)../.test(match.text));
    const forms = rateNames.get(unit.toLowerCase()) ?? (expectsUnit ? unitNames.get(unit) : null);
    if (forms) return ` ${per} ${inflectNoun(forms, true)}${getFinalStop(match)}`;
    const isRate =
      rateWords.includes(unit.toLowerCase()) || (followsPrice && /^\/.[a-zß-ž]/.test(match.text));
    return isRate ? ` ${per} ${unit}${fullStop}` : null;
  }

  function readWordList(match: RuleMatch): string | null {
    const { text } = match;
    const parts = text.split('/');
    // A date, a fraction or the number of a case.
    if (/^(?:[A-Z]?[\d-]+)\/\d/.test(text)) return null;
    if (parts.length > 2 || parts[1] === 'etc') {
      return isPath(match) ? null : parts.join(', ').replace(/ etc$/, ' et cetera');
    }
    if (text === 't/m' && language === 'nl') return 'tot en met';
    if (text.toLowerCase() === `${and}/${or}`) return parts.join(' ');
    if (ACRONYM_PAIR_PATTERN.test(text)) return parts.join(/\/\d/.test(text) ? ' ' : '-');
    // A single letter is a variable or part of an abbreviation.
    if (/^\D\/|\/\D$/.test(text)) return null;
    if (parts.every((part) => unitNames.has(part))) return parts.join(` ${per} `);
    return /\/\d/.test(text) ? parts.join(', ') : readWordPair(match, language);
  }

  /** Several of these slashes separate fields or lines of verse. */
  function readSpacedSlash({ before, after }: RuleMatch): string | null {
    if (DIVISION_PATTERN.test(`${before} / ${after}`)) return ` ${dividedBy} `;
    if (/\d$/.test(before) && /^\d/.test(after)) return null;
    if (/ \/ /.test(before + after)) return ', ';
    // The slash is the subject, or is inside a name in a running sentence.
    if (/\b(?:a|and|in|or|the|to)$/.test(before)) return null;
    if (/^[A-Z]\S*(?: [A-Z]\S*)? [a-z]+ \S+ [a-z]/.test(after) && language === 'en') return null;
    const joinsCommonWords = /\b[a-z]{3,}$/.test(before) && /^[a-z]{3}/.test(after);
    return joinsCommonWords ? ` ${or} ` : ', ';
  }

  return [
    {
      trigger: /\//,
      rules: [
        [RATE_PATTERN, readRate],
        // Two compounds that share their last part: "Ober-/Unterhitze".
        [/(?<=[a-zß]-)\/(?=[A-Za-zÄÖÜ])/g, ` ${and} `],
        // A season or a financial year.
        [
          /\b(?<!\/)((1[5-9]|20)\d\d)\/(?:\2)?(\d\d)\b(?!\/)/g,
          ({ groups: [year, century, next] }) => {
            const yearCount = Number(`${century}${next}`) - Number(year);
            return yearCount > 0 && yearCount <= 10 ? `${year} ${to} ${century}${next}` : null;
          },
        ],
        [WORD_LIST_PATTERN, readWordList],
        // One price in two currencies, and a price for several things.
        [/(?<=\d) ?\/ ?(?=[$£€]\d)/g, ` ${or} `],
        [/(?<=[$£€][\d.,]{1,12}) ?\/ ?(?=[\d,]{1,9} [a-z]{2,20}s\b)/g, ` ${per} `],
        [/ \/ /g, readSpacedSlash],
        [/(?<=[a-z]) \/(?=[A-Z\d]\w*(?: |$))| \/\/ |(?<=[a-z])\/ /g, ', '],
      ],
    },
  ];
}
