import type { MediaBlock, TextBlock } from '../articles/blocks';
import type { ArticleDocument } from '../articles/buildArticleDocument';
import { createCueChooser, findSubject } from './cues/chooseCue';
import { listQuotations } from './cues/listQuotations';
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

/** Returns the sentences of `spokenBlocks` with cues for the other `blocks` and for quotations. */
export function addCues(
  spokenBlocks: SpokenBlock[],
  { blocks, feedTextKind }: Pick<ArticleDocument, 'blocks' | 'feedTextKind'>,
  language: string,
): ScriptLine[] {
  const quotations = listQuotations(spokenBlocks, language);
  const quoteStarts = new Set(quotations.map((sentences) => sentences[0]));
  const quoteEnds = new Set(quotations.map((sentences) => sentences.at(-1)));
  const subject = findSubject(spokenBlocks, blocks, feedTextKind === 'video');
  const chooseCue = createCueChooser(subject, language);
  const lines: ScriptLine[] = [];

  function addCue(sound: Sound | null, blockIndex: number, offset = 0): void {
    if (!sound) return;
    const { text, tone } = sound;
    lines.push({ text, tone, blockIndex, startOffset: offset, endOffset: offset, isCue: true });
  }

  function addGapCue(previous: SpokenBlock | undefined, next: SpokenBlock | undefined): void {
    const startIndex = previous ? previous.blockIndex + 1 : 0;
    const skippedBlocks = blocks.slice(startIndex, next?.blockIndex);
    if (skippedBlocks.length === 0) return;
    const blockAfterNext = next && blocks[next.blockIndex + 1];
    addCue(chooseCue({ previous, skippedBlocks, next, blockAfterNext }), startIndex);
  }

  function addSentence(sentence: Sentence): void {
    const { blockIndex, startOffset, endOffset } = sentence;
    if (quoteStarts.has(sentence)) {
      addCue(buildPhrase(BOUNDARY_CUES.quoteStart, language), blockIndex, startOffset);
    }
    lines.push(sentence);
    if (quoteEnds.has(sentence)) {
      addCue(buildPhrase(BOUNDARY_CUES.quoteEnd, language), blockIndex, endOffset);
    }
  }

  addGapCue(undefined, spokenBlocks[0]);
  for (const [index, spokenBlock] of spokenBlocks.entries()) {
    const { block, blockIndex, sentences } = spokenBlock;
    const isPost = block.type === 'media';
    if (isPost) addCue(describeSkippedBlocks([block], language, {}), blockIndex);
    sentences.forEach(addSentence);
    if (isPost) {
      const postEnd = buildPhrase(BOUNDARY_CUES.postEnd, language);
      addCue(postEnd, blockIndex, sentences.at(-1)?.endOffset);
    }
    addGapCue(spokenBlock, spokenBlocks[index + 1]);
  }
  return lines;
}
