import { minBy } from 'es-toolkit/array';
import type { Narration, TextPosition, Utterance } from './buildNarration';

export function findIndexAtTime({ utterances }: Narration, positionSec: number): number {
  return utterances.findLastIndex((utterance) => utterance.startSec <= positionSec);
}

export function findIndexAtPosition({ utterances }: Narration, position: TextPosition): number {
  return utterances.findLastIndex(
    ({ blockIndex, startOffset }) =>
      blockIndex < position.blockIndex ||
      (blockIndex === position.blockIndex && startOffset <= position.startOffset),
  );
}

/** Finds a sentence of an earlier version of the text. Returns -1 if this version lacks it. */
export function findSameUtteranceIndex(
  { utterances }: Narration,
  earlierIndex: number,
  text: string | undefined,
): number {
  const isAnnouncement = earlierIndex === 0;
  if (isAnnouncement || utterances[earlierIndex]?.text === text) return earlierIndex;
  // A cue, or a refrain, has the same text in several places.
  const indexes = utterances.flatMap((utterance, index) => (utterance.text === text ? index : []));
  return minBy(indexes, (index) => Math.abs(index - earlierIndex)) ?? -1;
}

/** Finds the utterance at or before the author's words `text`. Returns -1 if no block has them. */
export function findIndexAtWrittenText(narration: Narration, text: string): number {
  for (const [blockIndex, block] of narration.document.blocks.entries()) {
    const startOffset = block.type === 'text' ? block.text.indexOf(text) : -1;
    if (startOffset >= 0) return findIndexAtPosition(narration, { blockIndex, startOffset });
  }
  return -1;
}

/** Finds the first sentence that `earlierVersion` lacks. Returns -1 if there is none. */
export function findFirstNewIndex({ utterances }: Narration, earlierVersion: Narration): number {
  const earlierTexts = new Set(earlierVersion.utterances.map(({ text }) => text));
  return utterances.findIndex(
    ({ text, isCue }, index) => index > 0 && !isCue && !earlierTexts.has(text),
  );
}

/**
 * Finds the nearest utterance before or after `index` that starts a paragraph. Returns the count of
 * the utterances if no paragraph follows.
 */
export function findParagraphIndex(
  { utterances }: Narration,
  index: number,
  direction: 1 | -1,
): number {
  const blockIndex = utterances[direction === 1 ? index : Math.max(0, index - 1)]?.blockIndex;
  const isInBlock = (utterance: Utterance): boolean => utterance.blockIndex === blockIndex;
  return direction === 1
    ? utterances.findLastIndex(isInBlock) + 1
    : utterances.findIndex(isInBlock);
}
