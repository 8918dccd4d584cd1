import { getQuoteId, type Paragraph } from './paragraphs';

const EDGE_PARAGRAPH_COUNT = 5;
const MAX_BYLINE_LENGTH = 200;

// prettier-ignore
const CREDIT_LABELS = [
  '(?:(?:[Mm]edically |[Ee]xpert |[Gg]uest )?(?:[Ww]ritten|[Pp]osted|[Pp]ublished|[Rr]eviewed|[Ee]dited|[Uu]pdated|[Aa]uthored|[Tt]ranslated|[Cc]ompiled|[Ff]act.[Cc]hecked|[Ww]ords|[Ss]tory|[Tt]ext|[Pp]ost|[Pp]hotography) )[Bb]y:?',
  '(?:Author|Editor|Writer|Reviewer|Autor(?:in|a)?|Auteur|Text|Redaktion|Contributing)s?:(?!.*\\n)', '(?:Ein )?(?:Gastbeitrag|Beitrag|Artikel|Geschrieben|Verfasst|Veröffentlicht) von',
];
const NAME = '(?:[A-ZÀ-Þ][^\\s,]* ){1,3}[A-ZÀ-Þ][^\\s,]+';
const BYLINE_PATTERNS = [
  new RegExp(`^\\W?(?:${CREDIT_LABELS.join('|')}) [A-ZÀ-Þ]`),
  // A preposition, and then nothing but names, or a separator after them.
  new RegExp(
    `^(?:[Bb]y|BY|[Vv]on|Par|Por|[Dd]i|Door):? ${NAME}(?: (?:and|und|et|y|e|en|&) ${NAME})?(?:$|(?:,| [|·•–—/(-]|\\n).{0,100}[^.!?]$)`,
  ),
];
/** "Written by Ada Marsh, the novel sold poorly" credits the story's subject. */
const MAIN_CLAUSE_PATTERN =
  /, (?:it|th(?:e|is) (?:\S+ )?(?:book|novel|memoir|poem|play|film|movie|series|show|episode|song|album|game|report|study|paper|letter|bill)) /;

/** Finds the lines at either end of a story that credit its authors. */
export function findBylines(paragraphs: Paragraph[]): Paragraph[] {
  return [
    ...paragraphs.slice(0, EDGE_PARAGRAPH_COUNT),
    ...paragraphs.slice(-EDGE_PARAGRAPH_COUNT),
  ].filter(
    ({ block }) =>
      block.text.length <= MAX_BYLINE_LENGTH &&
      getQuoteId(block) === undefined &&
      BYLINE_PATTERNS.some((pattern) => pattern.test(block.text)) &&
      !MAIN_CLAUSE_PATTERN.test(block.text),
  );
}
