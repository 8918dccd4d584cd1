import { takeRightWhile } from 'es-toolkit/array';
import { hasClosingAppeal } from './matchBoilerplate';
import { getQuoteId, isItalic, LEAD_IN_PATTERN, type Paragraph } from './paragraphs';

const CLOSING_PARAGRAPH_COUNT = 3;
/** In a shorter story, the appeal may be the point. */
const MIN_BODY_PARAGRAPH_COUNT = 3;
const MAX_APPEAL_LENGTH = 320;
/** A shorter line in italics can be the story's last words. */
const MIN_NOTE_LENGTH = 60;
const SMALL_PRINT_PATTERN = /^(?:\*\S|(?:[^.:]{0,20} )?(?:disclaimer|disclosure):)/i;
/** A quotation, a correction or the author's own voice is part of the story, in italics too. */
const STORY_TEXT_PATTERN = /^["“„«‘]|\b(?:I|you)\b|[Cc]orrect|[Uu]pdate|[Kk]orr(?:ektur|igiert)/;

/** Finds the requests to subscribe, donate or comment, and the disclaimers, that end a story. */
export function findClosingAppeals(paragraphs: Paragraph[]): Paragraph[] {
  return paragraphs
    .slice(MIN_BODY_PARAGRAPH_COUNT)
    .slice(-CLOSING_PARAGRAPH_COUNT)
    .filter(({ block }) => {
      const isQuotation = /["“„«]/.test(block.text) || getQuoteId(block) !== undefined;
      return block.text.length <= MAX_APPEAL_LENGTH && !isQuotation && hasClosingAppeal(block.text);
    });
}

/** Finds the biographies, credits and small print that follow a story in italics or after a label. */
export function findClosingNotes(paragraphs: Paragraph[]): Paragraph[] {
  const notes = takeRightWhile(
    paragraphs.slice(MIN_BODY_PARAGRAPH_COUNT),
    ({ block }) =>
      getQuoteId(block) === undefined && (isItalic(block) || SMALL_PRINT_PATTERN.test(block.text)),
  );
  const isIntroduced = LEAD_IN_PATTERN.test(paragraphs.at(-notes.length - 1)?.block.text ?? '');
  if (isIntroduced || notes.length > CLOSING_PARAGRAPH_COUNT) return [];
  return notes.filter(
    ({ block }) =>
      block.text.length >= MIN_NOTE_LENGTH &&
      (SMALL_PRINT_PATTERN.test(block.text) || !STORY_TEXT_PATTERN.test(block.text)),
  );
}
