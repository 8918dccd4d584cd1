import type { TextBlock } from '../../articles/blocks';
import { findNamedKind, findReference, isAnnouncement, isDirective } from './findReference';
import type { ReferentKind } from './referenceWords';

/** A longer sentence says something besides pointing. */
const MAX_POINTER_LENGTH = 160;
const MIN_STATEMENT_LENGTH = 30;

/** "The table below lists the fares." */
const DESCRIPTION_PATTERN =
  /^Th\w+ (?:\S+ ){0,2}(?:below|above) (?:shows|lists|compares|summari[sz]es|illustrates|includes|outlines|gives|provides|breaks down)\b/;
/** "Pictured above: the pier." */
const CAPTION_PATTERN = /^Pictured(?:[,:]| (?:above|below|here))/;
/** A finding, which is worth hearing without its figure. */
const FINDING_PATTERN = /\bthat\b|: |\d(?:%| percent)/;
/** The number of words at the start of a pointer in which it names its content. */
const SUBJECT_WORD_COUNT = 5;

/** "You can download it here:" and its equivalents. */
const LINK_POINTER_PATTERN = new RegExp(
  [
    '(?:^|you can (?:also )?|please )(?:buy|check|download|find|get|grab|listen|order|read|register|see|sign up|try|view|watch)\\b[^:]{0,60} here:$',
    '\\b(?:available|found|finde[nst]*|gibt es|lesen sie|sehen sie)\\b[^:]{0,60} (?:here|hier):$',
    '\\b(?:this|these|following|some|few) links?\\b[^:]{0,40}:$',
  ].join('|'),
  'i',
);
/** A lead-in that promises one exhibit, as opposed to a series of points. */
const EXHIBIT_PATTERN =
  /\b(?:like (?:this|so)|this (?:command|code|snippet|script)|here it is|here['’]s the (?:\w+ )?(?:code|output|result)|the following (?:command|code|line|snippet)s?|(?:add|paste|run) the following[^:]{0,60}|it out(?: below)?):$/i;
/** Prose that starts so comes after an exhibit, and is not the exhibit itself. */
const SEQUEL_PATTERN =
  /^(?:Now|Then|Next|Once|After (?:that|this)|Finally|As you can see|Notice|Th(?:is|at) (?:will|should)|That['’]s it)\b/;
/** ", which you can buy here:" or ", as Ames explains in this video:" */
const POINTER_CLAUSE_PATTERN =
  /(?:,(["”]?) (?:which|as|and|so|like) [^,]{0,60}| as shown )\b(?:here|below|this(?: \w+)?|so):$/;

/** Whether `sentence` does nothing but present a picture, a player or a table. */
export function isMediaPointer(sentence: string, language: string): boolean {
  if (sentence.length > MAX_POINTER_LENGTH) return false;
  if (CAPTION_PATTERN.test(sentence)) return true;
  const hasColon = sentence.endsWith(':');
  const startsWithDirective = isDirective(sentence, language);
  if (!startsWithDirective && !hasColon && !DESCRIPTION_PATTERN.test(sentence)) return false;
  if (FINDING_PATTERN.test(sentence)) return false;

  const subject = sentence.split(' ', SUBJECT_WORD_COUNT).join(' ');
  // The word after the subject shows whether its last noun is part of a compound.
  const namesMedia = [subject, sentence].every((text) =>
    isMediaKind(findNamedKind(text, language)),
  );
  if (!startsWithDirective) return namesMedia && findReference(subject, language) !== null;
  if (namesMedia && (hasColon || isAnnouncement(sentence, language))) return true;
  const reference = findReference(sentence, language);
  return isMediaKind(reference?.kind) && (hasColon || reference?.direction !== undefined);
}

/** Code can also be written as the next paragraph. */
function isMediaKind(kind: ReferentKind | undefined): boolean {
  return kind !== undefined && kind !== 'code';
}

/** Whether `leadIn` promises an exhibit that `next`, the block right after it, cannot be. */
export function lacksExhibit(leadIn: string, next: TextBlock, sectionTag = 'h2'): boolean {
  const endsSection = next.tag !== 'p' && next.tag <= sectionTag;
  return (endsSection || SEQUEL_PATTERN.test(next.text)) && EXHIBIT_PATTERN.test(leadIn);
}

/** Whether `sentence` ends by presenting a link. */
export function isLinkPointer(sentence: string): boolean {
  return sentence.endsWith(':') && LINK_POINTER_PATTERN.test(sentence);
}

/** Returns `leadIn` as a statement, if only its last clause points at what follows. */
export function removePointerClause(leadIn: string): string {
  const statement = leadIn.replace(POINTER_CLAUSE_PATTERN, '.$1');
  return statement.length >= MIN_STATEMENT_LENGTH ? statement : leadIn;
}
