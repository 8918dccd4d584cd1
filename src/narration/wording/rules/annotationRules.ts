import type { RuleMatch, RuleSet } from '../applyRules';
import { isCitationList } from './isCitationList';

const EXCHANGE =
  '(?:NYSE|NASDAQ|Nasdaq|AMEX|TSX|CSE|LSE|LON|ASX|OTC|NSE|BSE|JSE|HKEX|ETR|FRA|EPA|TYO|CRYPTO|ISIN|WKN)';
const TICKER_PATTERN = new RegExp(
  ` ?\\((?:${EXCHANGE}[\\w -]{0,9}: ?[A-Z\\d][^()]{0,40}|[A-Z\\d]{2,6}\\.[A-Z]{1,2}|(?!\.NET)[.^$][A-Z]{2,6}|[A-Z.]{1,6},? [+-]?\\d+\\.\\d\\d%)\\)`,
  'g',
);

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');

/** Legal prose repeats a number in digits: "three (3) days". */
function readRepeatedNumber({
  groups: [word = '', digits, percentSign],
}: RuleMatch): string | null {
  if (NUMBER_WORDS[Number(digits)] !== word.toLowerCase()) return null;
  return percentSign ? `${digits}%` : word;
}

/** Removes what is there for the eye only. */
// prettier-ignore
export const ANNOTATION_RULES: RuleSet[] = [
  {
    trigger: /[^ -~À-ž–—‘’“”„…]/,
    rules: [
      [/¯\\?_\(ツ\)_\/¯| ?\([⌘⌥⇧⌃]\)|[(（]来源：[^)）]{1,30}[)）]|【\d{1,3}[^】]{0,30}】/g, ''],
      // A pronunciation in the phonetic alphabet.
      [/[/[][^/[\]]{0,40}[ˈˌː][^/[\]]{0,60}[/\]]/g, ''],
      // A raised number is a footnote mark unless it can be an exponent.
      [/[†‡¶↩]|[⁰¹²³⁴-⁹](?<=(?:[.,;:!?”"%]|[A-Za-z]{3}|[A-Z]-\d\d?|\b(?:19|20)\d\d).|[A-Za-z]¹|[A-Za-z]{2}[⁴-⁹])(?<!\b(?:chi|cos|log|sin|tan).)[⁰¹²³⁴-⁹]*(?:[,˒⁻][⁰¹²³⁴-⁹]+)*/g, ''],
    ],
  },
  {
    trigger: /doi|IS[BS]N|PMC?ID|arXiv|twitter\.com|:\/\//i,
    rules: [
      [/[;,]? ?\b(?:doi:? ?10\.\d{4,9}\/(?:[^\s()]|\(\w+\))*\w|IS[BS]N(?:-1[03])?:? ?[\d-]{8,16}[\dX]|PMC?ID:? ?\w{5,12}|arXiv: ?\d{4}\.\w+)/gi, ''],
      [/\b(?:pic\.twitter\.com|https?:\/\/t\.co)\/\w+/g, ''],
      [/!\[[^\]]{0,200}\]\(http[^\s()]*\)| ?[(<[]https?:\/\/[^\s()<>[\]]+[)>\]]/g, ''],
    ],
  },
  {
    // Footnote marks, and the marks of editors and publishing systems.
    trigger: /[[<{]/,
    rules: [
      // A transcript's timestamp.
      [/ ?\[\d\d?:\d\d(?::\d\d)?\]/g, ''],
      // BBCode, and a relative link in Markdown.
      [/\[([biu])\](?=.{1,400}\[\/\1\])|\[([^[\]]{1,200})\]\([/#][^\s()]*\)/g, '$2'],
      [/ ?\[(?:(?:note |\^)?[1-9]\d{0,2}(?:[,;–-] ?\d{1,3})*|[a-z]{1,15} needed|edit|sic!?|bearbeiten[^[\]]*|doi|pubmed|crossref|google scholar|pmc free article|\*+)\](?:[,–-](?= ?\[\d))?|(?<=[.,])\[(?:[a-z]|[ivx]{2,5})\]/gi, ''],
      [/\[\/[a-z_]+\]|\[[a-z_-]+ [a-z_-]+=[^[\]]*\]|\{\{[^{}]{1,60}\}\}|^\[[ x]\] /g, ''],
      [/<\/?(?:a|b|i|p|br|div|em|img|span|strong)(?: [a-z-]+=[^<>]*| ?\/)>|<\/[a-z]+>|<(?:b|i|p|br|em|li|strong)>(?=[\w<])|(?<=\S)<br>|<!--.{0,200}?-->|<!\[CDATA\[|\]\]>/g, ({ text }) => (/^<\/?(?:br|div|li|p)\b/.test(text) ? ' ' : '')],
      // An editor's change to part of a word, as in "[T]he", and a preprint's escaped tilde.
      [/\[([a-z]{1,4})\](?=[a-z])|(?<=[a-z]{2})\[(?![ijk]\])([a-z]{1,4})\]|\[(~)\]/gi, '$1$2$3'],
      [/\[!([A-Z])([A-Z]+)\]/g, ({ groups: [initial, rest = ''] }) => `${initial}${rest.toLowerCase()}:`],
    ],
  },
  {
    // A footnote number that has lost its formatting.
    trigger: /[.,"”]\d/,
    rules: [
      [/\d(?<=(?:[ -][a-zß-ž]{4,30}|[a-z] (?!Article|Chapter|Figure|Section|Table)[A-Z][a-zß-ž]{4,30}(?=\.)|\w[)%](?=\.))[.,]["”]?\d)\d?(?:[,–-]\d\d?){0,9}(?=$| [A-Z]| (?:although|and|but|which|while|with) \D)/g, ''],
      [/\d(?<= et al\.\d)\d?\b|\d(?<= [a-z]{5,30}\d)\d?(?:,\d\d?){1,9}(?=[.;]?$|, | and )/g, ''],
    ],
  },
  {
    // Citations, stock symbols, and asides about links and pictures.
    trigger: /[([]|opens /i,
    rules: [
      [/[[(] ?(?:…|\.{3}) ?[\])]/g, '…'],
      [/ ?[([]([^()[\]]{4,400})[)\]]/g, ({ groups: [text = ''] }) => (isCitationList(text) ? '' : null)],
      [TICKER_PATTERN, ''],
      [/(?:,| [-–—]) source(?=\))/gi, ''],
      // Numbers of references and of a manual's sections.
      [/\((?<=[a-z]{4}[.,]?\()(?<!(?:clause|graph|ection)\()\d{1,2}(?:, ?\d{1,2})*\)| \((?<!\b(?:at|is|of|to) \()[1-9]\d?(?:, \d{1,2})+\)(?=\.$)/g, ''],
      [/ ?\((?:@\w{2,30}|#\d{4,6}|refs?\.? \d[\d, –-]{0,20}|TM|tm|sic!?|\*+|[?!]{1,3}|(?:see |siehe |(?:as )?s(?:een|hown) )?(?:above|below|oben|unten))\)/g, ''],
      [/\b([A-Za-z]{3,5}) \((\d\d?)\)(%?)/g, readRepeatedNumber],
      // The year of a cited work, and a shop's stock number.
      [/(?<=et al\.) \((?:19|20)\d\d[a-z]?\)|, #\d{5,9}(?=\))/g, ''],
      [/,? ?\(?opens (?:in )?(?:a )?new (?:tab|window)\)?| ?[([](?:pdf(?:,? [\d.,]+ ?[km]b)?|(?:affiliate |external )?link|link is external|source|read more|pictured[^()]{0,20}|(?:photo|image|foto|bild)(?: credit)?:[^()]{1,60})[)\]]/gi, ''],
    ],
  },
];
