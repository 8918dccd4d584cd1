import { createTextBlock, type TextBlock, type TextRange } from '../../articles/blocks';
import type { TranscriptParagraph } from '../../database/schema';

export interface TimedSentence extends TextRange {
  startSec: number;
}

/** A publisher's transcript, in the form in which an article is shown. */
export interface EpisodeTranscript {
  blocks: TextBlock[];
  /** For each block, the speaker whose turn it starts. */
  speakers: (string | null)[];
  /** In order of time. */
  sentences: TimedSentence[];
}

/** After a seek to a sentence, a player can report a position slightly before it. */
const SEEK_TOLERANCE_SEC = 0.05;

export function buildTranscript(paragraphs: TranscriptParagraph[]): EpisodeTranscript {
  return {
    blocks: paragraphs.map(({ text }) => createTextBlock(text)),
    speakers: paragraphs.map(({ speaker }) => speaker),
    sentences: paragraphs.flatMap(({ sentences }, blockIndex) =>
      sentences.map(([startOffset, endOffset, startSec]) => ({
        blockIndex,
        startOffset,
        endOffset,
        startSec,
      })),
    ),
  };
}

/** Returns the last sentence that has started at `positionSec`, or null before the first. */
export function findSentenceAtTime(
  sentences: TimedSentence[],
  positionSec: number,
): TimedSentence | null {
  let lowIndex = 0;
  let highIndex = sentences.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const hasStarted = (sentences[middleIndex]?.startSec ?? 0) <= positionSec + SEEK_TOLERANCE_SEC;
    if (hasStarted) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return sentences[lowIndex - 1] ?? null;
}
