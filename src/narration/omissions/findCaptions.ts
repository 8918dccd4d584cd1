import { type Block, listImages } from '../../articles/blocks';
import { buildComparisonKey } from '../buildComparisonKey';
import { isHeading, isItalic, type Paragraph } from './paragraphs';

const MAX_CAPTION_LENGTH = 300;
const MAX_UNCREDITED_CAPTION_LENGTH = 120;
const CREDIT_PATTERN =
  /©|\b(?:photo|image|pic|picture|screenshot|illustration|credit|foto|grafik|bild|bildrechte|quelle|source)s?:|\b(?:getty images|shutterstock|unsplash|pixabay|pexels|istock|wikimedia commons|courtesy of)\b|\((?:from )?(?:left|right|above|pictured|v\. ?l\.|links|rechts)[^)]{0,12}\)|^(?:photo|image)s? from \S+$|^(?:above|pictured|(?:from |top |bottom )?left(?: to right)?)[:,]/i;
const FIGURE_LABEL_PATTERN = /^(?:fig(?:ure|ura|\.)|abb(?:ildung|\.)|chart|exhibit) ?#?\d+[.:] /i;
/** Five words or more in sentence case, without punctuation. A heading is often a question. */
const PLAIN_CAPTION_PATTERN = /^(?!Wh|How)[A-Z][a-z]*(?: [A-Za-z-]+){3,} [a-z-]+$/;
/** A line under a picture among the first blocks is the standfirst. */
const HEADER_BLOCK_COUNT = 4;
/** Chinese and Japanese have no italics, so a caption is a short line without a full stop. */
const UNSPACED_CAPTION_PATTERN = /^(?=.*[\u3040-\u9fff])[^。！？：]{1,50}$/;

/** Finds the captions that their author wrote as a paragraph under the picture. */
export function findCaptions(paragraphs: Paragraph[], blocks: Block[]): Paragraph[] {
  return paragraphs.filter(({ block, blockIndex, key }) => {
    const { text } = block;
    if (text.length > MAX_CAPTION_LENGTH) return false;
    if (FIGURE_LABEL_PATTERN.test(text)) return true;
    const previous = blocks[blockIndex - 1];
    const [image] = previous && previous.type !== 'text' ? listImages([previous]) : [];
    if (!image) return false;
    if (isHeading(block) || block.containers.length > 0) return false;
    const introduction = blocks[blockIndex - 2];
    const interruptsProse =
      blockIndex >= HEADER_BLOCK_COUNT &&
      blocks[blockIndex + 1]?.type === 'text' &&
      introduction?.type === 'text' &&
      /[.:]$/.test(introduction.text);
    return (
      (interruptsProse &&
        text.length <= MAX_UNCREDITED_CAPTION_LENGTH &&
        PLAIN_CAPTION_PATTERN.test(text)) ||
      key === buildComparisonKey(image.caption.text) ||
      CREDIT_PATTERN.test(text) ||
      UNSPACED_CAPTION_PATTERN.test(text) ||
      (text.length <= MAX_UNCREDITED_CAPTION_LENGTH &&
        !/^["“„«]|[!?:]$/.test(text) &&
        isItalic(block))
    );
  });
}
