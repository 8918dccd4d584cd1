import { partition, takeRightWhile, takeWhile } from 'es-toolkit/array';
import { isInList, isMostlyLink, listRuns } from '../paragraphs';
import {
  type Candidate,
  endsParagraph,
  hasDeicticLink,
  isBrief,
  isButtonLink,
  hasLink,
  hasPhrase,
  isClosing,
  isOutsideBody,
  isQuestion,
  isSetApart,
  leadsToLink,
  measureLength,
  namesPublisher,
  requireAll,
  requireAny,
  type Sentences,
} from './signals';

/** A longer part of a paragraph is prose, whatever surrounds it. */
export const MAX_REMAINDER_LENGTH = 160;
const MAX_TEASER_LENGTH = 260;
/** The label of a callout says nothing without its text. */
const LABEL_PATTERN = /^(?:(?:\w+ )?(?:note|tipp?)|hinweis|bonus|p\.? ?s\.?):?$/;
const MIN_ITEM_COUNT = 2;
const MIN_LINK_FRACTION = 0.75;

const isAboutPublisher = requireAny(namesPublisher, hasPhrase('publisher'));
const isPointer = requireAny(isQuestion, hasPhrase('pointers'));
const isSlogan = requireAll(isBrief, hasPhrase('reader'), ({ text }) => text.endsWith('!'));
const isSmallPrint = requireAny(hasPhrase('notices'), hasPhrase('pageNotes'));
const isInvitation = requireAny(isQuestion, hasPhrase('requests'), hasPhrase('pointers'));
const servesPublisher = requireAny(
  namesPublisher,
  hasDeicticLink,
  hasPhrase('products'),
  hasPhrase('appeals'),
);

/** "Want to sail for less? Our pass covers every route." No sentence of it has all the evidence. */
export function isTeaser(sentences: Sentences): boolean {
  const [first] = sentences;
  return (
    isQuestion(first) &&
    first.position !== 'opening' &&
    first.block.text.length <= MAX_TEASER_LENGTH &&
    !isInList(first.block) &&
    hasPhrase('headings')(first) &&
    sentences.some(requireAny(hasLink, namesPublisher)) &&
    sentences.some(requireAny(servesPublisher, requireAll(leadsToLink, isInvitation)))
  );
}

/** Finds the other sentences of a paragraph that is mostly a promotion. */
export function findRemainder(sentences: Sentences, promotions: Set<Candidate>): Candidate[] {
  const isKept = (candidate: Candidate): boolean => !promotions.has(candidate);
  if (sentences.every(isKept)) return [];
  const [kept, omitted] = partition(sentences, isKept);
  if (kept.some(hasPhrase('exemptions'))) return [];
  const [first] = sentences;
  const noticeCount = sentences.filter(isSmallPrint).length;
  if (noticeCount > 1 && !sentences.some(isQuestion) && (isClosing(first) || !isKept(first))) {
    return kept;
  }
  const omittedLength = measureLength(omitted);

  // A disclosure is a paragraph, whereas a pointer is often appended to the author's own point.
  const isNote =
    !omitted.every(isPointer) &&
    (isSetApart(first) || (isOutsideBody(first) && kept.every(isAboutPublisher)));
  if (isNote && measureLength(kept) <= Math.min(MAX_REMAINDER_LENGTH, 2 * omittedLength)) {
    return kept;
  }

  const isBareLabel = kept.length === 1 && isKept(first) && LABEL_PATTERN.test(first.text);
  if (isBareLabel) return kept;

  const endsWithButton = omitted.some(requireAll(endsParagraph, isButtonLink));
  if (endsWithButton && kept.length === 1 && kept.every(isSlogan)) return kept;

  const following = kept.slice(takeWhile(sentences, isKept).length);
  const isOwnParagraph =
    !isKept(first) && !isInList(first.block) && !following.some(hasPhrase('dependents'));
  const setsTopic = omitted.some(servesPublisher) && (isClosing(first) || isOwnParagraph);
  if (setsTopic && measureLength(following) <= omittedLength) return following;

  const enclosed = following.slice(0, following.length - takeRightWhile(sentences, isKept).length);
  return measureLength(enclosed) <= Math.min(MAX_REMAINDER_LENGTH, omittedLength) ? enclosed : [];
}

/** Finds the lists of links that a promotion introduces, or whose items are mostly promotions. */
export function findPromotionalLists(
  paragraphs: Sentences[],
  promotions: Set<Candidate>,
): Candidate[] {
  const endsWithPromotion = (sentences: Sentences): boolean =>
    promotions.has(sentences.at(-1) ?? sentences[0]);
  const introducedIndexes = new Set(
    paragraphs.filter(endsWithPromotion).map(([{ sentence }]) => sentence.blockIndex + 1),
  );
  return listRuns(paragraphs, ([{ block }]) => isInList(block))
    .filter((items) => {
      const linkedCount = items.filter((item) => item.some(hasLink)).length;
      if (linkedCount < Math.max(MIN_ITEM_COUNT, items.length * MIN_LINK_FRACTION)) return false;
      const count = items.filter((item) => item.every((other) => promotions.has(other))).length;
      return (
        count >= Math.max(MIN_ITEM_COUNT, items.length / 2) ||
        (introducedIndexes.has(items[0]?.[0].sentence.blockIndex ?? 0) &&
          items.filter(([{ block }]) => isMostlyLink(block)).length >=
            items.length * MIN_LINK_FRACTION)
      );
    })
    .flat(2);
}
