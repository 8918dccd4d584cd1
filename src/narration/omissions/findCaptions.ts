import { type Block, listImages } from '../../articles/blocks';
import { countWords } from '../../utils/countWords';
import { buildComparisonKey } from '../buildComparisonKey';
import { getItemNumber, isHeading, isInList, isItalic, type Paragraph } from './paragraphs';
import { readsAsProse } from './readsAsProse';

const MAX_CAPTION_LENGTH = 300;
const MAX_UNCREDITED_CAPTION_LENGTH = 120;
const MAX_SHORT_ANSWER_WORD_COUNT = 2;
const CREDIT_PATTERN =
  /©|\b(?:photo|image|pic|picture|screenshot|illustration|credit|foto|grafik|bild|bildrechte|quelle|source)s?:(?!$)|\b(?:getty images|shutterstock|unsplash|pixabay|pexels|istock|wikimedia commons|courtesy of)\b/i;
/** In a sentence, a word in lower case precedes "courtesy of" or an agency, as in "it bought Getty Images". */
const SENTENCE_WORD_PATTERN =
  / (?!(?:photo|image|picture)s? |via |by |on |of |from |provided |von |auf )[a-z]+ $/;
/** Says where in the picture someone or something is. */
const POSITION_PATTERN =
  /\((?:from )?(?:left|right|above|pictured|v\. ?l\.|links|rechts)[^)]{0,12}\)|^(?:photo|image)s? from \S+$|^(?:above|pictured|(?:from |top |bottom )?left(?: to right)?)[:,]/i;
/** Markdown has no captions, so an author may use a quote instead. */
const PICTURE_REFERENCE_PATTERN = /\b(?:this|the above) (?:image|photo|picture|screenshot)\b/i;
const FIGURE_LABEL_PATTERN = /^(?:fig(?:ure|ura|\.)|abb(?:ildung|\.)|chart|exhibit) ?#?\d+[.:] /i;
/** "Exhibit 1: the mayor lied" is a step of an argument. A caption starts with a capital. */
const ARGUMENT_PATTERN = /^Exhibit \d+: [a-z]/;
/** Five words or more in sentence case, without punctuation, a question word or a personal pronoun. */
const PLAIN_CAPTION_PATTERN =
  /^(?!Wh|How|.*\b(?:I|[Ww]e|[Yy]ou)\b)[A-Z][a-z]*(?: [A-Za-z-]+){3,} [a-z-]+$/;
/** A line under a picture among the first blocks is the standfirst. */
const HEADER_BLOCK_COUNT = 4;
/** Chinese and Japanese have no italics, so a caption is a short line without a full stop or a final verb. */
const UNSPACED_CAPTION_PATTERN = /^(?=.*[\u3040-\u9fff])[^。！？：]{1,60}(?<![ただすねよ])$/;
/** The position in a slideshow, or the credit that a video site adds to its player. */
const PLAYER_LINE_PATTERN = /^\d\d? ?\/ ?\d\d?$| from .{2,60} on Vimeo\.?$/;
const SECTION_NUMBER_PATTERN = /^\d\d?$/;
/** A credit ends its caption. */
const MAX_CREDIT_LENGTH = 120;
const MAX_CREDITED_CAPTION_LENGTH = MAX_CAPTION_LENGTH + MAX_CREDIT_LENGTH;
/** As in "(AP Photo/Ada Marsh)", "REUTERS/Ada Marsh" and "Ada Marsh via Getty Images". */
const AGENCY_CREDIT_PATTERN =
  /(?:\((?:AP|AFP|Staff|File) [Pp]hoto|REUTERS|THE CANADIAN PRESS|EPA(?:-EFE)?) ?\/[^.]{3,60}$|(?:\/ ?| via )(?:Getty(?: Images)?|EPA|PA Wire|Shutterstock|Alamy|Unsplash)\)?$/;

