import { hasClosingAppeal } from './matchBoilerplate';
import { getQuoteId, type Paragraph } from './paragraphs';

const CLOSING_PARAGRAPH_COUNT = 3;
/** In a shorter story, the appeal may be the point. */
const MIN_BODY_PARAGRAPH_COUNT = 3;
const MAX_APPEAL_LENGTH = 320;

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
