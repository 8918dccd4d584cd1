import { dropRightWhile, groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { countWords } from '../../../utils/countWords';
import { isHeading, isInList } from '../paragraphs';
import { isSelfPraise } from './isPromotion';
import { type Candidate, hasPhrase, isClosing, isDigression, namesPublisher } from './signals';

/** The sentences of one block. */
type Sentences = [Candidate, ...Candidate[]];

/** A longer section is part of the story, whatever it is about. */
const MAX_SECTION_LENGTH = 2000;
const MAX_SECTION_FRACTION = 0.35;
const MAX_SECTION_PARAGRAPH_COUNT = 20;
/** Of the story's paragraphs. Before it, only a short box is a promotion. */
const LATE_FRACTION = 0.6;
const MAX_BOX_LENGTH = 500;
const MIN_PUBLISHER_FRACTION = 0.5;
const MIN_UNANNOUNCED_FRACTION = 0.7;
const NUMBERED_HEADING_PATTERN = /^(?:\w+ )?#?\d/;
const MIN_SLOGAN_WORD_COUNT = 4;

function measureLength(candidates: Candidate[]): number {
  return sumBy(candidates, ({ text }) => text.length);
}

/** Finds the sentences of sections such as "Why choose us?", given the `promotions` among `candidates`. */
export function findPromotionalSections(
  candidates: Candidate[],
  promotions: ReadonlySet<Candidate>,
): Candidate[] {
  const paragraphs = Object.values(
    groupBy(candidates, ({ sentence }) => sentence.blockIndex),
  ) as Sentences[];
  const maxLength = Math.min(MAX_SECTION_LENGTH, measureLength(candidates) * MAX_SECTION_FRACTION);

  return paragraphs.flatMap((heading, index) => {
    if (!isHeading(heading[0].block)) return [];
    const following = paragraphs.slice(index + 1, index + 1 + MAX_SECTION_PARAGRAPH_COUNT);
    const body = listSectionBody(heading[0], following);
    const pitch = heading.some(announcesPromotion)
      ? selectAnnouncedPitch(body, promotions)
      : selectClosingPitch(body.flat(), promotions);
    const isLate = index >= paragraphs.length * LATE_FRACTION;
    const isShort = measureLength(pitch) <= Math.min(maxLength, isLate ? Infinity : MAX_BOX_LENGTH);
    return pitch.length > 0 && isShort ? [...heading, ...pitch] : [];
  });
}

function isAboutPublisher(candidate: Candidate, promotions: ReadonlySet<Candidate>): boolean {
  return (
    promotions.has(candidate) || namesPublisher(candidate) || hasPhrase('publisher')(candidate)
  );
}

/** Returns the part of `body` that bears out its promotional heading, which may be nothing. */
function selectAnnouncedPitch(body: Sentences[], promotions: ReadonlySet<Candidate>): Candidate[] {
  const isPart = (sentences: Sentences): boolean =>
    isInList(sentences[0].block) ||
    sentences.some((candidate) => isAboutPublisher(candidate, promotions));
  // A box has no end tag in the text, so the story resumes under its heading.
  const pitch = dropRightWhile(body, (sentences) => !isPart(sentences) && !isClosing(sentences[0]));
  const prose = pitch.filter(([{ block }]) => !isHeading(block));
  const hasEvidence = pitch
    .flat()
    .some(
      (candidate) =>
        promotions.has(candidate) ||
        isSelfPraise(candidate) ||
        (isClosing(candidate) && hasPhrase('reader')(candidate)),
    );
  return hasEvidence && prose.filter(isPart).length >= prose.length * MIN_PUBLISHER_FRACTION
    ? pitch.flat()
    : [];
}

/** Returns `body` if it closes the story and most of its sentences are about the publisher. */
function selectClosingPitch(body: Candidate[], promotions: ReadonlySet<Candidate>): Candidate[] {
  const hasEvidence = body.some(
    (candidate) => isClosing(candidate) && promotions.has(candidate) && isSelfPraise(candidate),
  );
  if (!hasEvidence) return [];
  const pitch = body.filter((candidate) => isAboutPublisher(candidate, promotions));
  return measureLength(pitch) >= measureLength(body) * MIN_UNANNOUNCED_FRACTION ? body : [];
}

/** The publisher is often an entry in its own ranking, under a number or just its name. */
export function isEntryHeading(text: string): boolean {
  return NUMBERED_HEADING_PATTERN.test(text) || countWords(text) < MIN_SLOGAN_WORD_COUNT;
}

function announcesPromotion(heading: Candidate): boolean {
  const isQuestion = heading.text.endsWith('?');
  if (!isQuestion && NUMBERED_HEADING_PATTERN.test(heading.block.text)) return false;
  if (hasPhrase('headings')(heading)) return true;
  if (!namesPublisher(heading)) return false;
  if (hasPhrase('requests')(heading)) return true;
  return isDigression(heading) && (isQuestion || !isEntryHeading(heading.text));
}

/** A heading in bold has the tag `p`, which sorts after the others, as the lowest level. */
function listSectionBody(heading: Candidate, following: Sentences[]): Sentences[] {
  const endIndex = following.findIndex(
    ([{ block }]) => block.tag <= heading.block.tag && isHeading(block),
  );
  return endIndex >= 0 ? following.slice(0, endIndex) : following;
}
