import type { PhraseLanguage } from '../../phrases/buildPhrase';
import type { RuleMatch, RuleSet } from '../applyRules';
import { LINKING_WORDS } from '../vocabulary/signWords';
import { RATE_UNITS, UNIT_NAMES } from '../vocabulary/unitNames';
import { getFinalStop, inflectNoun, precedesNoun } from './grammar';
import { readWordPair } from './readWordPair';

const WORD = "[A-Za-zÀ-ž\\d][A-Za-zÀ-ž\\d'’+#-]{0,30}";
/** "cash/card" or "Ayr/Troon/Largs". The lookarounds exclude the segments of a longer path. */
const WORD_LIST_PATTERN = new RegExp(
  `(?<![^\\s("“„‘—,:…])${WORD}(?:\\/${WORD}){1,6}(?![A-Za-zÀ-ž\\d/_²³]|\\.[a-z])`,
  'g',
);
/** What may be the unit of a rate, with the full stop of its symbol: "/mo.", "/100 km". */
const RATE_PATTERN =
  / ?\/ ?(?:per )?(sq\.? ft|100(?= (?:[Kk]ilo|[Gg]ram|[Mm]ill?i))|[A-Za-zÀ-ž]{1,20}[2²³]?)(?![\wÀ-ž-]|\.\w)(\.(?! [A-Z]))?/g;
/** A number and at most two words, or the first part of a rate such as "$9/user/month". */
const QUANTITY_PATTERN =
  /\d[%+A-Za-zÀ-ž€$£²/-]*(?: [A-Za-zÀ-ž€$£²/-]+){0,2}$|\b(?:cost|price|per \w+)$/i;
const PRICE_PATTERN = /(?:[$£€][\d.,]+\+?|\d ?(?:€|Euro|Cent|Franken|dollars|euros))$/;
/** "A/B", "TCP/IP" and "HTTP/2" are single terms. */
const ACRONYM_PAIR_PATTERN = /^(?:[A-Z]+\/[A-Z]+|[A-Z]{2,}\/\d+)(?![A-Za-z]*[a-z]{2}|\+)/;
/** A bare number, a variable or a group after a slash is a divisor. */
const DIVISOR_PATTERN = /^(?:[\d.,]+(?![\d.,]*[ :]?\w)|[b-zB-HJ-Z](?![\wÀ-ž'’-])|\()/;
const CALCULATION_PATTERN = / [*×] |\w_\w|\b(?:calculat|divid|equals|formula|ratio\b)/i;
/** The usual first segments of a path, a package or a media type. */
const PATH_START_PATTERN =
  /^(?:application|bin|cmd|dev|encoding|etc|lib|net|origin|os|pkg|refs|src|text|usr|var)\//;

/** Replaces a slash whose meaning is certain with its word, and one between list items with a pause. */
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
    // Directly after one unit, the symbol of another is its divisor: "5 kilograms/kW".
    const followsUnit = /\d [A-Za-z]+$/.test(quantity) && /^\/(?!in)../.test(match.text);
    const forms = rateNames.get(unit.toLowerCase()) ?? (followsUnit && unitNames.get(unit));
    if (forms) return ` ${per} ${inflectNoun(forms, true)}${getFinalStop(match)}`;
    // Any noun after a price and a slash is what the price is for.
    const isPriceUnit = PRICE_PATTERN.test(quantity) && /^\/.[a-zß-ž]/.test(match.text);
    if (isPriceUnit && /^ea(?:ch)?$/.test(unit)) return ` each${getFinalStop(match)}`;
    const isRate = isPriceUnit || rateWords.includes(unit.toLowerCase());
    return isRate ? ` ${per} ${unit}${fullStop}` : null;
  }

  function readSeason({ groups: [year, century, nextYear] }: RuleMatch): string | null {
    const isConsecutive = Number(`${century}${nextYear}`) === Number(year) + 1;
    return isConsecutive ? `${year} ${to} ${century}${nextYear}` : null;
  }

  function readWordList(match: RuleMatch): string | null {
    const { text } = match;
    const parts = text.split('/');
    // A date, a fraction or the number of a case.
    if (/^[A-Z]?[\d-]+\/\d/.test(text) || PATH_START_PATTERN.test(text)) return null;
    if (parts.length > 2 || parts[1] === 'etc') {
      return parts.join(', ').replace(/ etc$/, ' et cetera');
    }
    if (text === 't/m' && language === 'nl') return 'tot en met';
    if (text.toLowerCase() === `${and}/${or}`) return parts.join(' ');
    if (ACRONYM_PAIR_PATTERN.test(text)) return parts.join(/\/\d/.test(text) ? ' ' : '-');
    // A single letter is a variable or part of an abbreviation, and a bare number is a divisor.
    if (/^\D\/|\/\D$/.test(text) || (/\/\d+$/.test(text) && !precedesNoun(match))) return null;
    if (parts.every((part) => unitNames.has(part))) return parts.join(` ${per} `);
    // Two measures: "48 volts/500 watts".
    return /\/\d/.test(text) ? parts.join(', ') : readWordPair(match, language);
  }

  /** Such a slash separates fields, alternatives or lines of verse, unless it can be a quotient's. */
  function readSpacedSlash({ text, before, after }: RuleMatch): string | null {
    if ((before + after).includes(' = ')) return ` ${dividedBy} `;
    const joinsNumbers = /\d$/.test(before) && /^\d/.test(after);
    const canBeQuotient =
      joinsNumbers || DIVISOR_PATTERN.test(after) || CALCULATION_PATTERN.test(before + after);
    const isSubject = /\b(?:a|and|in|or|the|to)$/.test(before);
    if (canBeQuotient || isSubject) return null;
    // No name or compound has spaces around its slash.
    const joinsAlternatives =
      /\b[a-z]{3,} \/ [a-z]{3}/.test(before + text + after) && !/ \/ /.test(before + after);
    return joinsAlternatives ? ` ${or} ` : ', ';
  }

  return [
    {
      trigger: /\//,
      rules: [
        [RATE_PATTERN, readRate],
        // Two compounds that share their last part: "Ober-/Unterhitze".
        [/(?<=[a-zß]-)\/(?=[A-Za-zÄÖÜ])/g, ` ${and} `],
        // "2024/25".
        [/\b(?<!\/)((1[5-9]|20)\d\d)\/(?:\2)?(\d\d)\b(?!\/)/g, readSeason],
        [WORD_LIST_PATTERN, readWordList],
        // Two prices of one thing: "£6/$7".
        [/(?<=\d)\/(?=[$£€]\d)/g, ` ${or} `],
        // A price for several things: "$11/25 users".
        [/(?<=[$£€][\d.,]{1,12}) ?\/ ?(?=[\d,]{1,9} [a-z]{2,20}s\b)/g, ` ${per} `],
        [/ \/\/ /g, ', '],
        [/ \/ |(?<=[a-z])(?:\/ | \/(?=[A-Z\d]\w*(?: |$)))/g, readSpacedSlash],
      ],
    },
  ];
}
