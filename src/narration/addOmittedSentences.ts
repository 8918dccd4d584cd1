import { groupBy, sortBy } from 'es-toolkit/array';
import { type Block, type CharacterRange, createPlainText } from '../articles/blocks';
import { getBlockText } from '../articles/passages';
import { splitIntoRuns } from '../articles/splitIntoRuns';
import type { Narration, Utterance } from './buildNarration';
import { segmentSentences } from './segmentSentences';
import { cleanSpokenText } from './wording/cleanSpokenText';

/** Between two spoken sentences, text without a letter is a footnote mark or punctuation. */
const LETTER_PATTERN = /\p{L}/u;

/** No sentence spans a line break, which separates the captions of a gallery. */
function segmentLines(text: string, language: string): CharacterRange[] {
  return [...text.matchAll(/.+/g)].flatMap(({ 0: line, index: lineOffset }) =>
    segmentSentences(line, language).map(({ startOffset, endOffset }) => ({
      startOffset: lineOffset + startOffset,
      endOffset: lineOffset + endOffset,
    })),
  );
}

/** Adds the sentences that `narration` omits, so that the user can select and hear them. */
export function addOmittedSentences(narration: Narration): Narration {
  const { document, language, utterances } = narration;
  const sentencesByBlock = groupBy(
    utterances.filter(({ isCue }) => !isCue),
    ({ blockIndex }) => blockIndex,
  );

  function listOmittedSentences(block: Block, blockIndex: number): Utterance[] {
    const blockText = getBlockText(block);
    const sentences = sentencesByBlock[blockIndex] ?? [];
    const spokenOffsets = new Set(sentences.map(({ startOffset }) => startOffset));
    return splitIntoRuns(createPlainText(blockText), sentences).flatMap((run) => {
      const runText = blockText.slice(run.startOffset, run.endOffset);
      if (spokenOffsets.has(run.startOffset)) return [];
      if (sentences.length > 0 && !LETTER_PATTERN.test(runText)) return [];
      return segmentLines(runText, language).map(({ startOffset, endOffset }): Utterance => {
        const text = runText.slice(startOffset, endOffset);
        return {
          blockIndex,
          startOffset: run.startOffset + startOffset,
          endOffset: run.startOffset + endOffset,
          text: cleanSpokenText(text, language) || text,
          pause: 'sentence',
          startSec: 0,
          isOmitted: true,
        };
      });
    });
  }

  const omittedSentences = document.blocks.flatMap(listOmittedSentences);
  return {
    ...narration,
    utterances: sortBy([...utterances, ...omittedSentences], ['blockIndex', 'startOffset']),
  };
}
