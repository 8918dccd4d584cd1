import { takeRightWhile, takeWhile } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import type { Block } from '../../articles/blocks';
import { isBoxHeading, isNoteHeading } from './matchBoilerplate';
import { isHeading, isInList, type Paragraph } from './paragraphs';

/** Of the story's length. */
const MAX_NOTES_FRACTION = 0.3;
const MAX_BOX_BLOCK_COUNT = 12;
/** A press release ends with a paragraph under or after "About" and the organization's name. */
const COMPANY_HEADING_PATTERN =
  /^(?:About|ABOUT|Über|À propos d[eu]|Acerca de|Sobre|Over|Informazioni su) (?:(?:the|d(?:en|ie|as)|[eo]l|la|[oa]) )?(?!Th(?:e|is|at|ose) |To )((?:[A-ZÀ-Þ]|[a-z]+[A-Z\d])[\wÀ-ÿ&-]+)[^\s:]*(?: (?:of|for|für|und|and|de|[A-ZÀ-Þ&][^\s?:]*)){0,6}(?::|$)/;
/** The description of a place or another topic defines it, locates it or tells its history. */
const TOPIC_DESCRIPTION_PATTERN =
  /^\s?(?:[A-ZÀ-Þ]\S* ){1,4}(?:was(?! (?:founded|established|formed|launched|created|born))|has had|lies|liegt|ist? (?:\S+ ){1,4}(?:(?:city|town|village|island|capital|region|disease|species)(?=[,.]| (?:of|in|on|off|near|with|that) )|\S*[Ss]tadt|Insel))[ ,.]/;
/** These head a topic of the story too, such as an app's contacts. */
const AMBIGUOUS_HEADING_PATTERN = /^(?:contacts|who we are)$/i;
/** A sentence with no name, number or address. */
const PLAIN_SENTENCE_PATTERN = /^[A-Z][a-z ,'’-]+\.(?: |$)/;
const MAX_NAME_OFFSET = 60;
/** Where a box has no end mark, a paragraph without one of these is the story resuming. */
const FIRST_PERSON_PATTERN = /\b(?:we|our|us|wir|uns\w*)\b/i;

/** Finds the sections late in a story that are about its author, its publisher or its sponsor. */
export function findNoteSections(paragraphs: Paragraph[]): Paragraph[] {
  const maxLength = sumBy(paragraphs, ({ key }) => key.length) * MAX_NOTES_FRACTION;
  let remainingLength = 0;
  const ending = takeRightWhile(
    paragraphs,
    ({ key }) => (remainingLength += key.length) <= maxLength,
  );
  // Each entry of a roundup can have such a heading.
  const isRoundup = once(() =>
    paragraphs
      .slice(0, -ending.length)
      .some(({ block }) => isHeading(block) && COMPANY_HEADING_PATTERN.test(block.text)),
  );
  // A heading in bold has the tag `p`, which sorts after the others, as the lowest level.
  let sectionTag: string | undefined;
  return ending.filter(({ block }, index) => {
    if (sectionTag && block.tag <= sectionTag && isHeading(block)) sectionTag = undefined;
    const [firstLine = ''] = block.text.split('\n', 1);
    const description = block.text.slice(firstLine.length) || (ending[index + 1]?.block.text ?? '');
    const startsSection =
      (introducesCompany(firstLine, description) && !isRoundup()) ||
      ((block.tag !== 'p' || !isInList(block)) &&
        isNoteHeading(firstLine) &&
        !introducesTopic(firstLine, description));
    if (startsSection) sectionTag ??= block.tag;
    return sectionTag !== undefined;
  });
}

function introducesTopic(line: string, description: string): boolean {
  return (
    AMBIGUOUS_HEADING_PATTERN.test(line) &&
    PLAIN_SENTENCE_PATTERN.test(description) &&
    !FIRST_PERSON_PATTERN.test(description)
  );
}

function introducesCompany(line: string, description: string): boolean {
  const [heading, name] = COMPANY_HEADING_PATTERN.exec(line) ?? [];
  if (!heading || !name || TOPIC_DESCRIPTION_PATTERN.test(description)) return false;
  const isRunIn = heading.length < line.length && /^(?:About|Über)/.test(heading);
  return (
    isRunIn || description.slice(0, MAX_NAME_OFFSET).toLowerCase().includes(name.toLowerCase())
  );
}

/** Finds the sponsors' messages, the testimonials and the boxes such as "Why you can trust us". */
export function findBoxes(paragraphs: Paragraph[], blocks: Block[]): Paragraph[] {
  return paragraphs.flatMap((heading, index) => {
    if (!isHeading(heading.block) || !isBoxHeading(heading.block.text)) return [];
    const startIndex = heading.blockIndex + 1;
    const { length: blockCount } = takeWhile(
      blocks.slice(startIndex, startIndex + MAX_BOX_BLOCK_COUNT),
      (block) => block.type !== 'divider' && (block.type !== 'text' || block.tag === 'p'),
    );
    const section = paragraphs
      .slice(index + 1, index + 1 + blockCount)
      .filter(({ blockIndex }) => blockIndex < startIndex + blockCount);
    const isEnclosed = blocks[startIndex + blockCount]?.type === 'divider';
    const box = takeWhile(
      section,
      ({ block }, offset) =>
        offset === 0 ||
        isEnclosed ||
        block.containers.length > 0 ||
        FIRST_PERSON_PATTERN.test(block.text),
    );
    const isMinor = box.length <= paragraphs.length * MAX_NOTES_FRACTION;
    return isMinor ? [heading, ...box] : [];
  });
}
