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
/** The publisher is often an entry in its own ranking, under a number or just its name. */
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
  const isEvidence = (candidate: Candidate): boolean =>
    promotions.has(candidate) ||
    isSelfPraise(candidate) ||
    (isClosing(candidate) && namesPublisher(candidate) && hasPhrase('reader')(candidate));
  const isAboutPublisher = (candidate: Candidate): boolean =>
    promotions.has(candidate) ||
    isInList(candidate.block) ||
    namesPublisher(candidate) ||
    hasPhrase('publisher')(candidate);

  return paragraphs.flatMap((heading, index) => {
    if (!isHeading(heading[0].block) || !heading.some(announcesPromotion)) return [];
    // A box has no end tag in the text, so the story resumes under its heading.
    const body = dropRightWhile(
      listSectionBody(
        heading[0],
        paragraphs.slice(index + 1, index + 1 + MAX_SECTION_PARAGRAPH_COUNT),
      ),
      (sentences) => !sentences.some(isAboutPublisher) && !isClosing(sentences[0]),
    );
    const prose = body.filter(([{ block }]) => !isHeading(block));
    const isLate = index >= paragraphs.length * LATE_FRACTION;
    const isPromotional =
      measureLength(body.flat()) <= Math.min(maxLength, isLate ? Infinity : MAX_BOX_LENGTH) &&
      body.flat().some(isEvidence) &&
      prose.filter((sentences) => sentences.some(isAboutPublisher)).length >=
        prose.length * MIN_PUBLISHER_FRACTION;
    return isPromotional ? [...heading, ...body.flat()] : [];
  });
}

function announcesPromotion(heading: Candidate): boolean {
  if (NUMBERED_HEADING_PATTERN.test(heading.block.text)) return false;
  if (hasPhrase('headings')(heading)) return true;
  if (!namesPublisher(heading)) return false;
  return (
    hasPhrase('requests')(heading) ||
    (isDigression(heading) && countWords(heading.text) >= MIN_SLOGAN_WORD_COUNT)
  );
}

/** A heading in bold has the tag `p`, which sorts after the others, as the lowest level. */
function listSectionBody(heading: Candidate, following: Sentences[]): Sentences[] {
  const endIndex = following.findIndex(
    ([{ block }]) => block.tag <= heading.block.tag && isHeading(block),
  );
  return endIndex >= 0 ? following.slice(0, endIndex) : following;
}
