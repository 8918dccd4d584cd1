import { isHeading, isInList, LEAD_IN_PATTERN } from '../paragraphs';
import {
  findPromotionalLists,
  findRemainder,
  isTeaser,
  MAX_REMAINDER_LENGTH,
} from './findRemainders';
import { isProfile, isPromotion, isSelfPraise } from './isPromotion';
import {
  type Candidate,
  consistsOfLinks,
  hasPhrase,
  isBanner,
  isClosing,
  isOutsideBody,
  isQuestion,
  isSetApart,
  type Sentences,
} from './signals';

/** Finds the promotions, with the sentences that would make no sense without them. */
export function findPromotions(paragraphs: Sentences[]): Set<Candidate> {
  const candidates = paragraphs.flat();
  const promotions = new Set([
    ...candidates.filter(isPromotion),
    ...paragraphs.filter(isTeaser).flat(),
    ...paragraphs.filter(([first]) => isProfile(first) && isPromotion(first)).flat(),
  ]);
  if (promotions.size === 0) return promotions;
  const pairs = candidates.flatMap((next, index) => {
    const previous = candidates[index - 1];
    return previous ? { previous, next } : [];
  });

  // Each promotion is evidence against its neighbours, so the set grows forwards and then backwards.
  for (const { previous, next } of pairs) {
    if (!promotions.has(previous)) continue;
    if (isContinuation(previous, next) || isPromotionByContext(next, previous)) {
      promotions.add(next);
    }
  }
  const reversedPairs = [...pairs].reverse();
  for (const { previous, next } of reversedPairs) {
    if (!promotions.has(next)) continue;
    if (isLeadingQuestion(previous, next) || isPromotionByContext(previous, next)) {
      promotions.add(previous);
    }
  }
  for (const sentences of paragraphs) {
    for (const candidate of findRemainder(sentences, promotions)) promotions.add(candidate);
  }
  for (const candidate of findPromotionalLists(paragraphs, promotions)) promotions.add(candidate);

  for (const { previous, next } of reversedPairs) {
    if (promotions.has(previous) && !promotions.has(next) && isNeededBy(previous, next)) {
      promotions.delete(previous);
    }
  }
  return promotions;
}

function isPromotionByContext(candidate: Candidate, promotion: Candidate): boolean {
  return (
    (candidate.block === promotion.block ||
      isClosing(candidate) ||
      (isSetApart(candidate) && isSetApart(promotion))) &&
    !isHeading(candidate.block) &&
    isPromotion({ ...candidate, bordersPromotion: true })
  );
}

function isContinuation(promotion: Candidate, next: Candidate): boolean {
  if (next.block !== promotion.block) return false;
  if (isBanner(next) || (isSelfPraise(promotion) && hasPhrase('publisher')(next))) return true;
  const sharesLink = next.links.some((link) => promotion.links.includes(link));
  if ((sharesLink && consistsOfLinks(next)) || hasPhrase('continuations')(next)) return true;
  if ((isOutsideBody(next) || isSetApart(next)) && hasPhrase('notices')(promotion)) return true;
  // A request that an earlier step has removed cannot be restored for the sentence that needs it.
  const isStranded = promotion.sentence.text === '' && hasPhrase('dependents')(next);
  return (
    (isStranded || (isClosing(next) && !hasPhrase('pointers')(promotion))) &&
    (hasPhrase('reader')(next) || hasPhrase('publisher')(next))
  );
}

/** "Need a plumber?" is asked only for the promotion to answer it. */
function isLeadingQuestion(question: Candidate, promotion: Candidate): boolean {
  const { block, sentence } = question;
  if (!isQuestion(question)) return false;
  const isOwnParagraph = sentence.startOffset === 0 && block.tag === 'p' && !isInList(block);
  return (
    block === promotion.block ||
    (isOwnParagraph && isClosing(question) && hasPhrase('reader')(question))
  );
}

/** Spoken text needs its heading, its lead-in, its paragraph's topic and what it refers to. */
function isNeededBy(promotion: Candidate, next: Candidate): boolean {
  const { text, block, sentence } = promotion;
  if (next.block === block) {
    if (hasPhrase('appeals')(promotion) && !hasPhrase('continuations')(promotion)) return false;
    const isTopic =
      sentence.startOffset === 0 &&
      block.text.length - sentence.endOffset > MAX_REMAINDER_LENGTH &&
      !hasPhrase('notices')(promotion) &&
      !hasPhrase('pageNotes')(promotion);
    return (
      isTopic ||
      (isQuestion(promotion) && !isPromotion(promotion)) ||
      hasPhrase('dependents')(next) ||
      hasPhrase('continuations')(next) ||
      (!isClosing(promotion) && (isSelfPraise(promotion) || hasPhrase('continuations')(promotion)))
    );
  }
  if (next.sentence.blockIndex !== sentence.blockIndex + 1 || isBanner(promotion)) return false;
  return next.block.tag === 'p' && (block.tag !== 'p' || LEAD_IN_PATTERN.test(text));
}
