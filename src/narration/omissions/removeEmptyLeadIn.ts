import type { Block, TextBlock } from '../../articles/blocks';
import { hasCue } from '../describeSkippedBlocks';
import type { Sentence } from '../listSentences';
import { isCallToAction } from './matchBoilerplate';
import { isContent, isInList, isLink, LEAD_IN_PATTERN, type SpokenParagraph } from './paragraphs';

/** What surrounds a paragraph. */
export interface ParagraphContext {
  /** The blocks between the paragraph and `next`, without dividers. */
  skippedBlocks: Block[];
  /** The next block that is spoken. */
  next: TextBlock | undefined;
  /** Whether the spoken block before the paragraph is not a heading. */
  followsProse: boolean;
  /** The tag of the last heading before the paragraph. */
  sectionTag: string | undefined;
}

/** A longer sentence says something by itself. */
const MAX_LEAD_IN_LENGTH = 120;
/** A sentence without a colon that only sends the reader to what follows it. */
const POINTER_PATTERN =
  /(?:^(?:find|read|see|view)|\b(?:check (?:\w+ )?out|take a look|click|links?|button|form|list|resources|table|chart|map|gallery|photos?|videos?|trailer))\b[^,]{0,50} below(?: (?:to|for) [^,]{1,30})?\W{0,3}$/i;
const PLAYER_POINTER_PATTERN = /^(?:you can )?(?:watch|listen|hear|stream)\b[^,]{0,80} below\W?$/i;
const LIST_POINTER_PATTERN = /^(?:(?:here|below) are|check out)\b[^:]*:?$/i;
/** Before the first heading, a lead-in with one of these words is for a table of contents. */
const CONTENTS_PATTERN = /\b(?:cover(?:ing|ed)?|jump|skip|topics|übersicht)\b/i;

/** Returns the sentences of a paragraph, without a last one that introduces unspoken content. */
export function removeEmptyLeadIn(
  { block, sentences }: SpokenParagraph,
  context: ParagraphContext,
): Sentence[] {
  const last = sentences.at(-1);
  if (!last || block.tag !== 'p' || !isEmptyLeadIn(last.text, context)) return sentences;
  const others = sentences.slice(0, -1);
  if (last.text.length <= MAX_LEAD_IN_LENGTH || /(?:below|here):$/.test(last.text)) return others;
  return [...others, { ...last, text: last.text.replace(LEAD_IN_PATTERN, '.') }];
}

function isEmptyLeadIn(
  text: string,
  { skippedBlocks, next, sectionTag }: ParagraphContext,
): boolean {
  if (skippedBlocks.some((block) => hasCue(block, false))) return false;
  if (PLAYER_POINTER_PATTERN.test(text)) return true;
  const hasColon = LEAD_IN_PATTERN.test(text);
  const [content] = skippedBlocks;
  if (next && !content) {
    // Where the section ends, the content was a widget that the document does not have.
    if (!hasColon || next.tag === 'p' || /\b1\b/.test(next.text)) return false;
    return sectionTag
      ? next.tag < sectionTag && LIST_POINTER_PATTERN.test(text)
      : CONTENTS_PATTERN.test(text);
  }

  const isPointer = POINTER_PATTERN.test(text);
  if (!next) {
    // A closing picture is the author's own, unless the reader is sent to it as to a banner.
    const describesPicture = content?.type === 'image' && !/^if you|\bhere:$/i.test(text);
    return isPointer || (hasColon && !describesPicture);
  }
  if (content?.type === 'text' && isCallToAction(text)) {
    if (/\w$/.test(text) && content.text.startsWith('http')) return true;
  } else if (skippedBlocks.some((block) => hasCue(block, true))) {
    // Only a colon calls for the cue "A link."
    if (hasColon || content?.type !== 'text') return false;
  }
  const hasLostList = skippedBlocks.some(
    (block) =>
      block.type === 'related' || (block.type === 'text' && (isInList(block) || isLink(block))),
  );
  const hasLostContent = hasLostList || next.tag !== 'p' || skippedBlocks.some(isContent);
  const isLeadIn = hasColon || isPointer || (hasLostList && LIST_POINTER_PATTERN.test(text));
  // A list or a quote that is spoken next is the rest of the content.
  const hasRemainder = next.containers.length > 0 || /^["“„«]/.test(next.text);
  return isLeadIn && hasLostContent && !hasRemainder;
}
