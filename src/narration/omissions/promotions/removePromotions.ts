import { difference, groupBy } from 'es-toolkit/array';
import type { Sentence } from '../../listSentences';
import { normalizeText } from '../lexicons/getPatterns';
import { isHeading, isInList, LEAD_IN_PATTERN, type SpokenParagraph } from '../paragraphs';
import { findBiographies } from './findBiographies';
import { findPromotionalSections } from './findPromotionalSections';
import { isPromotion, isSelfPraise } from './isPromotion';
import { listCandidates, type Story } from './listCandidates';
import { type Candidate, DEICTIC_LINK_PATTERN, hasLink, hasPhrase, isBanner } from './signals';

const ASIDE_PATTERN = / \([^()]{1,200}\)|(?<=\w) ?[—–;][^—–;]{1,200}(?=[.!]$)/g;

/**
 * Removes the sentences and sections in which the publisher addresses the reader on its own behalf:
 * appeals, small print, pointers to other pages, calls to action and sales pitches.
 */
export function removePromotions(paragraphs: SpokenParagraph[], story: Story): SpokenParagraph[] {
  const candidates = listCandidates(paragraphs, story);
  const promotions = findPromotions(candidates);
  const omitted = [
    ...promotions,
    ...findPromotionalSections(candidates, promotions),
    ...findBiographies(candidates),
  ];
  const spokenByBlock = groupBy(
    difference(candidates, omitted).map(removeAsides),
    ({ blockIndex }) => blockIndex,
  );

  const remaining = paragraphs.flatMap((paragraph) => {
    const sentences = spokenByBlock[paragraph.blockIndex];
    return sentences ? { ...paragraph, sentences } : [];
  });
  return remaining.length > 0 ? remaining : paragraphs;
}

/** Removes "(see our guide)" and "– read the review" from a sentence that says something else. */
function removeAsides(candidate: Candidate): Sentence {
  const { sentence, publisher } = candidate;
  if (!hasLink(candidate)) return sentence;
  const titles = candidate.links.map(({ title }) => title);
  const text = sentence.text.replace(ASIDE_PATTERN, (aside) =>
    (normalizeText(aside).search(publisher.patterns.pointers) === 0 ||
      DEICTIC_LINK_PATTERN.test(aside)) &&
    titles.some((title) => aside.includes(title))
      ? ''
      : aside,
  );
  return { ...sentence, text };
}

/** Each promotion is evidence against its neighbours, so the set grows forwards and then backwards. */
function findPromotions(candidates: Candidate[]): Set<Candidate> {
  const promotions = new Set(candidates.filter(isPromotion));
  const isPromotionByContext = (candidate: Candidate, promotion: Candidate): boolean =>
    (candidate.block === promotion.block || candidate.position === 'closing') &&
    !isHeading(candidate.block) &&
    isPromotion({ ...candidate, bordersPromotion: true });
  const pairs = candidates.flatMap((next, index) => {
    const previous = candidates[index - 1];
    return previous ? { previous, next } : [];
  });

  for (const { previous, next } of pairs) {
    if (!promotions.has(previous)) continue;
    if (isContinuation(previous, next) || isPromotionByContext(next, previous)) {
      promotions.add(next);
    }
  }
  for (const { previous, next } of pairs.reverse()) {
    if (!promotions.has(next)) {
      if (promotions.has(previous) && isNeededBy(previous, next)) promotions.delete(previous);
    } else if (isLeadingQuestion(previous, next) || isPromotionByContext(previous, next)) {
      promotions.add(previous);
    }
  }
  return promotions;
}

function isContinuation(promotion: Candidate, next: Candidate): boolean {
  if (next.block !== promotion.block) return false;
  if (isBanner(next) || (isSelfPraise(promotion) && hasPhrase('publisher')(next))) return true;
  const continuesAddress =
    next.position === 'closing' &&
    !hasPhrase('pointers')(promotion) &&
    (hasPhrase('reader')(next) || hasPhrase('publisher')(next));
  return continuesAddress || hasPhrase('continuations')(next) || hasPhrase('notices')(promotion);
}

/** "Need a plumber?" is asked only for the promotion to answer it. */
function isLeadingQuestion(question: Candidate, promotion: Candidate): boolean {
  const { text, block, sentence, position } = question;
  if (!text.endsWith('?')) return false;
  const isOwnParagraph = sentence.startOffset === 0 && block.tag === 'p' && !isInList(block);
  return (
    block === promotion.block ||
    (isOwnParagraph && position === 'closing' && hasPhrase('reader')(question))
  );
}

/** Spoken text needs its heading, its lead-in and the sentence that it refers to. */
function isNeededBy(promotion: Candidate, next: Candidate): boolean {
  const { text, block, sentence, position } = promotion;
  if (next.block === block) {
    if (hasPhrase('appeals')(promotion)) return false;
    return hasPhrase('dependents')(next) || (position !== 'closing' && isSelfPraise(promotion));
  }
  if (next.sentence.blockIndex !== sentence.blockIndex + 1 || isBanner(promotion)) return false;
  return block.tag === 'p' ? LEAD_IN_PATTERN.test(text) : next.block.tag === 'p';
}
