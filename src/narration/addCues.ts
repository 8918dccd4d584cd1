import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Block, MediaBlock, TextBlock } from '../articles/blocks';
import { countWords } from '../utils/countWords';
import { describeSkippedBlocks } from './describeSkippedBlocks';
import type { Sentence } from './listSentences';
import { getQuoteId, LEAD_IN_PATTERN } from './omissions/paragraphs';
import { buildPhrase, type Sound } from './phrases/buildPhrase';
import { BOUNDARY_CUES } from './phrases/cues';

/** A sentence of the story, or a cue, whose range is empty. */
export interface ScriptLine extends Sentence, Sound {
  isCue?: boolean;
}

/** A block that the voice reads. */
export interface SpokenBlock {
  block: TextBlock | MediaBlock;
  blockIndex: number;
  sentences: Sentence[];
}

/** Around a shorter quote, the cues would be a large part of what is heard. */
const MIN_LONG_QUOTE_WORD_COUNT = 15;
/** A cue that a story has had this often is repeated only where the text leads in to it. */
const MAX_CUE_REPETITION_COUNT = 3;

/** Authors also use a `blockquote` for a remark of their own, which starts with such a label. */
const CALLOUT_PATTERN =
  /^(?:(?:pro |quick |side )?(?:note|tip)|caution|disclaimer|disclosure|important|in short|key takeaways?|update|warning|achtung|hinweis|tipp)\b ?[:!–—-]/i;
/** Words with which a sentence points at a picture that follows it. */
const POINTER_PATTERN = new RegExp(
  [
    '\\bbelow(?! (?:\\W?\\d|the|an?|its|their|that|average|zero|freezing|ground|normal|sea)\\b)',
    'like (?:this|so)\\W*$|as follows|take a look|have a look|check (?:it|this) out|see for yourself',
    '\\b(?:this|these|following|next) (?:chart|diagram|graph|graphic|illustration|image|infographic|map|photo|picture|screenshot)',
    "^here(?:['’]s| is) (?:an?|the|my|our|what) .{0,40}(?:look|example|result|chart|graph|map|photo|picture|shot)",
    '\\b(?:folgende|diese)[mnrs]? (?:abbildung|bild|diagramm|foto|grafik|karte|screenshot)|so aus\\W*$|wie folgt',
    'ci-dessous|a continuación|qui sotto|a seguir|hieronder',
  ].join('|'),
  'i',
);

/** Returns the sentences of `spokenBlocks` with cues for the other `blocks` and for long quotes. */
export function addCues(
  spokenBlocks: SpokenBlock[],
  blocks: Block[],
  language: string,
): ScriptLine[] {
  const longQuotes = listLongQuotes(spokenBlocks);
  const quoteStarts = new Set(longQuotes.map((quote) => quote[0]));
  const quoteEnds = new Set(longQuotes.map((quote) => quote.at(-1)));
  const lines: ScriptLine[] = [];
  const cueCounts = new Map<string, number>();

  function addCue(sound: Sound | null, blockIndex: number, offset = 0): void {
    if (!sound) return;
    const { text, tone } = sound;
    lines.push({ text, tone, blockIndex, startOffset: offset, endOffset: offset, isCue: true });
  }

  // A player above the story is usually the story itself in another form.
  const leadingBlocks = blocks.slice(0, spokenBlocks[0]?.blockIndex ?? 0);
  addCue(
    describeSkippedBlocks(
      leadingBlocks.filter((block) => !isPlayer(block)),
      language,
      false,
    ),
    0,
  );

  for (const [index, spokenBlock] of spokenBlocks.entries()) {
    const { block, blockIndex, sentences } = spokenBlock;
    const next = spokenBlocks[index + 1];
    const endOffset = sentences.at(-1)?.endOffset;
    const isPost = block.type === 'media';

    if (quoteStarts.has(spokenBlock)) {
      addCue(buildPhrase(BOUNDARY_CUES.quoteStart, language), blockIndex);
    }
    if (isPost) addCue(describeSkippedBlocks([block], language, true), blockIndex);
    lines.push(...sentences);
    if (isPost) addCue(buildPhrase(BOUNDARY_CUES.postEnd, language), blockIndex, endOffset);
    if (quoteEnds.has(spokenBlock)) {
      addCue(buildPhrase(BOUNDARY_CUES.quoteEnd, language), blockIndex, endOffset);
    }

    const skippedBlocks = blocks.slice(blockIndex + 1, next?.blockIndex);
    if (skippedBlocks.length === 0) continue;
    const isIntroduced =
      isLeadIn(spokenBlock, next) ||
      (pointsAhead(spokenBlock) && skippedBlocks[0]?.type !== 'text');
    const cue = describeSkippedBlocks(skippedBlocks, language, isIntroduced);
    if (!cue) continue;
    const cueCount = cueCounts.get(cue.text) ?? 0;
    cueCounts.set(cue.text, cueCount + 1);
    if (isIntroduced || cueCount < MAX_CUE_REPETITION_COUNT) addCue(cue, blockIndex + 1);
  }
  return lines;
}

function isPlayer(block: Block): boolean {
  return block.type === 'media' && block.post.text === '';
}

/** Whether a listener expects something after `current` that `next` does not give. */
function isLeadIn({ block, sentences }: SpokenBlock, next: SpokenBlock | undefined): boolean {
  if (block.type !== 'text') return false;
  const nextTag = next?.block.type === 'text' ? next.block.tag : 'h2';
  const isEmptySection = block.tag !== 'p' && nextTag !== 'p' && nextTag <= block.tag;
  const text = sentences.at(-1)?.text ?? '';
  const isInterrupted = /[a-z,]$/.test(text) && /^[a-z]{2}/.test(next?.sentences[0]?.text ?? '');
  return isEmptySection || isInterrupted || LEAD_IN_PATTERN.test(text);
}

function pointsAhead({ sentences }: SpokenBlock): boolean {
  return sentences.slice(-2).some(({ text }) => POINTER_PATTERN.test(text));
}

function listLongQuotes(spokenBlocks: SpokenBlock[]): SpokenBlock[][] {
  const { unquoted, ...quotes } = groupBy(spokenBlocks, ({ block }) =>
    String((block.type === 'text' ? getQuoteId(block) : undefined) ?? 'unquoted'),
  );
  return Object.values(quotes).filter((quote) => {
    const sentences = quote.flatMap((spokenBlock) => spokenBlock.sentences);
    if (CALLOUT_PATTERN.test(sentences[0]?.text ?? '')) return false;
    return sumBy(sentences, ({ text }) => countWords(text)) >= MIN_LONG_QUOTE_WORD_COUNT;
  });
}
