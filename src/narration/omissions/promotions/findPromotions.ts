import { isInList } from '../paragraphs';
import { type Candidate, hasPhrase, isQuestion, measureLength, type Sentences } from './candidate';
import { isExempt, isPromotion, isSelfPraise } from './isPromotion';

/** A longer paragraph is judged sentence by sentence. */
const MAX_NOTE_LENGTH = 300;
const MIN_PROMOTION_FRACTION = 0.5;

/** Finds the promotions of one paragraph, with the sentences that make no sense without them. */
export function findPromotions(sentences: Sentences): Candidate[] {
  if (isAdvertisement(sentences)) return sentences;
  const promotions = new Set(sentences.filter(isPromotion));
  if (promotions.size === 0) return [];
  if (isPromotionalNote(sentences, promotions)) return sentences;

  const pairs = sentences.flatMap((next, index) => {
    const previous = sentences[index - 1];
    return previous ? { previous, next } : [];
  });
  for (const { previous, next } of pairs) {
    if (promotions.has(previous) && continuesPromotion(next, previous)) promotions.add(next);
  }
  for (const { previous, next } of pairs.reverse()) {
    if (promotions.has(next)) {
      if (introducesPromotion(previous)) promotions.add(previous);
    } else if (promotions.has(previous) && dependsOn(next, previous)) {
      promotions.delete(previous);
    }
  }
  return [...promotions];
}

/** "Want to sail for less? Our guide has every route." Neither sentence has all the evidence. */
function isAdvertisement(sentences: Sentences): boolean {
  const [first] = sentences;
  return (
    isQuestion(first) &&
    first.position !== 'opening' &&
    first.block.text.length <= MAX_NOTE_LENGTH &&
    !isInList(first.block) &&
    hasPhrase(first, 'headings') &&
    sentences.some(
      (other) =>
        other.namesPublisher ||
        (other.linksToPublisher && (hasPhrase(other, 'products') || hasPhrase(other, 'pointers'))),
    )
  );
}

/** Whether a short paragraph in italics or brackets is mostly `promotions`, as a disclosure is. */
function isPromotionalNote(sentences: Sentences, promotions: Set<Candidate>): boolean {
  const length = measureLength(sentences);
  // A pointer is often appended to the author's own tip.
  const notices = [...promotions].filter((other) => !hasPhrase(other, 'pointers'));
  return (
    sentences[0].isSetApart &&
    length <= MAX_NOTE_LENGTH &&
    measureLength(notices) >= length * MIN_PROMOTION_FRACTION &&
    !sentences.some(isExempt)
  );
}

function continuesPromotion(candidate: Candidate, promotion: Candidate): boolean {
  if (isExempt(candidate)) return false;
  if (hasPhrase(candidate, 'continuations')) return true;
  if (isSelfPraise(promotion) && hasPhrase(candidate, 'products')) return true;
  // After a pointer, the author resumes the story.
  if (candidate.position !== 'closing' || hasPhrase(promotion, 'pointers')) return false;
  return (
    candidate.namesPublisher ||
    hasPhrase(candidate, 'reader') ||
    (hasPhrase(candidate, 'publisher') && !hasPhrase(promotion, 'notices'))
  );
}

/** "Need a plumber?" is asked only for the promotion to answer it. */
function introducesPromotion(candidate: Candidate): boolean {
  if (isInList(candidate.block) || isExempt(candidate)) return false;
  return isQuestion(candidate) || (candidate.position === 'closing' && isSelfPraise(candidate));
}

/** Whether `candidate`, which is spoken, needs the `promotion` before it. */
function dependsOn(candidate: Candidate, promotion: Candidate): boolean {
  if (hasPhrase(promotion, 'notices') || hasPhrase(promotion, 'pageNotes')) return false;
  if (promotion.position !== 'closing' && isSelfPraise(promotion)) return true;
  const statesTopic = promotion.sentence.startOffset === 0 && !hasPhrase(promotion, 'appeals');
  return statesTopic || hasPhrase(candidate, 'dependents');
}
