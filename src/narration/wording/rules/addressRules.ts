import { translatePhrase } from '../../phrases/buildPhrase';
import type { RuleMatch, RuleSet } from '../applyRules';
import { getSymbolName, SUBSTITUTE_WORDS } from '../vocabulary/signWords';

export const URL_PATTERN = /\b(?:https?:\/\/(?:www\.)?|www\.)([\w-]+(?:\.[\w-]+)*)(?:\S*[\w/=])?/gi;
/** The top-level domain is in lower case, because "ASP.NET/Java" is a pair of names. */
const SCHEMELESS_URL_PATTERN =
  /\b(?<![.-])((?:[A-Za-z\d-]{1,40}\.){1,4}(?:com|org|net|gov|edu|info|app|dev|ai|at|au|be|ca|ch|co|de|ee|es|eu|fm|fr|gg|gl|in|io|it|ly|me|nl|to|tv|uk|us|za))\/(?:\S*[\w/=])?/g;
/** Their names tell a listener nothing about a link. */
const SHORTENER_PATTERN =
  /^(?:amzn\.(?:to|eu)|(?:bit|buff|cutt|ow)\.ly|(?:maps\.app\.)?goo\.gl|fave\.co|forms\.gle|geni\.us|lnkd\.in|tinyurl\.com|youtu\.be)$/i;
/** A path of one or two words is meant to be passed on by word of mouth. */
const SHORT_PATH_PATTERN =
  /^\/((?!index)[a-z]{3,20}(?:[-.](?!(?:aspx?|html?|jsp|pdf|php)$)[a-z]{2,12})?)\/?$/i;
/** These hosts have everyone's projects, so only the path tells their addresses apart. */
const REPOSITORY_HOST_PATTERN = /^(?:codeberg\.org|git(?:hub|lab)\.com|pkg\.go\.dev)$/;
const REPOSITORY_PATH_PATTERN = /^\/(?:\w+\.\w+\/)?([\w-]{1,25}(?:\/[A-Za-z][\w-]{1,25}){0,2})\/?$/;
/** A short sentence that only hands over an address that is not spoken whole. */
const LINK_POINTER_PATTERN =
  /^[^,;]{0,80}\b(?:here|hier|ici|aqu[ií]|qui|link): (?:https?:\/\/)?[\w.-]{4,60}\/(?![a-z-]{0,25}\/?\.?$)\S+$/gi;
const PREPOSITION_PATTERN =
  /(?:^| )(?:at|from|is|on|see|to|via|visit|auf|unter|sur|en|em|su|op) $/i;
/** A UUID, a hash, or a key. The lookahead requires digits and letters to alternate, as no word does. */
const IDENTIFIER_PATTERN =
  /\b(?<!\d[.-])(?=[\w-]{0,40}\d[a-z]{1,60}\d{1,9}[a-z])(?:[\da-f]{8}(?:-[\da-f]{4}){4}[\da-f]{8}|[\da-f]{7,}|[A-Za-z\d]{24,})\b/g;

/** Shortens the addresses and identifiers that a voice would spell out. */
export function buildAddressRules(language: string): RuleSet[] {
  const getSubstitute = (kind: keyof typeof SUBSTITUTE_WORDS): string | null =>
    translatePhrase(SUBSTITUTE_WORDS[kind], language);

  const atWord = getSymbolName('@', language);
  const slashWord = getSymbolName('/', language);

  function readShortenedUrl({ before, after }: RuleMatch): string {
    const isAppended = /^\.?$/.test(after) && !PREPOSITION_PATTERN.test(before);
    const isAside = before.endsWith('(') && after.startsWith(')');
    return isAppended || isAside ? '' : (getSubstitute('link') ?? '');
  }

  function readUrl(match: RuleMatch): string {
    const [host = ''] = match.groups;
    if (SHORTENER_PATTERN.test(host)) return readShortenedUrl(match);
    const path = match.text.slice(match.text.indexOf(host) + host.length);
    const isRepository = REPOSITORY_HOST_PATTERN.test(host);
    const name = (isRepository ? REPOSITORY_PATH_PATTERN : SHORT_PATH_PATTERN).exec(path)?.[1];
    return name && slashWord ? `${host} ${slashWord} ${name.replaceAll('/', ' ')}` : host;
  }

  /** Alone in parentheses, an identifier needs no substitute. */
  function readIdentifier({ before, after }: RuleMatch): string | null {
    return before.endsWith('(') && after.startsWith(')') ? '' : getSubstitute('identifier');
  }

  return [
    {
      trigger: /\/|www\./i,
      rules: [
        [LINK_POINTER_PATTERN, ''],
        [URL_PATTERN, readUrl],
        [SCHEMELESS_URL_PATTERN, readUrl],
        // A ticket in a bug tracker's own scheme.
        [/\b[a-z]{2,12}:\/\/\d{5,12}\b/g, readIdentifier],
        // The label or the colon that introduced an omitted link.
        [/^\S+(?: \S+){0,2}: \.?$/g, ''],
        [/: \.?$/g, '.'],
      ],
    },
    { trigger: /@\w/, rules: [[/(?<=\w)@(?=\w)/g, () => atWord && ` ${atWord} `]] },
    {
      trigger: /\d[a-z]{1,60}\d/,
      rules: [
        // The commit at the end of a version.
        [/(?<=\d\.\d{1,14})(?:-\d{14})?[.+-](?=\d{0,6}[a-f])[\da-f]{7,12}\b/g, ''],
        [IDENTIFIER_PATTERN, readIdentifier],
      ],
    },
    // A content delivery network puts this in place of an address.
    { trigger: /\[email/, rules: [[/\[email\sprotected\]/g, getSubstitute('email') ?? '']] },
  ];
}
