import { type Block, listImages } from '../../articles/blocks';
import { countWords } from '../../utils/countWords';
import { buildComparisonKey } from '../buildComparisonKey';
import { getItemNumber, isHeading, isItalic, type Paragraph } from './paragraphs';
import { readsAsProse } from './readsAsProse';

const MAX_CAPTION_LENGTH = 400;
const MAX_UNCREDITED_CAPTION_LENGTH = 120;
const MIN_UNCREDITED_WORD_COUNT = 3;
/** A credit ends its caption. */
const MAX_CREDIT_LENGTH = 120;

/** "Figure 2: " */
const FIGURE_LABEL_PATTERN = /^(?:fig(?:ure|ura|\.)|abb(?:ildung|\.)|chart) ?#?\d+[.:] /i;
/** "(AP Photo/Ada Marsh)" or "Ada Marsh via Getty Images", which need no picture before them. */
const AGENCY_CREDIT_PATTERN =
  /(?:\((?:AP|AFP|Staff|File) [Pp]hoto|REUTERS|THE CANADIAN PRESS|EPA-EFE) ?\/[^.]{3,60}$|(?:\/ ?| via )(?:Getty(?: Images)?|PA Wire|Shutterstock|Alamy|Unsplash)\)?$/;
/** "Photo:" or "Courtesy of" after punctuation, "via Pixabay", or a copyright sign. */
const CREDIT_PATTERN =
  /©|(?:^|[.!?|–—] |[(\n])(?:(?:photo|image|picture|screenshot|illustration|credit|foto|bild|bildrechte|quelle|source)s?:(?!$)|(?:photo |image )?courtesy of)|(?:via |[(/])(?:getty images|shutterstock|unsplash|pixabay|pexels|istock|wikimedia commons)/i;
/** "(left)" or "Above:" says where in the picture someone or something is. */
const POSITION_PATTERN =
  /\((?:from )?(?:left|right|v\. ?l\.|links|rechts)\)|^(?:above|pictured|(?:from )?left to right|from left)[:,]/i;
/** The position in a slideshow, or the credit that a video site adds to its player. */
const PLAYER_LINE_PATTERN = /^1 ?\/ ?\d\d?$| from .{2,60} on Vimeo\.?$/;
/** A quotation, an aside, an exclamation, a question or a lead-in. */
const AUTHOR_VOICE_PATTERN = /^["“„«(]|[!?:]$/;

/** Finds the captions that their author wrote as a paragraph under the picture. */
export function findCaptions(paragraphs: Paragraph[], blocks: Block[]): Paragraph[] {
  return paragraphs.filter((paragraph) => {
    const { text } = paragraph.block;
    if (text.length > MAX_CAPTION_LENGTH) return false;
    return (
      FIGURE_LABEL_PATTERN.test(text) ||
      (!text.endsWith('.') && AGENCY_CREDIT_PATTERN.test(text.slice(-MAX_CREDIT_LENGTH))) ||
      describesPreviousBlock(paragraph, blocks)
    );
  });
}

function describesPreviousBlock({ block, blockIndex, key }: Paragraph, blocks: Block[]): boolean {
  const { text, containers } = block;
  const previous = blocks[blockIndex - 1];
  if (!previous || previous.type === 'text') return false;
  if (isHeading(block) || containers.length > 0 || getItemNumber(text) !== undefined) return false;
  if (PLAYER_LINE_PATTERN.test(text)) return true;

  const [image] = listImages([previous]);
  if (!image) return false;
  if (key === buildComparisonKey(image.caption.text) || endsWithCredit(text)) return true;

  const introduction = blocks[blockIndex - 2];
  const isAnswer = introduction?.type === 'text' && introduction.text.endsWith('?');
  return (
    !isAnswer &&
    image.caption.text === '' &&
    text.length <= MAX_UNCREDITED_CAPTION_LENGTH &&
    countWords(text) >= MIN_UNCREDITED_WORD_COUNT &&
    !AUTHOR_VOICE_PATTERN.test(text) &&
    (isItalic(block) || POSITION_PATTERN.test(text))
  );
}

function endsWithCredit(text: string): boolean {
  const match = CREDIT_PATTERN.exec(text);
  if (!match) return false;
  const names = text.slice(match.index + match[0].length);
  return names.length <= MAX_CREDIT_LENGTH && !readsAsProse(names);
}
