import { groupBy } from 'es-toolkit/array';
import type { TextBlock } from '../../articles/blocks';
import { countWords } from '../../utils/countWords';
import type { SpokenBlock } from '../addCues';
import { getQuoteId } from '../omissions/paragraphs';

/** Around a shorter quote, the cues would be a large part of what is heard. */
const MIN_LONG_QUOTE_WORD_COUNT = 15;
const MAX_ASIDE_SENTENCE_COUNT = 3;
/** The number of blocks before a quote in which its source is expected. */
const SOURCE_BLOCK_COUNT = 2;

/** Authors also use a `blockquote` for a remark of their own, which often starts with a label. */
const CALLOUT_PATTERN =
  /^(?:(?:pro |quick |side )?(?:note|tip)|caution|did you know|disclaimer|disclosure|edit|important|in short|key takeaways?|summary|update|warning|achtung|hinweis|tipp)\b ?[:.!?–—\n-]/i;
/** Any label, such as "Fun fact:" or a speaker's name, or a title in a line of its own. */
const LABEL_PATTERN = /^\w\S{0,30}(?: \S{1,30}){0,5}(?::\s|[a-z]\n)/;
/** A quotation mark, a signature after a dash, or an elision. */
const QUOTATION_PATTERN = /^["“„«»‘']|[\n.!?] ?[–—―-] ?[A-Z][^\n]{2,80}$|\[…\]/;
const REPORTING_PATTERN =
  /\b(?:sa(?:id|ys?)|wr[io]tes?|told|asked|add(?:ed|s)|note[ds]|explain\w*|state\w+|puts? it|reads|quot\w+|according|words)\b/i;
/** A first sentence that addresses the reader or continues the author's argument. */
const ADVICE_PATTERN = /^(?:.*\byour?\b|for example)/i;
/** A quote that ends with its speaker needs no cue. */
const ATTRIBUTION_PATTERN =
  /,["”] [^"“”]{0,80}\b(?:said|says|added|explained|told|wrote)\b[^"“”]{0,200}$/;

/** Some editors give each paragraph of a quote its own `blockquote`. */
function mergeAdjacentQuotes(quotes: SpokenBlock[][]): SpokenBlock[][] {
  const mergedQuotes: SpokenBlock[][] = [];
  for (const quote of quotes) {
    const previousQuote = mergedQuotes.at(-1) ?? [];
    const lastBlock = previousQuote.at(-1);
    // A quote that is complete ends with a quotation mark or its speaker's name.
    const continuesQuote =
      lastBlock?.sentences.at(-1)?.text.endsWith('.') &&
      quote[0]?.blockIndex === lastBlock.blockIndex + 1;
    if (continuesQuote) previousQuote.push(...quote);
    else mergedQuotes.push(quote);
  }
  return mergedQuotes;
}

/** Whether `text`, a `blockquote` after `previousBlocks`, is the author's own remark. */
function isAside(text: string, previousBlocks: SpokenBlock[]): boolean {
  if (CALLOUT_PATTERN.test(text)) return true;
  if (text.split('\n').length > MAX_ASIDE_SENTENCE_COUNT) return false;
  const blocks = previousBlocks.flatMap(({ block }) => (block.type === 'text' ? block : []));
  const previous = blocks.at(-1);
  if (!previous || /[:,…?]$/.test(previous.text) || QUOTATION_PATTERN.test(text)) return false;
  if (LABEL_PATTERN.test(text)) return !namesSource(previous);
  return ADVICE_PATTERN.test(text) && !blocks.some(namesSource);
}

function namesSource({ text, spans }: TextBlock): boolean {
  return spans.some(({ href }) => href !== null) || REPORTING_PATTERN.test(text);
}

/** Lists the quotes that a listener could take for the author's own words. */
export function listLongQuotes(spokenBlocks: SpokenBlock[]): SpokenBlock[][] {
  const { unquoted, ...quotes } = groupBy(spokenBlocks, ({ block }) =>
    String((block.type === 'text' ? getQuoteId(block) : undefined) ?? 'unquoted'),
  );
  return mergeAdjacentQuotes(Object.values(quotes)).filter((quote) => {
    const text = quote
      .flatMap(({ sentences }) => sentences.map((sentence) => sentence.text))
      .join('\n');
    const isAttributed = /^["“]/.test(text) && ATTRIBUTION_PATTERN.test(text);
    const index = spokenBlocks.findIndex((spokenBlock) => spokenBlock === quote[0]);
    const previousBlocks = spokenBlocks.slice(Math.max(0, index - SOURCE_BLOCK_COUNT), index);
    return (
      countWords(text) >= MIN_LONG_QUOTE_WORD_COUNT &&
      !isAttributed &&
      !isAside(text, previousBlocks)
    );
  });
}
