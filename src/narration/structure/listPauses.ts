import type { Block, TextBlock } from '../../articles/blocks';
import type { Pause } from '../../speech/pauses';
import type { ScriptLine } from '../addCues';
import { isHeading } from '../omissions/paragraphs';
import { hasOpenEnding, SENTENCE_END_PATTERN } from '../sentences/textEndings';

/** The utterances of one block, or of one line of a block that has several. */
interface Passage {
  blockIndex: number;
  /** Undefined for the cue of a skipped block. */
  block: TextBlock | undefined;
  text: string;
  utteranceCount: number;
}

const MAX_HEADING_LENGTH = 80;
const MAX_KICKER_LENGTH = 40;
/** A shorter line may be verse, a list's item or an address. */
const MIN_PROSE_LENGTH = 100;

/** It starts with a capital or a digit, and has no final punctuation. */
const TITLE_PATTERN = /^[A-ZÀ-ÞЀ-Я\d](?:.*[\wÀ-ӿ)])?$/;
/** A layout often puts the number of a list's item in a block of its own. */
const NUMBER_PATTERN = /^(?:(?:number|step) )?\d\d?[.):]?$/i;

/** Returns the pause after each of `lines`, of which the first is the announcement. */
export function listPauses(lines: ScriptLine[], blocks: Block[]): Pause[] {
  const passages = listPassages(lines, blocks);
  return passages.flatMap(({ utteranceCount }, index) => [
    ...Array<Pause>(utteranceCount - 1).fill('sentence'),
    choosePause(passages, index, blocks),
  ]);
}

function listPassages(lines: ScriptLine[], blocks: Block[]): Passage[] {
  const passages: Passage[] = [];
  for (const [index, { blockIndex, startOffset, text }] of lines.entries()) {
    const block = blocks[blockIndex]?.type === 'text' ? blocks[blockIndex] : undefined;
    const passage = passages.at(-1);
    const isInPassage =
      passage?.blockIndex === blockIndex &&
      !block?.text.slice(lines[index - 1]?.endOffset, startOffset).includes('\n');
    if (isInPassage) {
      passage.text += ` ${text}`;
      passage.utteranceCount += 1;
    } else passages.push({ blockIndex, block, text, utteranceCount: 1 });
  }
  return passages;
}

/** Chooses the pause after `passages[index]`. */
function choosePause(passages: Passage[], index: number, blocks: Block[]): Pause {
  const [passage, next] = passages.slice(index, index + 2);
  if (!passage || !next) return 'paragraph';
  if (isContinued(passage, next) || isKicker(passages, index)) return 'sentence';
  const startsSection =
    isKicker(passages, index + 1) ||
    isUnmarkedHeading(passages, index + 1) ||
    blocks
      .slice(passage.blockIndex + 1, next.blockIndex + 1)
      .some((block) => block.type === 'divider' || (block.type === 'text' && isHeading(block)));
  // After a heading, a long pause would sound like an empty section.
  if (startsSection) return isMarkedHeading(passage) ? 'paragraph' : 'section';
  // Some authors separate their paragraphs with a line break.
  const endsParagraph =
    next.blockIndex !== passage.blockIndex ||
    isProse(passage) ||
    isUnmarkedHeading(passages, index);
  return endsParagraph ? 'paragraph' : 'sentence';
}

function isContinued(passage: Passage, next: Passage): boolean {
  if (NUMBER_PATTERN.test(passage.text)) return true;
  if (!passage.block || next.block?.listMarker !== null) return false;
  return (
    isHeading(passage.block) === isHeading(next.block) &&
    (hasOpenEnding(passage.text) ||
      (/^[a-zß-ÿа-џ]{2}/.test(next.text) && /[\wÀ-ӿ,]/.test(passage.text.slice(-1))))
  );
}

function isMarkedHeading(passage: Passage | undefined): boolean {
  return passage?.block !== undefined && isHeading(passage.block);
}

function isProse(passage: Passage | undefined): boolean {
  return (passage?.text.length ?? 0) >= MIN_PROSE_LENGTH && endsWithSentence(passage);
}

function endsWithSentence(passage: Passage | undefined): boolean {
  return SENTENCE_END_PATTERN.test(passage?.text.slice(-4) ?? '');
}

function isTitle(passage: Passage | undefined, maxLength: number): passage is Passage {
  return (
    passage?.block !== undefined &&
    passage.text.length <= maxLength &&
    TITLE_PATTERN.test(passage.text) &&
    !endsWithSentence(passage) &&
    !isHeading(passage.block)
  );
}

/** A heading with no markup is a short line between prose and more prose or a list. */
function isUnmarkedHeading(passages: Passage[], index: number): boolean {
  const [passage, next] = passages.slice(index, index + 2);
  if (!isTitle(passage, MAX_HEADING_LENGTH) || passage.block?.containers.length !== 0) return false;
  const previous = passages[index - 1];
  const isAttribution =
    previous?.block?.containers[0]?.tag === 'blockquote' || /^[-–—~]/.test(passage.block.text);
  // A line after the announcement is a subtitle.
  if (isAttribution || index === 1) return false;
  return (
    (endsWithSentence(previous) || Boolean(previous?.block?.listMarker)) &&
    (isProse(next) || Boolean(next?.block?.listMarker))
  );
}

/** A kicker is a label above a heading, such as "Best overall", "Step 2" or an event's date. */
function isKicker(passages: Passage[], index: number): boolean {
  const [passage, next] = passages.slice(index, index + 2);
  if (!isTitle(passage, MAX_KICKER_LENGTH) || !isMarkedHeading(next)) return false;
  const container = passage.block?.containers.at(-1);
  if (container !== next?.block?.containers.at(-1) || passage.text.includes(': ')) return false;
  return Boolean(passage.block?.listMarker) || endsWithSentence(passages[index - 1]);
}
