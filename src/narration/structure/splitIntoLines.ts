import type { TextBlock } from '../../articles/blocks';
import { listRuns } from '../omissions/paragraphs';
import { startsWithOpeningWord } from '../sentences/openingWords';
import { hasOpenEnding } from '../sentences/textEndings';

/** A part of a block that no sentence crosses. */
interface Line {
  text: string;
  startOffset: number;
}

const NEXT_TEXT_LENGTH = 40;

/** The two characters before a sentence. */
const SENTENCE_START_PATTERN = /^$|[.!?] $|\n$/;
/** A short text with no final punctuation, after which the voice would not pause. */
const UNPUNCTUATED_HEADING_PATTERN = /^(?=.*[A-Za-zÀ-ӿ]{2}).{1,100}[\wÀ-ӿ][)"”“]?$/;
/** The title of a box. */
const LABEL_PATTERN =
  /^(?:note|(?:pro )?tipp?|hint|warning|caution|summary|conclusion|verdict|hinweis|achtung|fazit|remarque|astuce|nota)$/i;
/**
 * The space in "Night ferry The bar is open", where a feed has stripped the tags around a heading.
 * After a short word or one such as "called", the capital is that of a title.
 */
const STRIPPED_BREAK_PATTERN =
  / (Th(?:e|ere|ese|ey|is)|Our|We)(?=(?:['’][a-z]+)? [a-z]+ [a-z]+ [a-z])(?<=\w{4} \w+)(?<!(?:called|named|titled|like|with|from|about|However|said|says) \w+)/g;

/** Splits `text`, which has the offsets of `block`, at its line breaks and run-in headings. */
export function splitIntoLines(text: string, block: TextBlock, language: string): Line[] {
  // A block that has formatting has not lost its tags.
  const mayLackTags = language === 'en' && block.spans.length === 1;
  const restoredText = mayLackTags ? text.replace(STRIPPED_BREAK_PATTERN, '\n$1') : text;
  const startOffsets = [0, ...listHeadingEndOffsets(text, block, language)];
  const isOneLine = startOffsets.length === 1 && !restoredText.includes('\n');
  if (isOneLine) return [{ text, startOffset: 0 }];
  return startOffsets.flatMap((startOffset, index) => {
    const part = restoredText.slice(startOffset, startOffsets[index + 1]);
    return [...part.matchAll(/.+/g)].map((match) => ({
      text: match[0],
      startOffset: startOffset + match.index,
    }));
  });
}

/** Finds the headings in bold that share a line with their text: "**Fares** They rose." */
function listHeadingEndOffsets(text: string, { spans }: TextBlock, language: string): number[] {
  return listRuns(spans, ({ marks }) => marks.includes('strong')).flatMap((run) => {
    const startOffset = run[0]?.startOffset ?? 0;
    const endOffset = run.at(-1)?.endOffset ?? 0;
    const heading = text.slice(startOffset, endOffset).trim();
    const nextText = text.slice(endOffset, endOffset + NEXT_TEXT_LENGTH).replace(/^ ?["“„]?/, '');
    const isHeading =
      // "I" has a capital everywhere.
      /^(?!I\b)[A-ZÀ-ÞЀ-Я]/.test(nextText) &&
      SENTENCE_START_PATTERN.test(text.slice(Math.max(0, startOffset - 2), startOffset)) &&
      UNPUNCTUATED_HEADING_PATTERN.test(heading) &&
      !hasOpenEnding(heading, language) &&
      (startsWithOpeningWord(nextText, language) || LABEL_PATTERN.test(heading));
    return isHeading ? endOffset : [];
  });
}