/** Finds the captions that their author wrote as a paragraph under the picture. */
export function findCaptions(paragraphs: Paragraph[], blocks: Block[]): Paragraph[] {
  const captions = paragraphs.filter((paragraph) => isCaption(paragraph, blocks));
  // A page often has a second copy of a caption for its enlarged picture.
  const keyByIndex = new Map(captions.map(({ blockIndex, key }) => [blockIndex + 1, key]));
  return [
    ...captions,
    ...paragraphs.filter(({ blockIndex, key }) => keyByIndex.get(blockIndex) === key),
  ];
}

function isCaption(paragraph: Paragraph, blocks: Block[]): boolean {
  const { block, blockIndex } = paragraph;
  const { text } = block;
  if (text.length <= MAX_CAPTION_LENGTH && FIGURE_LABEL_PATTERN.test(text)) {
    return !ARGUMENT_PATTERN.test(text);
  }
  if (text.length <= MAX_CREDITED_CAPTION_LENGTH && hasAgencyCredit(text)) return true;
  const previous = blocks[blockIndex - 1];
  if (!previous || previous.type === 'text') return false;
  if (isHeading(block) || isInList(block)) return false;
  if (getItemNumber(text) !== undefined || SECTION_NUMBER_PATTERN.test(text)) return false;

  const [image] = listImages([previous]);
  if (!image) {
    const isLabel = isItalic(block) && /[^.!?:…"”“»]$/.test(text);
    return previous.type === 'media' && (isLabel || PLAYER_LINE_PATTERN.test(text));
  }
  if (paragraph.key === buildComparisonKey(image.caption.text)) return true;
  if (block.containers.length > 0) {
    return text.length <= MAX_UNCREDITED_CAPTION_LENGTH && PICTURE_REFERENCE_PATTERN.test(text);
  }
  if (text.length > MAX_CAPTION_LENGTH) {
    const credit = text.slice(-MAX_CREDIT_LENGTH);
    return text.length <= MAX_CREDITED_CAPTION_LENGTH && hasCredit(credit);
  }
  return (
    hasCredit(text) ||
    [POSITION_PATTERN, UNSPACED_CAPTION_PATTERN, PLAYER_LINE_PATTERN].some((pattern) =>
      pattern.test(text),
    ) ||
    (text.length <= MAX_UNCREDITED_CAPTION_LENGTH && hasCaptionForm(paragraph, blocks))
  );
}

function hasCredit(text: string): boolean {
  const match = CREDIT_PATTERN.exec(text);
  if (!match) return false;
  const isInSentence = text.endsWith('.') && SENTENCE_WORD_PATTERN.test(text.slice(0, match.index));
  return !isInSentence && !readsAsProse(text.slice(match.index + match[0].length));
}

/** Such a credit marks a caption even where the document lacks its picture. */
function hasAgencyCredit(text: string): boolean {
  return !text.endsWith('.') && AGENCY_CREDIT_PATTERN.test(text.slice(-MAX_CREDIT_LENGTH));
}

/** A line in italics, or an unpunctuated one that interrupts prose. */
function hasCaptionForm({ block, blockIndex }: Paragraph, blocks: Block[]): boolean {
  const { text } = block;
  const introduction = blocks[blockIndex - 2];
  if (isAnswer(text, introduction, blocks[blockIndex + 1])) return false;
  if (isItalic(block)) return !/^["“„«(]|[!?:]$/.test(text);
  return (
    blockIndex >= HEADER_BLOCK_COUNT &&
    blocks[blockIndex + 1]?.type === 'text' &&
    introduction?.type === 'text' &&
    /[.:]$/.test(introduction.text) &&
    PLAIN_CAPTION_PATTERN.test(text)
  );
}

/** Whether `text` answers `introduction`. The answer to a heading is usually the `next` paragraph. */
function isAnswer(text: string, introduction: Block | undefined, next: Block | undefined): boolean {
  if (introduction?.type !== 'text' || !/[?:…]$/.test(introduction.text)) return false;
  if (countWords(text) <= MAX_SHORT_ANSWER_WORD_COUNT) return true;
  const endsSection = next?.type !== 'text' || isHeading(next) || next.text.endsWith('?');
  return introduction.text.endsWith('?') && (endsSection || !isHeading(introduction));
}
