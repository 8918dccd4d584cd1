import { escapeRegExp } from 'es-toolkit/string';
import type { PhraseLanguage } from '../../phrases/buildPhrase';
import type { RuleMatch, RuleSet } from '../applyRules';
import { LINKING_WORDS } from '../vocabulary/signWords';
import { RATE_UNITS } from '../vocabulary/unitNames';
import { getFinalStop } from './grammar';

const WORD = "[A-Za-zÀ-ž\\d][A-Za-zÀ-ž\\d'’+#-]{0,30}";
/** The lookarounds exclude the segments of a path. */
const WORD_LIST_PATTERN = new RegExp(
  `(?<![^\\s("“„‘—,:…])${WORD}(?:\\/${WORD}){1,6}(?![A-Za-zÀ-ž\\d/_²³]|\\.[a-z])`,
  'g',
);
/** A number and at most three words, or the first part of a rate such as "$9/user/month". */
const QUANTITY_PATTERN = /\d[%+€$£]*(?: ?[A-Za-zÀ-ž€$£/-]+){0,3}$|\b(?:cost|price|per \w+)$/i;
/** These pairs name both of their parts, as do two occupations: "singer/songwriter". */
const CONJUNCTION_PATTERN =
  /^(?:copy\/paste|cut\/paste|drag\/drop|input\/output|read\/write|request\/response|import\/export|audio\/video|pros\/cons|risk\/reward|cost\/benefit|client\/server|start\/stop|[a-z]+(?:er|or|ist)s?\/[a-z]+(?:er|or|ist)s?)$/;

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

  function readWordList({ text }: RuleMatch): string | null {
    const parts = text.split('/');
    if (/^[\d-]+\/\d/.test(text)) return null;
    if (text.toLowerCase() === `${and}/${or}`) return parts.join(' ');
    // "A/B", "TCP/IP" and "HTTP/2" are single terms.
    if (parts.length === 2 && /^[A-Z]+\/[A-Z\d]+(?![a-z]{2})|^\D\/|\/\D$/.test(text)) {
      return parts.join(/\/\d/.test(text) ? ' ' : '-');
    }
    if (parts.length > 2 || !/\/[a-zà-ž]+(?![A-Z])\b/.test(text)) return parts.join(', ');
    return parts.join(` ${CONJUNCTION_PATTERN.test(text.toLowerCase()) ? and : or} `);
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
