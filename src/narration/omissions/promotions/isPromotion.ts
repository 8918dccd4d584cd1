import { sumBy } from 'es-toolkit/math';
import { isCallToAction } from '../matchBoilerplate';
import { getQuoteId, isInList } from '../paragraphs';
import { type Candidate, hasPhrase } from './candidate';

/** A longer sentence of each kind makes a claim of its own. */
const MAX_PROMOTION_LENGTH = 300;
const MAX_POINTER_LENGTH = 200;
const MAX_BUTTON_LENGTH = 70;
const MIN_LINK_FRACTION = 0.7;
/** The bound keeps the time linear. */
const MAX_QUOTATION_LENGTH = 1000;

/** A link such as "here" or "this post" leaves the listener with nothing. */
const DEICTIC_LINK_PATTERN =
  /\b(?:here|this (?:link|page|(?:blog )?post|article|guide)|diesem link|hier|ici|aqu[ií]|qui)\W{0,3}$/i;
/** A quotation mark at the start of a word, with none after it. */
const OPEN_QUOTATION_PATTERN = /(?:^|[\s(])(?:["“„«]|»(?! ))[^"“”„«»]*$/;
/** Dialogue in single quotation marks or after a dash. */
const DIALOGUE_PATTERN = /^[‘'—]/;

/** Whether the sentence serves the publisher and not the story. */
export function isPromotion(candidate: Candidate): boolean {
  if (candidate.text.length > MAX_PROMOTION_LENGTH) return false;
  const hasEvidence =
    isNotice(candidate) ||
    (isProminent(candidate) &&
      (hasPhrase(candidate, 'appeals') ||
        isLinkOnly(candidate) ||
        isPointer(candidate) ||
        isOffer(candidate) ||
        isPitch(candidate)));
  return hasEvidence && !isExempt(candidate);
}

/** Whether the sentence is the story's whatever else it has, as a quotation or a helpline is. */
export function isExempt(candidate: Candidate): boolean {
  const { block, sentence, linksToPublisher } = candidate;
  const precedingText = block.text.slice(0, sentence.startOffset + 1).slice(-MAX_QUOTATION_LENGTH);
  return (
    // Publishers also use a `blockquote` as a box around a link to their own pages.
    (getQuoteId(block) !== undefined && !linksToPublisher) ||
    DIALOGUE_PATTERN.test(block.text) ||
    OPEN_QUOTATION_PATTERN.test(precedingText) ||
    hasPhrase(candidate, 'exemptions')
  );
}

/** "We help you to find a mooring", or "Harbor Boats offers moorings". */
export function isSelfPraise(candidate: Candidate): boolean {
  if (candidate.isPublisherSubject) return false;
  return (
    (candidate.namesPublisher && hasPhrase(candidate, 'benefits')) ||
    (hasPhrase(candidate, 'publisher') && hasPhrase(candidate, 'pitches'))
  );
}

/** Any other sentence is prose, which spares most of a story the large patterns. */
function isProminent(candidate: Candidate): boolean {
  const { position, links, namesPublisher, isSetApart, block } = candidate;
  if (position !== 'body' || links.length > 0 || namesPublisher || isSetApart) return true;
  return (
    endsParagraph(candidate) &&
    !isInList(block) &&
    (isButton(candidate) || hasPhrase(candidate, 'publisher'))
  );
}

/** "Ada Marsh contributed to this report", or "Scroll down for the recipe". */
function isNotice(candidate: Candidate): boolean {
  const { position, isSetApart, sentence } = candidate;
  const isAtParagraphEdge = sentence.startOffset === 0 || endsParagraph(candidate);
  return (
    (position === 'closing' && candidate.hasPublisherAddress) ||
    ((position !== 'body' || isSetApart) && hasPhrase(candidate, 'notices')) ||
    (isAtParagraphEdge && hasPhrase(candidate, 'pageNotes'))
  );
}

/** "Get it at Quay Stores" or "(Review)" as a link. */
function isLinkOnly(candidate: Candidate): boolean {
  const { links, block, sentence } = candidate;
  if (!links[0]) return false;
  // As a heading or a list item, a link that starts with a verb is the title of a book or a course.
  const isTitle = block.tag !== 'p' || (isInList(block) && sentence.startOffset === 0);
  if (isTitle || !consistsOfLinks(candidate)) return false;
  const { title } = links[0];
  return /^\([^.]+$/.test(sentence.text) || (/^[A-Z]/.test(title) && isCallToAction(title));
}

/** "For more on knots, see our guide." A pointer with less evidence is a recommendation. */
function isPointer(candidate: Candidate): boolean {
  const { text, links, position, linksToPublisher, isSetApart } = candidate;
  if (text.length > MAX_POINTER_LENGTH || !hasPhrase(candidate, 'pointers')) return false;
  const namesProduct = hasPhrase(candidate, 'products');
  const promisesDetails = hasPhrase(candidate, 'details');
  if (links.length === 0) return namesProduct && (promisesDetails || position === 'closing');
  return (
    namesProduct ||
    promisesDetails ||
    isSetApart ||
    hasDeicticLink(candidate) ||
    (linksToPublisher && (text.length <= MAX_BUTTON_LENGTH || consistsOfLinks(candidate)))
  );
}

/** "Book a free demo today." A request that does not serve the publisher is the author's advice. */
function isOffer(candidate: Candidate): boolean {
  const { block, links, position, linksToPublisher, namesPublisher, isSetApart } = candidate;
  if (isInList(block) || !hasPhrase(candidate, 'requests')) return false;
  const hasTarget = links.length > 0 || isButton(candidate) || hasPhrase(candidate, 'publisher');
  const subjects = [
    namesPublisher,
    hasDeicticLink(candidate),
    hasPhrase(candidate, 'products'),
    hasTarget && hasPhrase(candidate, 'incentives'),
  ].filter(Boolean);
  const isDisplayed =
    linksToPublisher ||
    position === 'closing' ||
    isSetApart ||
    isButton(candidate) ||
    links.some(({ title }) => isCallToAction(title));
  return subjects.length >= (isDisplayed ? 1 : 2);
}

/** Unless a story ends by selling, what its publisher says of itself is mostly background. */
function isPitch(candidate: Candidate): boolean {
  const { block, position, namesPublisher, precedesPitch } = candidate;
  if (isInList(block)) return false;
  const addressesReader = hasPhrase(candidate, 'reader');
  const hasContext =
    position === 'closing' || precedesPitch
      ? addressesReader || (namesPublisher && hasPhrase(candidate, 'publisher'))
      : addressesReader && namesPublisher && position === 'body' && endsParagraph(candidate);
  return hasContext && isSelfPraise(candidate);
}

function hasDeicticLink({ links }: Candidate): boolean {
  return links.some(({ title }) => DEICTIC_LINK_PATTERN.test(title));
}

function consistsOfLinks({ links, sentence }: Candidate): boolean {
  const linkLength = sumBy(links, ({ title }) => title.length);
  return linkLength >= (sentence.endOffset - sentence.startOffset) * MIN_LINK_FRACTION;
}

function endsParagraph({ sentence, block }: Candidate): boolean {
  return sentence.endOffset >= block.text.length;
}

/** A `button` element leaves a short paragraph with no final punctuation. */
function isButton({ block: { tag, text } }: Candidate): boolean {
  return tag === 'p' && text.length <= MAX_BUTTON_LENGTH && /[\w→»›>]$/.test(text);
}
