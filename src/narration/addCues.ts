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
    addCue(
      describeSkippedBlocks(skippedBlocks, language, isLeadIn(spokenBlock, next)),
      blockIndex + 1,
    );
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
  return isEmptySection || LEAD_IN_PATTERN.test(sentences.at(-1)?.text ?? '');
}

function listLongQuotes(spokenBlocks: SpokenBlock[]): SpokenBlock[][] {
  const { unquoted, ...quotes } = groupBy(spokenBlocks, ({ block }) =>
    String((block.type === 'text' ? getQuoteId(block) : undefined) ?? 'unquoted'),
  );
  return Object.values(quotes).filter((quote) => {
    const sentences = quote.flatMap((spokenBlock) => spokenBlock.sentences);
    return sumBy(sentences, ({ text }) => countWords(text)) >= MIN_LONG_QUOTE_WORD_COUNT;
  });
}
