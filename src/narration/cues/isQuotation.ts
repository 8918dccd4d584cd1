import type { TextBlock } from '../../articles/blocks';
import { getQuoteId, isInList } from '../omissions/paragraphs';

/** A `blockquote` with the evidence of whose words it holds. */
interface BlockQuote {
  /** The spoken sentences, one a line. */
  text: string;
  blocks: TextBlock[];
  /** The spoken block before the quote. */
  previous: TextBlock | undefined;
  /** Whether a line at its end, or after it, names a speaker. */
  isAttributed: boolean;
  /** Whether it has an "I" or a "we" that the author's own paragraphs lack. */
  hasOwnSpeaker: boolean;
}

const MAX_REMARK_SENTENCE_COUNT = 4;

/** The labels with which an author opens a remark of their own. */
// prettier-ignore
const CALLOUT_LABELS = [
  '(?:\\S+ )?(?:note|tip|hint|fact|takeaway|insight|reminder|disclaimer)s?', 'at a glance', 'attention', 'bottom line',
  'caution', 'did you know', 'disclosure', 'edit', 'good to know', 'heads.up', 'important', 'in short', 'info',
  'key points?', 'remember', 'rule of thumb', 'summary', 'todo', 'update', 'warning', 'why it matters',
  'achtung', 'anmerkung', 'fazit', 'gut zu wissen', 'hinweis', 'merke', 'schon gewusst', '\\S*tipp', 'übrigens', 'wichtig',
  'à (?:noter|retenir)', 'astuce', 'bon à savoir', 'conseil', 'le saviez-vous', 'remarque',
  'atención', 'aviso', 'consejo', 'importante', 'nota', 'attenzione', 'consiglio', 'suggerimento',
  'atenção', 'dica', 'observação', 'belangrijk', 'let op', 'opmerking',
];
const CALLOUT_PATTERN = new RegExp(`^(?:${CALLOUT_LABELS.join('|')}) ?[:.!?–—\\n-]`, 'i');
/** Any label, such as "Best for:", or a title in a line of its own. */
const LABEL_PATTERN = /^\w\S{0,30}(?: \S{1,30}){0,5}(?::\s|[a-z]\n)/;
/** An equation, in a text that has no two words in a row. */
const FORMULA_PATTERN = /^(?![^\n]{0,40}[a-z]{3} [a-z]{3})[^\n=]{1,40}=/;
/** A quotation mark at either end of a line, or an editor's "[…]". */
const QUOTATION_MARK_PATTERN = /^["“„«»‘'「]|[”“»]$|[[(](?:…|\.{3})[\])]/m;
/** A list's marker that is written as text, or the emoji of a callout. */
const MARKER_PATTERN = /^(?:[1Aa][.)] |[\u2139\u2600-\u27bf\ud83c-\ud83e])/;
const FULL_NAME_PATTERN = / [A-Z][a-z]+ [A-Z][a-z]/;
/** The words that introduce a quotation, by ISO 639 code. */
const REPORTING_PATTERNS: Record<string, RegExp | undefined> = {
  de: /\b(?:(?:sag|erklär|beton|mein|erzähl)te?|schr(?:eibt|ieb)|heißt es|zit(?:at|iert)|laut)\b/i,
  en: /\b(?:sa(?:id|ys?)|wr[io]tes?|told|asked|add(?:ed|s)|note[ds]|explain\w*|state[dms]\w*|argue[ds]|report(?:s|ed)|puts? it|reads|quot\w+|according|words)\b/i,
};

/** Whether a `blockquote` has someone else's words. Authors also use one to highlight their own. */
export function isQuotation(quote: BlockQuote, language: string): boolean {
  const { text, blocks, previous, isAttributed, hasOwnSpeaker } = quote;
  const writtenText = blocks.map((block) => block.text).join('\n');
  if (CALLOUT_PATTERN.test(text) || FORMULA_PATTERN.test(writtenText)) return false;
  const reportingPattern = REPORTING_PATTERNS[language];
  const isReported = reportingPattern?.test(previous?.text ?? '') ?? false;
  if (isAttributed || isReported || QUOTATION_MARK_PATTERN.test(writtenText)) return true;

  const isBox =
    blocks[0]?.tag !== 'p' || blocks.every(isInList) || MARKER_PATTERN.test(writtenText);
  if (isBox) return false;
  if (!previous || !reportingPattern) return !LABEL_PATTERN.test(text);
  if (hasOwnSpeaker) return true;
  if (blocks.every(isBold)) return FULL_NAME_PATTERN.test(previous.text);
  const isAside = LABEL_PATTERN.test(text) || (text.startsWith('If you') && blocks.some(hasLink));
  return (
    /[:：,…?]$/.test(previous.text) ||
    getQuoteId(previous) !== undefined ||
    text.split('\n').length > MAX_REMARK_SENTENCE_COUNT ||
    // A link log quotes the page that it has just linked.
    (!isInList(previous) && hasLink(previous) && !isAside)
  );
}

function hasLink({ spans }: TextBlock): boolean {
  return spans.some(({ href }) => href !== null);
}

function isBold({ spans }: TextBlock): boolean {
  return spans.every(({ marks }) => marks.includes('strong'));
}
