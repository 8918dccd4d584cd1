import { takeRightWhile, takeWhile } from 'es-toolkit/array';
import { getQuoteId, isItalic, LEAD_IN_PATTERN, type Paragraph } from './paragraphs';

const CLOSING_PARAGRAPH_COUNT = 3;
/** In a shorter story, the note may be the point. */
const MIN_BODY_PARAGRAPH_COUNT = 3;
/** A shorter line in italics can be the story's last words. */
const MIN_NOTE_LENGTH = 60;
const COMMENT_HEADING_PATTERN =
  /^\d+ (?:(?:(?:user|reader|customer) reviews|comments|kommentare|commentaires|coment[aá]rios|commenti|reacties)(?:$| (?:for|on|zu|sur|en|su|op) | to [“"])|(?:thoughts|responses|replies|antworten) (?:on|to|zu) [“„"])/i;
const SMALL_PRINT_PATTERN = /^(?:\*\S|(?:[^.:]{0,20} )?(?:disclaimer|disclosure):)/i;
/** A quotation, a correction or the author's own voice is part of the story, in italics too. */
const STORY_TEXT_PATTERN =
  /^["“„«‘]|\b(?:I|you|[Ii]ch|mir|mich)\b|[Cc]orrect|[Uu]pdate|[Kk]orr(?:ektur|igiert)/;

/** A note that has no link names a person, has a second sentence, or speaks of the text. */
const CREDIT_PATTERN =
  /^(?:[A-ZÀ-Þ]\S+ ){2}|(?:[.!?:]| by| to) [A-ZÀ-Þ¡¿]|\b(?:article|content|information|interview|post|story)\b/;
/** A date or the first person marks a note too, except in the past tense, in which the story is told. */
const ANNOUNCEMENT_PATTERN = /^(?!.* (?:was|were|had) ).*(?:\d|\b(?:[Ww]e|[Oo]ur)\b)/s;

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
      (SMALL_PRINT_PATTERN.test(block.text) ||
        (!STORY_TEXT_PATTERN.test(block.text) &&
          (block.spans.length > 1 ||
            CREDIT_PATTERN.test(block.text) ||
            ANNOUNCEMENT_PATTERN.test(block.text)))),
  );
}

/** Finds the readers' comments, from the heading that counts them to the end of its section. */
export function findCommentSection(paragraphs: Paragraph[]): Paragraph[] {
  const headingIndex = paragraphs.findIndex(
    ({ block }, index) =>
      index >= MIN_BODY_PARAGRAPH_COUNT &&
      block.tag !== 'p' &&
      COMMENT_HEADING_PATTERN.test(block.text),
  );
  const [heading, ...following] = headingIndex < 0 ? [] : paragraphs.slice(headingIndex);
  return heading
    ? [heading, ...takeWhile(following, ({ block }) => block.tag > heading.block.tag)]
    : [];
}
