import { difference, dropRightWhile, takeRightWhile, takeWhile } from 'es-toolkit/array';
import { countWords } from '../../../utils/countWords';
import { isHeading, isInList } from '../paragraphs';
import { isSelfPraise } from './isPromotion';
import {
  type Candidate,
  hasPhrase,
  isButton,
  isClosing,
  isDigression,
  isIncidental,
  measureLength,
  namesPublisher,
  requireAll,
  requireAny,
  type Sentences,
} from './signals';

/** A longer section is part of the story, whatever it is about. */
const MAX_SECTION_LENGTH = 2000;
const MAX_SECTION_FRACTION = 0.35;
const MAX_SECTION_PARAGRAPH_COUNT = 20;
/** Of the story's paragraphs. Before it, only a short box is a promotion. */
const LATE_FRACTION = 0.6;
const MAX_BOX_LENGTH = 500;
const MIN_CONCLUSION_LENGTH = 140;
const MIN_PUBLISHER_FRACTION = 0.5;
const MIN_UNANNOUNCED_FRACTION = 0.7;
const NUMBERED_HEADING_PATTERN = /^(?:\w+ )?#?\d/;
const MIN_SLOGAN_WORD_COUNT = 4;

const addressesCustomer = requireAll(
  hasPhrase('reader'),
  requireAny(isClosing, namesPublisher, hasPhrase('products')),
);

const isSalesHeading = requireAny(namesPublisher, hasPhrase('publisher'), hasPhrase('headings'));

/** Finds the sentences of sections such as "Why choose us?", given the `promotions` in `paragraphs`. */
export function findPromotionalSections(
  paragraphs: Sentences[],
  promotions: ReadonlySet<Candidate>,
): Candidate[] {
  const maxLength = Math.min(
    MAX_SECTION_LENGTH,
    measureLength(paragraphs.flat()) * MAX_SECTION_FRACTION,
  );

  return paragraphs.flatMap((heading, index) => {
    if (!isSectionHeading(heading[0]) || heading.some(hasPhrase('conclusions'))) return [];
    const following = paragraphs.slice(index + 1, index + 1 + MAX_SECTION_PARAGRAPH_COUNT);
    const body = listSectionBody(heading[0], following);
    const isLate = index >= paragraphs.length * LATE_FRACTION;
    const lengthLimit = Math.min(maxLength, isLate ? Infinity : MAX_BOX_LENGTH);
    const pitches = heading.some((candidate) => announcesPromotion(candidate, body))
      ? listAnnouncedPitches(heading, body, promotions)
      : [selectClosingPitch(body, promotions)];
    const pitch = pitches.find((other) => measureLength(other.flat()) <= lengthLimit);
    if (!pitch?.length) return [];

    const section = takeWhile(pitch, ([first]) => !isHeading(first.block) || !resumesStory(first));
    return [...heading, ...difference(section.flat(), findConclusion(section, promotions))];
  });
}

/** A slogan often heads the story's conclusion too, which precedes or follows the pitch proper. */
function findConclusion(section: Sentences[], promotions: ReadonlySet<Candidate>): Candidate[] {
  const isProse = (candidate: Candidate): boolean =>
    !isInList(candidate.block) &&
    !isHeading(candidate.block) &&
    /[.!]$/.test(candidate.text) &&
    !isAboutPublisher(candidate, promotions);
  const opening = takeWhile(section.flat(), isProse);
  const ending = takeRightWhile(section, (sentences) => sentences.every(isProse)).flat();
  return [opening, ending].filter((part) => measureLength(part) >= MIN_CONCLUSION_LENGTH).flat();
}

/** The heading of a box is often a plain line. */
function isSectionHeading(candidate: Candidate): boolean {
  return isHeading(candidate.block) || (isButton(candidate) && hasPhrase('headings')(candidate));
}

function isAboutPublisher(candidate: Candidate, promotions: ReadonlySet<Candidate>): boolean {
  return (
    promotions.has(candidate) || namesPublisher(candidate) || hasPhrase('publisher')(candidate)
  );
}

/** Lists the parts of `body` that bear out its promotional `heading`, the longest first. */
function listAnnouncedPitches(
  heading: Sentences,
  body: Sentences[],
  promotions: ReadonlySet<Candidate>,
): Sentences[][] {
  const isStockHeading = heading.some(hasPhrase('headings'));
  const isPart = (sentences: Sentences): boolean =>
    isInList(sentences[0].block) ||
    sentences.some((candidate) => isAboutPublisher(candidate, promotions)) ||
    (isStockHeading &&
      body.length === 1 &&
      sentences.some(requireAll(isClosing, addressesCustomer)));
  const isEvidence = (candidate: Candidate): boolean =>
    promotions.has(candidate) || isSelfPraise(candidate) || addressesCustomer(candidate);

  // A box has no end tag in the text, so the story resumes under its heading.
  const section = dropRightWhile(body, (other) => !isPart(other) && !isClosing(other[0]));
  const box = takeWhile(body, (other) => !isInList(other[0].block) && other.some(isEvidence));
  return (isStockHeading ? [section, box] : [section]).filter((pitch) => {
    const prose = pitch.filter(([{ block }]) => !isHeading(block));
    return (
      pitch.flat().some(isEvidence) &&
      prose.filter(isPart).length >= prose.length * MIN_PUBLISHER_FRACTION
    );
  });
}

/** Returns `body` if it closes the story and most of its sentences are about the publisher. */
function selectClosingPitch(body: Sentences[], promotions: ReadonlySet<Candidate>): Sentences[] {
  if (!body.some(([first]) => isClosing(first))) return [];
  const candidates = body.flat();
  const hasEvidence = candidates.some(
    (candidate) => isClosing(candidate) && promotions.has(candidate) && isSelfPraise(candidate),
  );
  if (!hasEvidence) return [];
  const pitch = candidates.filter((candidate) => isAboutPublisher(candidate, promotions));
  return measureLength(pitch) >= measureLength(candidates) * MIN_UNANNOUNCED_FRACTION ? body : [];
}

/** The publisher is often an entry in its own ranking, under a number or just its name. */
export function isEntryHeading(text: string): boolean {
  return NUMBERED_HEADING_PATTERN.test(text) || countWords(text) < MIN_SLOGAN_WORD_COUNT;
}

function announcesPromotion(heading: Candidate, body: Sentences[]): boolean {
  const isQuestion = heading.text.endsWith('?');
  if (!isQuestion && NUMBERED_HEADING_PATTERN.test(heading.block.text)) return false;
  if (hasPhrase('headings')(heading)) return true;
  if (!namesPublisher(heading)) return false;
  if (hasPhrase('requests')(heading)) return true;
  const isOffTopic =
    isIncidental(heading) || (isDigression(heading) && body.some(([first]) => isClosing(first)));
  return isOffTopic && (isQuestion || !isEntryHeading(heading.text));
}

/** A summary or a question about the subject is the story's, even under a promotional heading. */
function resumesStory(subheading: Candidate): boolean {
  return (
    hasPhrase('conclusions')(subheading) ||
    (subheading.text.endsWith('?') && !isSalesHeading(subheading))
  );
}

/** A heading in bold has the tag `p`, which sorts after the others, as the lowest level. */
function listSectionBody(heading: Candidate, following: Sentences[]): Sentences[] {
  const endIndex = following.findIndex(
    ([{ block }]) => block.tag <= heading.block.tag && isHeading(block),
  );
  return endIndex >= 0 ? following.slice(0, endIndex) : following;
}
