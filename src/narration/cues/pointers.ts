import { findNamedKind, findReference } from './findReference';

/** A longer sentence says something besides pointing. */
const MAX_POINTER_LENGTH = 160;
const MIN_STATEMENT_LENGTH = 30;

/** "Here is a photo of the pier", "Watch the clip below" or "The table below lists the fares". */
const MEDIA_POINTER_PATTERN =
  /^(?:here(?:['’]s| is| are) |(?:below|above) (?:is|are) |pictured\b|(?:you can )?(?:watch|see|view|check out|take a look at|have a look at|refer to) )|^(?:the|this) (?:\S+ ){0,2}(?:below|above) (?:shows|lists|compares|summari[sz]es|illustrates|includes|outlines|gives|provides|breaks down)\b/i;
/** "This chart compares the fares:" */
const DESCRIPTION_PATTERN = /^(?:this|these|the following) .*:$/i;
/** A finding, which is worth hearing without its figure. */
const FINDING_PATTERN = /\bthat\b|\d(?:%| percent)/;
/** The number of characters at the start of a pointer in which it names its content. */
const SUBJECT_LENGTH = 40;

/** "You can download it here:" and its equivalents. */
const LINK_POINTER_PATTERN =
  /\b(?:available|buy|check|download|find|found|get|grab|listen(?= to| here)|order|read|register|see|sign up|try|view|watch|finde[nst]*|gibt es|lesen)\b[^:]{0,60} (?:here|hier):$|\blinks?\b[^:]{0,40}:$/i;
/** ", which you can buy here:" or ", as Ames explains in this video:" */
const POINTER_CLAUSE_PATTERN =
  /(?:,(["”]?) (?:which|as|and|so|like) [^,]{0,60}| as shown )\b(?:here|below|this(?: \w+)?|so):$/;

/** Whether `sentence` does nothing but present a picture, a player or a table. */
export function isMediaPointer(sentence: string): boolean {
  if (sentence.length > MAX_POINTER_LENGTH) return false;
  if (!MEDIA_POINTER_PATTERN.test(sentence) && !DESCRIPTION_PATTERN.test(sentence)) return false;
  if (FINDING_PATTERN.test(sentence)) return false;
  const subject = sentence.slice(0, SUBJECT_LENGTH);
  const kind = /^(?:below|above) /i.test(subject)
    ? findNamedKind(subject, 'en')
    : findReference(subject, 'en')?.kind;
  return (kind !== undefined && kind !== 'code') || /^pictured/i.test(subject);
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
