import { groupBy, sortBy } from 'es-toolkit/array';
import type { TextBlock } from '../articles/blocks';
import { splitIntoRuns } from '../articles/splitIntoRuns';
import type { Narration, Utterance } from './buildNarration';
import { segmentSentences } from './segmentSentences';
import { cleanSpokenText } from './wording/cleanSpokenText';

/** Between two spoken sentences, text without a letter is a footnote mark or punctuation. */
const LETTER_PATTERN = /\p{L}/u;

/** Adds the sentences that `narration` omits, so that the user can select and hear them. */
export function addOmittedSentences(narration: Narration): Narration {
  const { document, language, utterances } = narration;
  const sentencesByBlock = groupBy(
    utterances.filter(({ isCue }) => !isCue),
    ({ blockIndex }) => blockIndex,
  );

  function listOmittedSentences(block: TextBlock, blockIndex: number): Utterance[] {
    const sentences = sentencesByBlock[blockIndex] ?? [];
    const spokenOffsets = new Set(sentences.map(({ startOffset }) => startOffset));
    return splitIntoRuns(block, sentences).flatMap((run) => {
      const runText = block.text.slice(run.startOffset, run.endOffset);
      if (spokenOffsets.has(run.startOffset)) return [];
      if (sentences.length > 0 && !LETTER_PATTERN.test(runText)) return [];
      return segmentSentences(runText, language).map(({ startOffset, endOffset }): Utterance => {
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

  const omittedSentences = document.blocks.flatMap((block, blockIndex) =>
    block.type === 'text' ? listOmittedSentences(block, blockIndex) : [],
  );
  return {
    ...narration,
    utterances: sortBy([...utterances, ...omittedSentences], ['blockIndex', 'startOffset']),
  };
}
