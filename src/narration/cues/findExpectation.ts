import type { Block, TextBlock } from '../../articles/blocks';
import type { SpokenBlock } from '../addCues';
import { hasCue, isMedia } from '../describeSkippedBlocks';
import type { Sentence } from '../listSentences';
import { isHeading, LEAD_IN_PATTERN } from '../omissions/paragraphs';
import { findNamedKind, findReference, isAnnouncement, type Reference } from './findReference';

/** The blocks that the voice skips between two that it reads. */
export interface Gap {
  previous: SpokenBlock | undefined;
  skippedBlocks: Block[];
  next: SpokenBlock | undefined;
  /** The block after `next`, whether it is spoken or not. */
  blockAfterNext: Block | undefined;
}

/** The number of sentences on each side of a gap in which a reference to it is expected. */
const NEARBY_SENTENCE_COUNT = 3;
/** A greeting also ends with a comma, but has fewer words. */
const OPEN_CLAUSE_PATTERN = /,$(?<=(?: \S+){4})/;
/** "1. Ayr", "Step 1" or "number 1". */
export const FIRST_ITEM_PATTERN = /^(?:\S+ ){0,2}1(?![\d%]|[.,]\d)/;
/** "It has two ports:" or "The stops include:" */
const LIST_PROMISE_PATTERN =
  /\b(?:two|three|four|five|six|seven|eight|nine|ten|few|several|some(?= of| (?:\w+ )?\w+s\b)|certain|various|includ\w+)\b[^.]{0,100}:$/i;
/** An item that is not in a list: a label with its description, or a title. */
const ITEM_PATTERN = /^(?!(?:note|tip|source)\b)[^.:!?]{3,40}(?:: \S|$)/i;

/**
 * Returns what makes a listener expect the content of `gap`, or null if nothing does. An unfinished
 * sentence or an otherwise empty section gives a `Reference` too.
 */
export function findExpectation(gap: Gap, language: string): Reference | null {
  return findLeadIn(gap, language) ?? findBackReference(gap, language);
}

function listReferences(sentences: Sentence[], language: string): Reference[] {
  return sentences.flatMap(({ text }) => findReference(text, language) ?? []);
}

function findLeadIn({ previous, skippedBlocks, next }: Gap, language: string): Reference | null {
  if (previous?.block.type !== 'text') return null;
  const { block, sentences } = previous;
  const nextBlock = next?.block.type === 'text' ? next.block : undefined;
  const lastText = sentences.at(-1)?.text ?? '';
  const hasMainContent = skippedBlocks.some((other) => hasCue(other, false));
  const isDecoration = !hasMainContent && deliversContent(block, nextBlock, language);

  // A figure can have a title of its own above it. A speaker does not refer to the page.
  if (skippedBlocks.slice(0, 2).some(isMedia) && !/["”]$/.test(lastText)) {
    // A cue ends a story only if its last sentence calls for it.
    const nearbySentences = sentences.slice(next ? -NEARBY_SENTENCE_COUNT : -1);
    const reference = listReferences(nearbySentences, language).findLast(
      ({ direction }) => direction !== 'above',
    );
    if (reference?.kind) return reference;
    if (!isDecoration && !endsWithLink(block)) {
      if (reference) return reference;
      const kind = isAnnouncement(lastText, language) && findNamedKind(lastText, language);
      if (kind) return { kind };
    }
  }

  if (block.tag !== 'p') {
    const isEmptySection = !nextBlock || (nextBlock.tag !== 'p' && nextBlock.tag <= block.tag);
    return hasMainContent && (isEmptySection || findNamedKind(lastText, language)) ? {} : null;
  }
  if (isDecoration) return null;
  if (LEAD_IN_PATTERN.test(lastText)) {
    return { kind: findNamedKind(lastText.slice(lastText.lastIndexOf(' ') + 1), language) };
  }
  const announcesContent = hasMainContent && isAnnouncement(lastText, language);
  return announcesContent || OPEN_CLAUSE_PATTERN.test(lastText) ? {} : null;
}

/** A sentence that ends with a link may be about that link. */
function endsWithLink({ spans, text }: TextBlock): boolean {
  return spans.some(({ href, endOffset }) => href !== null && endOffset >= text.length - 1);
}

/** Whether `next` is what `leadIn` promises, so that a picture between them is decoration. */
export function deliversContent(
  leadIn: TextBlock,
  next: TextBlock | undefined,
  language: string,
): boolean {
  if (!next) return false;
  if (next.containers.length > leadIn.containers.length) return true;
  if (FIRST_ITEM_PATTERN.test(next.text) || /^["“„«]/.test(next.text)) return true;
  if (isHeading(leadIn) && !LIST_PROMISE_PATTERN.test(leadIn.text)) return !isHeading(next);
  // A heading of the top level starts another subject.
  return (
    (next.tag === 'p' ? ITEM_PATTERN.test(next.text) : next.tag > 'h2') &&
    LIST_PROMISE_PATTERN.test(leadIn.text) &&
    !findNamedKind(leadIn.text, language)
  );
}

function findBackReference(
  { skippedBlocks, next, blockAfterNext }: Gap,
  language: string,
): Reference | null {
  // A figure can have a caption under it.
  if (next?.block.type !== 'text' || !skippedBlocks.slice(-2).some(isMedia)) return null;
  if (next.block.tag !== 'p') return null;
  // Between two pictures, "this picture" is given to the second.
  const precedesMedia = blockAfterNext !== undefined && isMedia(blockAfterNext);
  return (
    listReferences(next.sentences.slice(0, NEARBY_SENTENCE_COUNT), language).find(
      ({ direction }) => direction === 'above' || (!direction && !precedesMedia),
    ) ?? null
  );
}
