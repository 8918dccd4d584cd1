import { round } from 'es-toolkit/math';
import type { CharacterRange } from '../../articles/blocks';
import type { TranscriptParagraph } from '../../database/schema';
import { segmentSentences } from '../../narration/segmentSentences';
import type { Cue } from './parseCues';

/** What one speaker says without interruption. */
interface Turn {
  speaker: string | null;
  text: string;
  /** The range of each cue in `text`. */
  spans: (CharacterRange & Pick<Cue, 'startSec' | 'endSec'>)[];
}

/** A paragraph ends with the sentence that reaches this many characters. */
const PARAGRAPH_LENGTH = 320;
/** A monologue is cut at the first sentence end after this length, to bound one step's duration. */
const TURN_LENGTH = 5000;
/** A short word before a period may be an abbreviation. */
const SENTENCE_END_PATTERN = /(?:\p{Ll}{4}\.|[!?。])$/u;

/** Joins `cues` into sentences under their speakers. It is lazy, so that a caller can yield. */
export function* buildParagraphs(cues: Cue[], language: string): Generator<TranscriptParagraph> {
  for (const turn of joinIntoTurns(cues)) yield* splitTurn(turn, language);
}

function joinIntoTurns(cues: Cue[]): Turn[] {
  const turns: Turn[] = [];
  let currentSpeaker: string | null = null;
  let isTurnFull = false;
  for (const { speaker, text, startSec, endSec } of cues) {
    let turn = turns.at(-1);
    const previousSpan = turn?.spans.at(-1);
    const isNewSpeaker = speaker !== null && speaker !== currentSpeaker;
    currentSpeaker = speaker ?? currentSpeaker;
    if (!turn || isNewSpeaker || isTurnFull) {
      turn = { speaker: isNewSpeaker ? speaker : null, text: '', spans: [] };
      turns.push(turn);
    }
    if (turn.text !== '') turn.text += ' ';
    const startOffset = turn.text.length;
    turn.text += text;
    const endOffset = turn.text.length;
    isTurnFull = endOffset > TURN_LENGTH && SENTENCE_END_PATTERN.test(text);

    // Some hosts make a cue of each line of a caption, all with the caption's times.
    if (startOffset > 0 && previousSpan?.startSec === startSec) {
      previousSpan.endOffset = endOffset;
      continue;
    }
    // Overlapping cues would put the sentences out of order.
    if (previousSpan) previousSpan.endSec = Math.min(previousSpan.endSec, startSec);
    turn.spans.push({ startOffset, endOffset, startSec, endSec: Math.max(startSec, endSec) });
  }
  return turns;
}

function* splitTurn(
  { speaker, text, spans }: Turn,
  language: string,
): Generator<TranscriptParagraph> {
  let sentences: TranscriptParagraph['sentences'] = [];
  let paragraphOffset = 0;
  let spanIndex = 0;
  for (const { startOffset, endOffset } of segmentSentences(text, language)) {
    while ((spans[spanIndex]?.endOffset ?? Infinity) <= startOffset) spanIndex += 1;
    if (sentences.length === 0) paragraphOffset = startOffset;
    sentences.push([
      startOffset - paragraphOffset,
      endOffset - paragraphOffset,
      estimateStartSec(spans[spanIndex], startOffset),
    ]);
    if (endOffset - paragraphOffset < PARAGRAPH_LENGTH && endOffset < text.length) continue;
    yield {
      speaker: paragraphOffset === 0 ? speaker : null,
      text: text.slice(paragraphOffset, endOffset),
      sentences,
    };
    sentences = [];
  }
}

/** Interpolates the time of a sentence that starts inside a cue. */
function estimateStartSec(span: Turn['spans'][number] | undefined, offset: number): number {
  if (!span) return 0;
  const fraction = (offset - span.startOffset) / (span.endOffset - span.startOffset);
  return round(span.startSec + fraction * (span.endSec - span.startSec), 3);
}
