import type { Narration, TextPosition } from './buildNarration';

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
  return utterances.findIndex((utterance) => utterance.text === text);
}

/** Finds the first sentence that `earlierVersion` lacks. Returns -1 if there is none. */
export function findFirstNewIndex({ utterances }: Narration, earlierVersion: Narration): number {
  const earlierTexts = new Set(earlierVersion.utterances.map(({ text }) => text));
  return utterances.findIndex(({ text }, index) => index > 0 && !earlierTexts.has(text));
}
