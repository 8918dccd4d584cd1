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
  /** Whether the author writes "I" outside quotations. */
  isFirstPersonStory: boolean;
}

const MAX_REMARK_SENTENCE_COUNT = 4;

export const OPENING_MARK_PATTERN = /^["“„«»‘'「]/;
export const FIRST_PERSON_PATTERN = /\b(?:I(?= [a-z]|['’])|[Mm]y|[Ii]ch|[Ii]k|[Yy]o)\b/;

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
/** Any label, such as "Best for:" or a speaker's name, or a title in a line of its own. */
const LABEL_PATTERN = /^\w\S{0,30}(?: \S{1,30}){0,5}(?::\s|[a-z]\n)/;
const ELISION_PATTERN = /[[(](?:…|\.{3})[\])]/;
const REPORTING_PATTERN =
  /\b(?:sa(?:id|ys?)|wr[io]tes?|told|asked|add(?:ed|s)|note[ds]|explain\w*|state[dms]\w*|argue[ds]|report(?:s|ed)|puts? it|reads|quot\w+|according|words|sagte?|schr(?:eibt|ieb)|erklärte?|heißt es|zit(?:at|iert)|laut|écrit|déclar\w+|selon|dijo|escrib\w+|según|scrive|detto|disse|afirm\w+|zegt|schrijft|volgens)\b/i;
const FULL_NAME_PATTERN = / [A-Z][a-z]+ [A-Z][a-z]/;
/** A list's marker that is written as text, or the emoji of a callout. */
const MARKER_PATTERN = /^(?:[1Aa][.)] |[\u2139\u2600-\u27bf\ud83c-\ud83e])/;
/** An equation, in a text that has no two words in a row. */
const FORMULA_PATTERN = /^(?![^\n]{0,40}[a-z]{3} [a-z]{3})[^\n=]{1,40}=/;

/** Whether a `blockquote` has someone else's words. Authors also use one to highlight their own. */
export function isQuotation(quote: BlockQuote): boolean {
  const { text, blocks, previous, isAttributed, isFirstPersonStory } = quote;
  const writtenText = blocks.map((block) => block.text).join('\n');
  if (CALLOUT_PATTERN.test(text) || FORMULA_PATTERN.test(writtenText)) return false;
  if (isAttributed || OPENING_MARK_PATTERN.test(text) || ELISION_PATTERN.test(writtenText)) {
    return true;
  }

  const isReported = REPORTING_PATTERN.test(previous?.text ?? '');
  const isBox =
    blocks[0]?.tag !== 'p' || blocks.every(isInList) || MARKER_PATTERN.test(writtenText);
  if (isBox) return isReported;
  if (blocks.every(isBold)) return isReported || FULL_NAME_PATTERN.test(previous?.text ?? '');
  if (!previous) return !LABEL_PATTERN.test(text);
  if (isReported || /[:：,…?]$/.test(previous.text) || getQuoteId(previous) !== undefined) {
    return true;
  }
  if (text.split('\n').length > MAX_REMARK_SENTENCE_COUNT) return true;
  if (FIRST_PERSON_PATTERN.test(text) && !isFirstPersonStory) return true;
  // A link log quotes the page that it has just linked.
  const linksSource = !isInList(previous) && hasLink(previous);
  const isRecommendation = text.startsWith('If you') && blocks.some(hasLink);
  return linksSource && !LABEL_PATTERN.test(text) && !isRecommendation;
}

function hasLink({ spans }: TextBlock): boolean {
  return spans.some(({ href }) => href !== null);
}

function isBold({ spans }: TextBlock): boolean {
  return spans.every(({ marks }) => marks.includes('strong'));
}
