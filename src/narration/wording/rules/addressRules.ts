import { translatePhrase } from '../../phrases/buildPhrase';
import type { RuleMatch, RuleSet } from '../applyRules';
import { CODE_SYMBOL_NAMES, SUBSTITUTE_WORDS } from '../vocabulary/signWords';

export const URL_PATTERN = /\b(?:https?:\/\/(?:www\.)?|www\.)([\w-]+(?:\.[\w-]+)*)(?:\S*[\w/=])?/gi;
const SCHEMELESS_URL_PATTERN =
  /\b(?<![.-])((?:[a-z\d-]{1,40}\.){1,4}(?:com|org|net|gov|edu|info|app|dev|ai|at|au|be|ca|ch|co|de|ee|es|eu|fm|fr|gg|gl|in|io|it|ly|me|nl|to|tv|uk|us|za))\/(?:\S*[\w/=])?/gi;
/** Their names tell a listener nothing about a link. */
const SHORTENER_PATTERN =
  /^(?:amzn\.(?:to|eu)|(?:bit|buff|cutt|ow)\.ly|(?:maps\.app\.)?goo\.gl|fave\.co|forms\.gle|geni\.us|lnkd\.in|tinyurl\.com|youtu\.be)$/i;
/** A hash, a UUID, a key or a wallet's address. */
const IDENTIFIER_PATTERN =
  /\b(?:[\da-f]{8}(?:-[\da-f]{4}){4}[\da-f]{8}|(?:0x)?[\da-f]{16,}|[a-z\d]{26,})\b/gi;
const LONG_PATH_PATTERN =
  /(?<![^\s("“])(?:[~.]{0,2}|[A-Z]:|HK[A-Z_]{2,20})(?:[/\\][\w.{}%-]{0,60}[\w}%]){4,30}[/\\]?/g;
const MIXED_CHARACTERS_PATTERN = /\d[a-z-]+\d+[a-z-]/i;

/** Shortens the addresses and identifiers that a voice would spell out. */
export function buildAddressRules(language: string): RuleSet[] {
  const getSubstitute = (kind: keyof typeof SUBSTITUTE_WORDS): string | null =>
    translatePhrase(SUBSTITUTE_WORDS[kind], language);

  const atWord = translatePhrase(CODE_SYMBOL_NAMES['@'] ?? {}, language);

  function readHost({ groups: [host = ''], before, after }: RuleMatch): string {
    if (!SHORTENER_PATTERN.test(host)) return host;
    const isAppended = after === '' && /(?:[\d.!)]|\b[A-Z]\w+) $/.test(before);
    return isAppended && before.trim().includes(' ') ? '' : (getSubstitute('link') ?? host);
  }

  return [
    {
      trigger: /\/|www\./i,
      rules: [
        [URL_PATTERN, readHost],
        // "ASP.NET/Java" is a pair of names.
        [
          SCHEMELESS_URL_PATTERN,
          (match) => (/\.[A-Z]+\//.test(match.text) ? null : readHost(match)),
        ],
      ],
    },
    { trigger: /[/\\]/, rules: [[LONG_PATH_PATTERN, () => getSubstitute('path')]] },
    { trigger: /\w@\w/, rules: [[/(?<=\w)@(?=\w)/g, () => atWord && ` ${atWord} `]] },
    {
      trigger: /\d[a-z]|\[email/i,
      rules: [
        [
          IDENTIFIER_PATTERN,
          ({ text }) => (MIXED_CHARACTERS_PATTERN.test(text) ? getSubstitute('identifier') : null),
        ],
        // A content delivery network puts this in place of an address.
        [/\[email\sprotected\]/g, () => getSubstitute('email') ?? ''],
      ],
    },
  ];
}
