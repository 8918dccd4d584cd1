import type { CharacterRange, TextBlock } from '../../articles/blocks';
import { startsWithOpeningWord } from '../sentences/openingWords';
import { hasOpenEnding } from '../sentences/textEndings';

/** A part of a block that no sentence crosses. */
export interface Line {
  text: string;
  startOffset: number;
}

const MAX_HEADING_LENGTH = 100;
const NEXT_TEXT_LENGTH = 40;

/** With no punctuation after it, the voice would run on. */
const UNPUNCTUATED_HEADING_PATTERN = /^(?=.*[A-Za-zÀ-ӿ]{2}).*[\wÀ-ӿ][)"”“]?$/;
/** The title of a box. */
const LABEL_PATTERN =
  /^(?:note|(?:pro )?tipp?|hint|warning|caution|important|info|update|edit|example|summary|abstract|background|methods?|results?|conclusions?|verdict|hinweis|achtung|wichtig|fazit|beispiel|remarque|astuce|nota|consejo)(?: .*\d.*)?$/i;
/** The next capital cannot continue a name. */
const COMPLETE_TITLE_PATTERN = /^\d\d?[.)] |[)"”]$| [a-z-]{4,}$/;
/**
 * An English sentence that starts after no punctuation, as where a feed has stripped the tags around
 * a heading. After a short word or one such as "called", the capital is that of a title.
 */
const FLATTENED_PARAGRAPH_PATTERN =
  / (Th(?:e|ere|ese|ey|is)|Our|We)(?=(?:['’][a-z]+)? [a-z]+ [a-z]+ [a-z])(?<=\w{4} \w+)(?<!(?:called|named|titled|like|with|from|about|However|said|says) \w+)/g;
/** The usual heading of a paper's or a post's section, before a sentence. */
const FLATTENED_HEADING_PATTERN =
  /((?:^|\. )(?:Introduction|Overview|Summary|Background|Objectives?|Purpose|Methods|Results|Conclusions?)) (?=[A-Z][a-z]* [a-z\d])/g;
/** The colon may be the first character after the bold text. */
const FIELD_LABEL_PATTERN = /^ ?[A-ZÀ-Þ][^:]{1,40}: ?.?$/;
const FIELD_VALUE_PATTERN = /:[^:\n]*[\w%)] ?$/;
/** The bullets of a list that has lost its line breaks. */
const FLATTENED_LIST_PATTERN = /(?:^|: )([-•*]) \S/;

/** Splits `text`, which has the offsets of `block`, at its line breaks, run-in headings and fields. */
export function splitIntoLines(text: string, block: TextBlock, language: string): Line[] {
  const breakOffsets = listHighlightedRanges(block).flatMap((range) => {
    if (isRunInHeading(text, range, language, block)) return range.endOffset;
    return isFieldLabel(text, range) ? range.startOffset : [];
  });
  const restoredText = restoreListLines(language === 'en' ? restoreParagraphs(text) : text);
  const startOffsets = [0, ...breakOffsets];
  return startOffsets.flatMap((startOffset, index) => {
    const part = restoredText.slice(startOffset, startOffsets[index + 1]);
    return [...part.matchAll(/.+/g)].map((match) => ({
      text: match[0],
      startOffset: startOffset + match.index,
    }));
  });
}

function restoreParagraphs(text: string): string {
  return text
    .replace(FLATTENED_PARAGRAPH_PATTERN, '\n$1')
    .replace(FLATTENED_HEADING_PATTERN, '$1\n');
}

function restoreListLines(text: string): string {
  const bullet = FLATTENED_LIST_PATTERN.exec(text)?.[1];
  if (!bullet || text.includes('\n')) return text;
  const items = text.split(` ${bullet} `);
  return items.length > 2 ? items.join(`\n${bullet} `) : text;
}

interface HighlightedRange extends CharacterRange {
  isBold: boolean;
}

/** Lists the runs of bold text, and the link that opens `block`, unless they end it. */
function listHighlightedRanges({ spans, text }: TextBlock): HighlightedRange[] {
  const ranges: HighlightedRange[] = [];
  for (const { marks, href, startOffset, endOffset } of spans) {
    const isBold = marks.includes('strong');
    const previous = ranges.at(-1);
    if (isBold && previous?.endOffset === startOffset) previous.endOffset = endOffset;
    else if (isBold || (href && startOffset === 0)) ranges.push({ startOffset, endOffset, isBold });
  }
  return ranges.filter(
    ({ startOffset, endOffset }) =>
      endOffset < text.length && endOffset - startOffset <= MAX_HEADING_LENGTH,
  );
}

/** Whether `range` is a label such as "Price:" that follows another field's value in its line. */
function isFieldLabel(text: string, { startOffset, endOffset }: CharacterRange): boolean {
  return (
    FIELD_LABEL_PATTERN.test(text.slice(startOffset, endOffset + 1)) &&
    FIELD_VALUE_PATTERN.test(text.slice(Math.max(0, startOffset - MAX_HEADING_LENGTH), startOffset))
  );
}

function isRunInHeading(
  text: string,
  { startOffset, endOffset, isBold }: HighlightedRange,
  language: string,
  { tag }: TextBlock,
): boolean {
  const heading = text.slice(startOffset, endOffset).trim();
  const nextText = text.slice(endOffset, endOffset + NEXT_TEXT_LENGTH).replace(/^ ?["“„]?/, '');
  const startsSentence = /^$|[.!?] $|\n$/.test(
    text.slice(Math.max(0, startOffset - 2), startOffset),
  );
  if (!startsSentence || !/^[A-ZÀ-ÞЀ-Я]/.test(nextText)) return false;
  if (!UNPUNCTUATED_HEADING_PATTERN.test(heading) || hasOpenEnding(heading)) return false;
  if (LABEL_PATTERN.test(heading)) return true;
  // "I" has a capital everywhere.
  if (startsWithOpeningWord(nextText, language)) return !/^I\b/.test(nextText);
  if (!/^[A-Z]+[a-z]/.test(nextText)) return false;
  if (!isBold) return tag !== 'p';
  // Other languages capitalize their nouns, or set the first clause of a paragraph in bold.
  return language === 'en' && COMPLETE_TITLE_PATTERN.test(heading);
}
