import { groupBy } from 'es-toolkit/array';
import { countWords } from '../../utils/countWords';
import type { SpokenBlock } from '../addCues';
import { getQuoteId } from '../omissions/paragraphs';

/** Around a shorter quote, the cues would be a large part of what is heard. */
const MIN_LONG_QUOTE_WORD_COUNT = 15;

/** Authors also use a `blockquote` for a remark of their own, which starts with such a label. */
const CALLOUT_PATTERN =
  /^(?:(?:pro |quick |side )?(?:note|tip)|caution|disclaimer|disclosure|edit|important|in short|key takeaways?|summary|update|warning|achtung|hinweis|tipp)\b ?[:!–—\n-]/i;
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
    return (
      countWords(text) >= MIN_LONG_QUOTE_WORD_COUNT && !isAttributed && !CALLOUT_PATTERN.test(text)
    );
  });
}
