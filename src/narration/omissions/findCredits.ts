import { takeRightWhile } from 'es-toolkit/array';
import { isItalic, LEAD_IN_PATTERN, type Paragraph } from './paragraphs';
import { readsAsProse } from './readsAsProse';

const EDGE_PARAGRAPH_COUNT = 3;
const MAX_BYLINE_LENGTH = 150;

const NAME = '(?:[A-ZÀ-Þ][^\\s,]* ){1,3}[A-ZÀ-Þ][^\\s,]+';
const BYLINE_PATTERNS = [
  // "Reviewed by Ada Marsh"
  /^(?:Written|Posted|Edited|Words|Story|Guest [Pp]ost|(?:Medically r|R)eviewed|Fact.[Cc]hecked) [Bb]y:? [A-ZÀ-Þ]/,
  // "Author: Ada Marsh"
  /^(?:(?:Authors?|Autor(?:in|a)?|Auteur|Redaktion):|(?:Ein )?(?:Gastbeitrag|Geschrieben) von) [A-ZÀ-Þ].*$/,
  // "By Ada Marsh and Tom Quay | Shipping desk"
  new RegExp(
    `^(?:[Bb]y|BY|[Vv]on|Par|Por|[Dd]i|Door):? ${NAME}(?: (?:and|und|et|y|e|en|&) ${NAME})?(?:$|(?:,| [|·•–—/(-]|\\n)[^.!?]*$)`,
  ),
  // "Last updated on 3 March 2025"
  /^(?:(?:first |last )?(?:published|posted|updated)|stand|veröffentlicht|aktualisiert)\W{1,3}(?:\S+ ){0,4}\S{0,6}20\d\d\b.{0,20}$/i,
];
/** "Disclaimer:" or "Legal notice:", unless the author speaks in person. */
const SMALL_PRINT_PATTERN = /^(?:[^.:]{0,20} )?(?:disclaimer|legal notice):(?! I\b)/i;
/** A note about the text, as opposed to the story's last words. */
const SELF_REFERENCE_PATTERN =
  /\b(?:this (?:article|post|content|column)|dieser (?:artikel|beitrag|text)|cet article|este art[ií]\w+|questo articolo|dit artikel)\b/i;
/** A quotation, a correction, advice or the author's own voice is part of the story, in italics too. */
const STORY_TEXT_PATTERN =
  /^["“„«‘]|\b(?:I|you|[Ii]ch|mir|mich|Sie)\b|[Cc]orre[cgz]|[Uu]pdat|UPDATE|earlier version|[Kk]orr(?:ektur|igiert)/;

/** Finds the lines at either end of a story that give its authors or its time of publication. */
export function findBylines(paragraphs: Paragraph[]): Paragraph[] {
  return [
    ...paragraphs.slice(0, EDGE_PARAGRAPH_COUNT),
    ...paragraphs.slice(-EDGE_PARAGRAPH_COUNT),
  ].filter(
    ({ block: { text, containers } }) =>
      text.length <= MAX_BYLINE_LENGTH &&
      containers.length === 0 &&
      !readsAsProse(text) &&
      BYLINE_PATTERNS.some((pattern) => pattern.test(text)),
  );
}

/** Finds the disclaimers after a story, and the notes in italics that are about it. */
export function findClosingNotes(paragraphs: Paragraph[]): Paragraph[] {
  const notes = takeRightWhile(
    paragraphs.slice(EDGE_PARAGRAPH_COUNT),
    ({ block }) =>
      block.containers.length === 0 && (isItalic(block) || SMALL_PRINT_PATTERN.test(block.text)),
  );
  const isIntroduced = LEAD_IN_PATTERN.test(paragraphs.at(-notes.length - 1)?.block.text ?? '');
  if (isIntroduced || notes.length > EDGE_PARAGRAPH_COUNT) return [];
  return notes.filter(
    ({ block: { text } }) =>
      SMALL_PRINT_PATTERN.test(text) ||
      (SELF_REFERENCE_PATTERN.test(text) && !STORY_TEXT_PATTERN.test(text)),
  );
}
