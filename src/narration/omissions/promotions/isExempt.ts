import { getQuoteId, isSummary } from '../paragraphs';
import {
  hasLink,
  hasPhrase,
  hasPublisherAddress,
  isClosing,
  linksToPublisher,
  requireAny,
  type Signal,
} from './signals';

const isQuoted: Signal = ({ sentence, block }) => {
  const markCount = block.text.slice(0, sentence.startOffset + 1).match(/["“”„«»]/g)?.length ?? 0;
  return markCount % 2 === 1 || block.text[sentence.startOffset] === '‘';
};

/** Publishers also use a `blockquote` as a box around a link to their own pages. */
const isInQuotation: Signal = (candidate) =>
  getQuoteId(candidate.block) !== undefined &&
  !linksToPublisher(candidate) &&
  !hasPublisherAddress(candidate);

/** "Our review has the details, but in short it is fast." */
const hasOwnClaim: Signal = (candidate) =>
  hasLink(candidate) && !isClosing(candidate) && hasPhrase('contrasts')(candidate);

/** Whether the sentence is the story's, whatever evidence of a promotion it has. */
export const isExempt = requireAny(
  isQuoted,
  isInQuotation,
  hasOwnClaim,
  ({ block }) => isSummary(block),
  hasPhrase('exemptions'),
);
