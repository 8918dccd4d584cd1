import { getItemNumber, isHeading, isInList } from '../paragraphs';
import { type Candidate, hasPhrase, measureLength, type Sentences } from './candidate';
import { isSelfPraise } from './isPromotion';

/** A longer section is part of the story, whatever it is about. */
const MAX_SECTION_LENGTH = 1500;
const MAX_SECTION_FRACTION = 0.3;
const MIN_PUBLISHER_FRACTION = 0.5;

interface Section {
  heading: Sentences;
  body: Sentences[];
}

/** Finds the sections such as "Why choose us?": their heading and most of their text are promotional. */
export function findPromotionalSections(
  paragraphs: Sentences[],
  promotions: ReadonlySet<Candidate>,
): Candidate[] {
  const isAboutPublisher = (candidate: Candidate): boolean =>
    promotions.has(candidate) || candidate.namesPublisher || hasPhrase(candidate, 'publisher');
  const announcesPromotion = (candidate: Candidate): boolean =>
    promotions.has(candidate) || candidate.namesPublisher || hasPhrase(candidate, 'headings');
  const isSelling = (candidate: Candidate): boolean => {
    // A section of the story can end with a pointer too.
    if (promotions.has(candidate)) {
      return candidate.position === 'closing' || !hasPhrase(candidate, 'pointers');
    }
    return isHeading(candidate.block)
      ? isAboutPublisher(candidate) && hasPhrase(candidate, 'headings')
      : hasPhrase(candidate, 'reader') && isSelfPraise(candidate);
  };

  const storyLength = measureLength(paragraphs.flat());
  const maxLength = Math.min(MAX_SECTION_LENGTH, storyLength * MAX_SECTION_FRACTION);
  return listSections(paragraphs).flatMap(({ heading, body }) => {
    if (!heading.some(announcesPromotion)) return [];
    const prose = body.flat().filter(({ block }) => !isInList(block));
    const isPromotional =
      getItemNumber(heading[0].block.text) === undefined &&
      measureLength(body.flat()) <= maxLength &&
      [...heading, ...prose].some(isSelling) &&
      measureLength(prose.filter(isAboutPublisher)) > measureLength(prose) * MIN_PUBLISHER_FRACTION;
    // The story's conclusion often has the same heading.
    const pitch = body.filter((other) => isInList(other[0].block) || other.some(isAboutPublisher));
    return isPromotional ? [...heading, ...pitch.flat()] : [];
  });
}

/** A section ends at the next heading of any level. */
function listSections(paragraphs: Sentences[]): Section[] {
  const sections: Section[] = [];
  for (const sentences of paragraphs) {
    if (isHeading(sentences[0].block)) sections.push({ heading: sentences, body: [] });
    else sections.at(-1)?.body.push(sentences);
  }
  return sections;
}
