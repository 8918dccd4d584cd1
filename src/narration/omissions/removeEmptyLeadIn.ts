import { dropRightWhile } from 'es-toolkit/array';
import type { Block, TextBlock } from '../../articles/blocks';
import { countWords } from '../../utils/countWords';
import { deliversContent, FIRST_ITEM_PATTERN } from '../cues/findExpectation';
import { findReference, isAnnouncement } from '../cues/findReference';
import { isLinkPointer, isMediaPointer, lacksExhibit, removePointerClause } from '../cues/pointers';
import { hasCue, isMedia } from '../describeSkippedBlocks';
import type { Sentence } from '../listSentences';
import { isCallToAction } from './matchBoilerplate';
import { isContent, isInList, isLink, LEAD_IN_PATTERN, type SpokenParagraph } from './paragraphs';

/** What surrounds a paragraph. */
export interface ParagraphContext {
  /** The blocks between the paragraph and `next`, without dividers. */
  skippedBlocks: Block[];
  /** Whether `skippedBlocks` are content that gets no cue: several links, or any if cues are off. */
  hasMutedContent: boolean;
  /** The next block that is spoken. */
  next: TextBlock | undefined;
  /** The next few blocks that are spoken. */
  followingBlocks: TextBlock[];
  /** Whether the story has more headings than prose, as one with a heading for each picture does. */
  isMostlyHeadings: boolean;
  /** Whether the story has several headings with the text of `heading`, such as "Pros". */
  isRecurring: (heading: TextBlock) => boolean;
  /** Whether it heads one of many consecutive sections that have nothing but a table or code. */
  isInDataRun: boolean;
  /** Whether the spoken block before the paragraph is not a heading. */
  followsProse: boolean;
  /** The tag of the last heading before the paragraph. */
  sectionTag: string | undefined;
  language: string;
}

/** A longer sentence says something by itself. */
const MAX_LEAD_IN_LENGTH = 120;
const MIN_STATEMENT_WORD_COUNT = 6;
/** A word after which a sentence needs its object, or a clause that presents one. */
const OPEN_ENDING_PATTERN =
  /\b(?:is|are|was|be|as|at|by|for|from|in|of|on|out|like|to|with|using|use|run|type|try|get|see|add|call|includ\w+|example|this|these|sa(?:id|ys)|wr[io]tes?|posted|tweeted|added|replied)\.$|\b(?:here(?:['’]s| is| are)|these) /;
/** A sentence without a colon that only sends the reader to what follows it. */
const POINTER_PATTERN =
  /(?:^(?:find|read|see|view)|\b(?:check (?:\w+ )?out|take a look|click|links?|button|form|list|resources|table|chart|map|gallery|photos?|videos?|trailer))\b[^,]{0,50} below(?: (?:to|for) [^,]{1,30})?\W{0,3}$/i;
/** "Watch the launch below.", but not "You can hear it from the deck below." */
const PLAYER_POINTER_PATTERN =
  /^(?:you can )?(?:watch|listen|hear|stream)\b[^,]{0,80}(?<! from the \w+) below\W?$/i;
const LIST_POINTER_PATTERN = /^(?:(?:here|below) are|check out)\b[^:]*:?$/i;
/** Before the first heading, a lead-in with one of these words is for a table of contents. */
const CONTENTS_PATTERN = /\b(?:cover(?:ing|ed)?|jump|skip|topics)\b|übersicht/i;

/** Returns the sentences of a paragraph, without a last one that introduces unspoken content. */
export function removeEmptyLeadIn(
  { block, sentences }: SpokenParagraph,
  context: ParagraphContext,
): Sentence[] {
  const last = sentences.at(-1);
  if (!last || block.tag !== 'p') return sentences;
  const closedText = closeLeadIn(last.text, context);
  const text = context.hasMutedContent ? closeMutedLeadIn(closedText, block, context) : closedText;
  if (text === last.text) return sentences;
  const others = sentences.slice(0, -1);
  // The lead-in was the answer to a question before it.
  return text
    ? [...others, { ...last, text }]
    : dropRightWhile(others, (sentence) => sentence.text.endsWith('?'));
}

/** Returns what `text` says by itself, which may be nothing, if its content is missing. */
function closeLeadIn(text: string, context: ParagraphContext): string {
  if (!isEmptyLeadIn(text, context)) return text;
  const statement = removePointerClause(text);
  if (statement !== text) return statement;
  const isPointer = text.length <= MAX_LEAD_IN_LENGTH || /(?:below|here):$/.test(text);
  return isPointer ? '' : text.replace(LEAD_IN_PATTERN, '.');
}

/** As `closeLeadIn`, for the author's own content, whose lead-in is more often a statement. */
function closeMutedLeadIn(
  text: string,
  block: TextBlock,
  { skippedBlocks, next, language }: ParagraphContext,
): string {
  if (isMediaPointer(text, language)) return '';
  // The content can still follow a decorative picture, or a table of contents.
  const mayFollow = skippedBlocks.some(isMedia)
    ? !skippedBlocks.some((other) => hasCue(other, false))
    : next?.tag === 'p' || FIRST_ITEM_PATTERN.test(next?.text ?? '');
  if (!LEAD_IN_PATTERN.test(text) || (mayFollow && deliversContent(block, next, language))) {
    return text;
  }
  const statement = removePointerClause(text).replace(LEAD_IN_PATTERN, '.');
  const isComplete =
    countWords(statement) >= MIN_STATEMENT_WORD_COUNT &&
    !OPEN_ENDING_PATTERN.test(statement) &&
    !findReference(statement, language) &&
    !isAnnouncement(statement, language);
  return isComplete || text.length > MAX_LEAD_IN_LENGTH ? statement : '';
}

function isEmptyLeadIn(
  text: string,
  { skippedBlocks, next, sectionTag, language }: ParagraphContext,
): boolean {
  if (skippedBlocks.some((block) => hasCue(block, false))) return false;
  if (PLAYER_POINTER_PATTERN.test(text)) return true;
  if (!skippedBlocks.some(isMedia)) {
    // A list can be the table, or the links, that the sentence presents.
    const hasList =
      next !== undefined &&
      (isInList(next) ||
        FIRST_ITEM_PATTERN.test(next.text) ||
        (next.tag !== 'p' && text.startsWith('Here are the ')));
    if (isMediaPointer(text, language) && (!hasList || text.startsWith('This '))) return true;
    if (isLinkPointer(text) && !hasList && !(next && isLink(next))) return true;
  }
  const hasColon = LEAD_IN_PATTERN.test(text);
  const [content] = skippedBlocks;
  if (next && !content) {
    if (hasColon && lacksExhibit(text, next, sectionTag)) return true;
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
