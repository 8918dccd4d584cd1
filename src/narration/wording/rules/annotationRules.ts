import type { RuleMatch, RuleSet } from '../applyRules';
import { isCitationList } from './isCitationList';

/** "(NYSE: CSTL)", "(CSTL.O)" or "(CSTL +1.25%)". */
const TICKER_PATTERN =
  / ?\((?:(?:NYSE|NASDAQ|Nasdaq|AMEX|TSX|CSE|LSE|LON|ASX|OTC|NSE|BSE|JSE|HKEX|ETR|TYO|CRYPTO|ISIN|WKN)[\w -]{0,9}: ?[A-Z\d][^()]{0,40}|[A-Z\d]{2,6}\.[A-Z]{1,2}|[A-Z.]{1,6} [+-]\d+\.\d\d%)\)/g;
/** "[12]", "[1, 3-5]", "[^2]" or "[note 4]", with the comma before another such mark. */
const FOOTNOTE_MARK_PATTERN =
  / ?\[(?:note |\^)?[1-9]\d{0,2}(?:[,;–-] ?\d{1,3})*\](?:[,–-](?= ?\[\d))?/g;
/** A raised number after punctuation, a word or a year. After a variable or a unit, it is an exponent. */
const RAISED_FOOTNOTE_PATTERN =
  /(?<=[.,;:!?”"%]|[A-Za-z]{3}|[A-Z]-\d\d?|\b(?:19|20)\d\d|[A-Za-z]{2}(?![²³]))(?<!\b(?:chi|cos|feet|log|meters|metres|miles|sin|tan))[⁰¹²³⁴-⁹]+(?:[,˒⁻][⁰¹²³⁴-⁹]+)*/g;
/** An aside that names a link or a picture: "(PDF, 2 MB)", "(pictured left)", "(Photo: Ada Marsh)". */
const MEDIA_ASIDE_PATTERN =
  / ?[([](?:pdf(?:,? [\d.,]+ ?[km]b)?|(?:affiliate |external )?link|link is external|source|read more|pictured[^()]{0,20}|(?:photo|image|foto|bild)(?: credit)?:[^()]{1,60})[)\]]/gi;

/** A sentence needs the numbers that follow an operator, a verb or a preposition: "in [1, 10]". */
function removeFootnoteMark({ text, before }: RuleMatch): string | null {
  const isOperand = /(?:=|\b(?:are|array|as|from|in|interval|is|list|of|range|to|was))$/.test(
    before,
  );
  return isOperand && text.startsWith(' ') ? null : '';
}

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');

/** Legal prose repeats a number in digits: "three (3) days". */
function readRepeatedNumber({
  groups: [word = '', digits, percentSign],
}: RuleMatch): string | null {
  if (NUMBER_WORDS[Number(digits)] !== word.toLowerCase()) return null;
  return percentSign ? `${digits}%` : word;
}

/** Removes what is there for the eye only. */
export const ANNOTATION_RULES: RuleSet[] = [
  {
    trigger: /[†‡¶↩⁰¹²³⁴-⁹ˈˌːツ]|来源/,
    rules: [
      [/¯\\?_\(ツ\)_\/¯/g, ''],
      // A Chinese credit for a source.
      [/[(（]来源：[^)）]{1,30}[)）]/g, ''],
      // A pronunciation in the phonetic alphabet.
      [/[/[][^/[\]]{0,40}[ˈˌː][^/[\]]{0,60}[/\]]/g, ''],
      // A dagger before a number means "died".
      [/†(?! ?\d)|[‡¶↩]/g, ''],
      [RAISED_FOOTNOTE_PATTERN, ''],
    ],
  },
  {
    trigger: /10\.\d{4}|IS[BS]N|twitter\.com|:\/\//,
    rules: [
      [/[;,]? ?\bdoi:? ?10\.\d{4,9}\/(?:[^\s()]|\(\w+\))*\w/gi, ''],
      [/[;,]? ?\bIS[BS]N(?:-1[03])?:? ?[\d-]{8,16}[\dX]/g, ''],
      [/\b(?:pic\.twitter\.com|https?:\/\/t\.co)\/\w+/g, ''],
      // An image in Markdown, and an address in brackets.
      [/!\[[^\]]{0,200}\]\(http[^\s()]*\)| ?[(<[]https?:\/\/[^\s()<>[\]]+[)>\]]/g, ''],
    ],
  },
  {
    trigger: /\[/,
    rules: [
      [FOOTNOTE_MARK_PATTERN, removeFootnoteMark],
      // The marks of a wiki or an editor, and a transcript's timestamp.
      [/ ?\[(?:[a-z]{1,15} needed|edit|bearbeiten[^[\]]*|sic!?|\*+|\d\d?:\d\d(?::\d\d)?)\]/gi, ''],
      // A footnote's letter: "It sank.[a]".
      [/(?<=[.,])\[(?:[a-z]|[ivx]{2,5})\]/g, ''],
      // The tags of a publishing system: "[gallery id=3]", "[b]", "[/b]".
      [/\[\/[a-z_]+\]|\[[a-z_-]+ [a-z_-]+=[^[\]]*\]|\[([biu])\](?=.{1,400}\[\/\1\])/g, ''],
      // An editor's change to part of a word: "[T]he", "give[s]". The "i" of "ports[i]" is an index.
      [/\[([a-z]{1,4})\](?=[a-z])|(?<=[a-z]{2})\[(?![ijk]\])([a-z]{1,4})\]/gi, '$1$2'],
    ],
  },
  {
    // HTML that was escaped twice. An opening tag by itself can be what the sentence is about.
    trigger: /<[a-z/!]/,
    rules: [
      [
        /<[a-z]{1,6}(?: [a-z-]+=[^<>]*| ?\/)>|<\/[a-z]+>|<(?:b|i|p|br|em|li|strong)>(?=[\w<])|<!--.{0,200}?-->/g,
        ' ',
      ],
    ],
  },
  {
    // Footnote numbers that have lost their formatting: "It was the record.12".
    trigger: /\d$/,
    rules: [[/(?<=(?: [a-zß-ž]{4,30}|\w[)%])\.["”]?)\d\d?(?:[,–-]\d\d?){0,9}$/g, '']],
  },
  {
    trigger: /[([]/,
    rules: [
      [/[[(] ?(?:…|\.{3}) ?[\])]/g, '…'],
      [/ ?[([]([^()[\]]{4,400})[)\]]/g, (match) => (isCitationList(match) ? '' : null)],
      [/(?<=et al\.) \((?:19|20)\d\d[a-z]?\)/g, ''],
      // A footnote's number: "It sank.(7)".
      [/\((?<=[a-z]{4}\.\()\d\d?\)/g, ''],
      [/\b([A-Za-z]{3,5}) \((\d\d?)\)(%?)/g, readRepeatedNumber],
      // A link's label or a shop's stock number at the end of an aside.
      [/(?:(?:,| [-–—]) source|, #\d{5,9})(?=\))/g, ''],
      [TICKER_PATTERN, ''],
      [MEDIA_ASIDE_PATTERN, ''],
      // A handle, a mark, or a position on the page: "(@ada)", "(!)", "(see below)".
      [
        / ?\((?:@\w{2,30}|TM|tm|sic!?|\*+|[?!]{1,3}|(?:see |siehe |(?:as )?s(?:een|hown) )?(?:above|below|oben|unten))\)/g,
        '',
      ],
    ],
  },
  {
    trigger: /pens /,
    rules: [[/ ?\(opens (?:in )?(?:a )?new (?:tab|window)\)|, opens new tab/gi, '']],
  },
];
