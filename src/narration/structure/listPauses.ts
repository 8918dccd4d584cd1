import type { Block, TextBlock } from '../../articles/blocks';
import type { Pause } from '../../speech/pauses';
import type { ScriptLine } from '../addCues';
import { isHeading } from '../omissions/paragraphs';
import { SENTENCE_END_PATTERN } from '../sentences/textEndings';

/** The utterances of one block, or of one line of a block that has several. */
interface Passage {
  blockIndex: number;
  /** Undefined for the announcement, and for the cue of a skipped block. */
  block: TextBlock | undefined;
  text: string;
  utteranceCount: number;
}

/** A shorter line may be verse, a list's item or an address. */
const MIN_PROSE_LENGTH = 100;

/** A short line that starts with a capital or a digit, and has no final punctuation. */
const TITLE_PATTERN = /^[A-ZÀ-ÞЀ-Я\d].{0,78}[\wÀ-ӿ]\)?$/;
/** A layout often puts the number of a list's item in a block of its own. */
const NUMBER_PATTERN = /^(?:(?:number|step) )?\d\d?[.):]?$/i;
const UNFINISHED_END_PATTERN = /[a-zß-žа-џ,]$/;
/** An ordinary word in lower case, unlike "iPhone", an address or a speaker's "ann:". */
const CONTINUATION_PATTERN = /^[a-zß-žа-џ'’]+,? /;

/** Returns the pause after each of `lines`, of which the first is the announcement. */
export function listPauses(lines: ScriptLine[], blocks: Block[]): Pause[] {
  const passages = listPassages(lines, blocks);
  const headings = findHeadings(passages, blocks);

  function choosePause(passage: Passage, next: Passage | undefined): Pause {
    if (!next) return 'paragraph';
    if (NUMBER_PATTERN.test(passage.text)) return 'sentence';
    // After a heading, a long pause would sound like an empty section.
    if (headings.has(passage)) return 'paragraph';
    const skippedBlocks = blocks.slice(passage.blockIndex + 1, next.blockIndex);
    const hasDivider = skippedBlocks.some(({ type }) => type === 'divider');
    if (hasDivider || headings.has(next)) return 'section';
    if (continuesSentence(passage, next)) return 'sentence';
    const endsParagraph = next.blockIndex !== passage.blockIndex || isProse(passage);
    return endsParagraph ? 'paragraph' : 'sentence';
  }

  return passages.flatMap((passage, index) => [
    ...Array<Pause>(passage.utteranceCount - 1).fill('sentence'),
    choosePause(passage, passages[index + 1]),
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

/** In a story that marks its headings, any other short line is a caption or a label. */
function findHeadings(passages: Passage[], blocks: Block[]): Set<Passage> {
  const headings = passages.filter(({ block }, index) => {
    if (!block || !isHeading(block)) return false;
    // A field in bold, such as "Time: 2 weeks", can close a section.
    const isField = block.tag === 'p' && block.text.includes(': ');
    return !isField || !passages[index + 1]?.block?.tag.startsWith('h');
  });
  if (headings.length > 0) return new Set(headings);
  return new Set(passages.filter((_passage, index) => isUnmarkedHeading(passages, index, blocks)));
}

/** A heading with no markup is a short line between a sentence and prose or a list. */
function isUnmarkedHeading(passages: Passage[], index: number, blocks: Block[]): boolean {
  const previous = passages[index - 1];
  const [passage, next] = passages.slice(index, index + 2);
  if (!previous?.block || passage?.block?.containers.length !== 0 || !next) return false;
  const isCaption = blocks[passage.blockIndex - 1]?.type === 'image';
  const isAttribution =
    previous.block.containers[0]?.tag === 'blockquote' || /^[-–—~]/.test(passage.block.text);
  return (
    !isCaption &&
    !isAttribution &&
    TITLE_PATTERN.test(passage.text) &&
    (endsWithSentence(previous) || previous.block.listMarker !== null) &&
    (isProse(next) || Boolean(next.block?.listMarker))
  );
}

/** A layout can break a paragraph in mid-sentence. Each part stays an utterance, for its highlight. */
function continuesSentence({ text }: Passage, next: Passage): boolean {
  return (
    next.block?.listMarker === null &&
    UNFINISHED_END_PATTERN.test(text.slice(-1)) &&
    CONTINUATION_PATTERN.test(next.text)
  );
}

function isProse(passage: Passage): boolean {
  return passage.text.length >= MIN_PROSE_LENGTH && endsWithSentence(passage);
}

function endsWithSentence({ text }: Passage): boolean {
  return SENTENCE_END_PATTERN.test(text.slice(-4));
}
