import type { Block, MediaBlock, TextBlock } from '../articles/blocks';
import { isLeadIn } from './cues/isLeadIn';
import { listLongQuotes } from './cues/listLongQuotes';
import { describeSkippedBlocks } from './describeSkippedBlocks';
import type { Sentence } from './listSentences';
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

/** A cue that a story has had this often is repeated only where the text leads in to it. */
const MAX_CUE_REPETITION_COUNT = 3;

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

  // A story may comment on a post above it. A player or a table there only repeats or sums it up.
  const leadingPosts = blocks
    .slice(0, spokenBlocks[0]?.blockIndex ?? 0)
    .filter((block) => block.type === 'media' && block.post.text !== '');
  addCue(describeSkippedBlocks(leadingPosts, language, false), 0);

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
    const isIntroduced = isLeadIn(spokenBlock, skippedBlocks, next);
    // A cue ends a story only if it completes the last sentence.
    if (!next && !isIntroduced) continue;
    const cue = describeSkippedBlocks(skippedBlocks, language, isIntroduced);
    if (!cue) continue;
    const cueCount = cueCounts.get(cue.text) ?? 0;
    cueCounts.set(cue.text, cueCount + 1);
    if (isIntroduced || cueCount < MAX_CUE_REPETITION_COUNT) addCue(cue, blockIndex + 1);
  }
  return lines;
}
