import type { NarrationPosition } from '../database/repositories/queueRepository';
import type { Narration } from '../narration/buildNarration';
import { findIndexAtWrittenText, findSameUtteranceIndex } from '../narration/findUtterances';
import type { SpokenItem } from '../queue/queueHandlers';

/** An excerpt often cuts its last sentence, which this many first characters then identify. */
const SENTENCE_PREFIX_LENGTH = 24;

export function buildNarrationPosition(
  { id, narration }: SpokenItem,
  utteranceIndex: number,
): NarrationPosition {
  const { text = '', startSec = 0, blockIndex = 0 } = narration.utterances[utteranceIndex] ?? {};
  return {
    queueItemId: id,
    utteranceIndex,
    utteranceText: text,
    positionSec: Math.floor(startSec),
    paragraphIndex: listTextBlockIndexes(narration).filter((index) => index < blockIndex).length,
  };
}

/**
 * Locates `position`, which may be of another version of the text, such as an excerpt or a
 * translation: at the same sentence, or else at the start of the nearest paragraph.
 */
export function findNearestIndex(narration: Narration, position: NarrationPosition): number {
  const { utteranceIndex, utteranceText, paragraphIndex } = position;
  const sameIndex = findSameUtteranceIndex(narration, utteranceIndex, utteranceText);
  if (sameIndex >= 0) return sameIndex;

  const prefix = utteranceText.slice(0, SENTENCE_PREFIX_LENGTH);
  const prefixIndex = narration.utterances.findIndex(({ text }) => text.startsWith(prefix));
  const isIdentified = prefixIndex >= 0 && prefix.length === SENTENCE_PREFIX_LENGTH;
  if (isIdentified) return prefixIndex;

  // The sentence may have been saved as written, and now be rewritten, joined or omitted.
  const writtenIndex = prefix ? findIndexAtWrittenText(narration, prefix) : -1;
  return writtenIndex >= 0 ? writtenIndex : findParagraphStartIndex(narration, paragraphIndex);
}

/** A paragraph that is missing or not spoken yields the last spoken one before it. */
function findParagraphStartIndex(narration: Narration, paragraphIndex: number): number {
  const { utterances } = narration;
  const maxBlockIndex = listTextBlockIndexes(narration)[paragraphIndex] ?? Infinity;
  const lastUtterance = utterances.findLast(({ blockIndex }) => blockIndex <= maxBlockIndex);
  return utterances.findIndex(({ blockIndex }) => blockIndex === lastUtterance?.blockIndex);
}

function listTextBlockIndexes({ document }: Narration): number[] {
  return document.blocks.flatMap((block, index) => (block.type === 'text' ? index : []));
}
