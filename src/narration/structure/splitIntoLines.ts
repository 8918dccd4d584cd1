import type { FormattedSpan, TextBlock } from '../../articles/blocks';
import { listRuns } from '../omissions/paragraphs';
import { startsWithOpeningWord } from '../sentences/openingWords';
import { hasOpenEnding } from '../sentences/textEndings';

/** A part of a block that no sentence crosses. */
interface Line {
  text: string;
  startOffset: number;
}

const CONTEXT_LENGTH = 100;

/** What precedes a sentence. */
const SENTENCE_START_PATTERN = /^$|[.!?] $|\n$/;
/** A short text with no final punctuation, after which the voice would not pause. */
const UNPUNCTUATED_HEADING_PATTERN = /^(?=.*[A-Za-zÀ-ӿ]{2}).{1,100}[\wÀ-ӿ][)"”“]?$/;
/** The title of a box, or a numbered one that is longer than a name. */
const LABEL_PATTERN =
  /^(?:note|(?:pro )?tipp?|hint|warning|caution|summary|conclusion|verdict|hinweis|achtung|fazit|remarque|astuce|nota)$|^\d\d?[.)](?: \S+){4}/i;
/**
 * The space in "Night ferry The bar is open", where a feed has stripped the tags around a heading.
 * After a short word or one such as "called", the capital is that of a title.
 */
const STRIPPED_BREAK_PATTERN =
  / (Th(?:e|ere|ese|ey|is)|Our|We)(?=(?:['’][a-z]+)? [a-z]+ [a-z]+ [a-z])(?<=\w{4} \w+)(?<!(?:book|novel|essay|poem|song|album|film|called|named|titled|like|with|from|about|However|said|says) \w+)/g;
/** The first bullet of a list that has lost its line breaks: "Bring: - A coat - Dry socks". */
const FLATTENED_LIST_PATTERN = /(?:^|: )([-•*]) \D/;
/** A label such as "Price:". The colon may be the first character after the bold text. */
const FIELD_LABEL_PATTERN = /^ ?[A-ZÀ-Þ][^:]{1,40}: ?.?$/;
const FIELD_VALUE_PATTERN = /:[^:\n]*[\w%)] ?$/;

/** Splits `text`, which has the offsets of `block`, at its line breaks, run-in headings and fields. */
export function splitIntoLines(text: string, block: TextBlock, language: string): Line[] {
  const restoredText = restoreListLines(
    language === 'en' ? text.replace(STRIPPED_BREAK_PATTERN, '\n$1') : text,
  );
  const startOffsets = [0, ...listBreakOffsets(text, block, language)];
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

function restoreListLines(text: string): string {
  const bullet = FLATTENED_LIST_PATTERN.exec(text)?.[1];
  if (!bullet || text.includes('\n')) return text;
  const items = text.split(` ${bullet} `);
  return items.length > 2 ? items.join(`\n${bullet} `) : text;
}

function listBreakOffsets(text: string, { spans, tag }: TextBlock, language: string): number[] {
  // A heading can be a linked name and its description.
  const isNameLink = (span: FormattedSpan): boolean =>
    tag !== 'p' && span === spans[0] && span.href !== null;
  return listRuns(spans, (span) => span.marks.includes('strong') || isNameLink(span)).flatMap(
    (run) => {
      const startOffset = run[0]?.startOffset ?? 0;
      const endOffset = run.at(-1)?.endOffset ?? 0;
      const before = text.slice(Math.max(0, startOffset - CONTEXT_LENGTH), startOffset);
      const isField = FIELD_LABEL_PATTERN.test(text.slice(startOffset, endOffset + 1));
      if (isField && FIELD_VALUE_PATTERN.test(before)) return startOffset;

      const heading = text.slice(startOffset, endOffset).trim();
      const after = text.slice(endOffset, endOffset + CONTEXT_LENGTH).replace(/^ ?["“„]?/, '');
      // "I" has a capital everywhere.
      if (!/^(?!I\b)[A-ZÀ-ÞЀ-Я]/.test(after) || !SENTENCE_START_PATTERN.test(before)) return [];
      if (!UNPUNCTUATED_HEADING_PATTERN.test(heading) || hasOpenEnding(heading, language)) {
        return [];
      }
      return run.every(isNameLink) || isComplete(heading, after, language) ? endOffset : [];
    },
  );
}

/** Whether the capital that starts `after` cannot be that of a name which continues `heading`. */
function isComplete(heading: string, after: string, language: string): boolean {
  if (startsWithOpeningWord(after, language) || LABEL_PATTERN.test(heading)) return true;
  // "**Stay warm** Bring a coat", but not "**Former captain** Ann Lee".
  return (
    language === 'en' && /[)"”]$| [a-z-]{4,}$/.test(heading) && /^[A-Z][a-z]+,? [a-z\d]/.test(after)
  );
}
