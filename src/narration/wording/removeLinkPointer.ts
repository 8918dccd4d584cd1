import { type CharacterRange, listLinks, type TextBlock } from '../../articles/blocks';

const HERE = '\\b(?:here|hier|ici|aqu[ií]|qui)(?![a-zà-ž])';
const HERE_PATTERN = new RegExp(HERE, 'i');
const ASIDE_PATTERN = / \([^()]{1,80}\)/g;
const ENDING_PATTERN = new RegExp(` ${HERE}[.!]?$`, 'i');
/** The second half of "It was a long trip, and you can see the log here." */
const CLAUSE_PATTERN =
  /(?:,|;| ?[—–]| -) ?(?:and |but |so |which )?(?:you can|read|see|more|details) [^,;—–]{0,80}$/i;
/** A longer sentence says more than where its link leads, unless it starts with a condition. */
const POINTER_PATTERN = /^(?:(?:if|for|to) [^,]{1,100}, [^,]{1,100}|[^,]{1,66})$/i;

/** An English sentence without one of these words can state a fact: "He admitted the fraud here." */
const POINTER_WORD_PATTERN =
  /\b(?:you|available|check|click|details|download|find|found|full|get|guide|listen|more|read|review|see|shop|sign|start|view|watch|written|wrote|(?:is|are) here|hier|ici|aqu[ií]|qui)(?![a-z])/i;
/** A link with this text announces something: "the new timetable is finally here". */
const ANNOUNCEMENT_PATTERN = /\b(?:is|are) (?:\w+ )?here/i;

/** Lists the links of `block` whose text has the word "here". A numbered step keeps its own. */
export function listPointerLinks(block: TextBlock): CharacterRange[] {
  if (block.containers.at(-1)?.itemNumber !== undefined) return [];
  return listLinks(block).filter(
    ({ title }) => HERE_PATTERN.test(title) && !ANNOUNCEMENT_PATTERN.test(title),
  );
}

/**
 * Returns `sentence`, which is spoken for `range`, without what only points at one of `links`, as
 * "The full report is here." does. The result may be empty.
 */
export function removeLinkPointer(
  sentence: string,
  range: CharacterRange,
  links: CharacterRange[],
): string {
  const link = links.findLast(
    ({ startOffset, endOffset }) => startOffset < range.endOffset && endOffset > range.startOffset,
  );
  if (!link) return sentence;

  const text = sentence.replace(ASIDE_PATTERN, (aside) => (HERE_PATTERN.test(aside) ? '' : aside));
  const endsWithLink = link.endOffset >= range.endOffset - 1 && ENDING_PATTERN.test(text);
  if (!endsWithLink || !POINTER_WORD_PATTERN.test(text)) return text;
  return POINTER_PATTERN.test(text) ? '' : text.replace(CLAUSE_PATTERN, '.');
}
