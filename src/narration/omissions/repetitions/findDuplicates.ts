import { uniqBy } from 'es-toolkit/array';
import type { TextBlock } from '../../../articles/blocks';
import {
  findIntroducedIndexes,
  isHeading,
  isInList,
  listRuns,
  type Paragraph,
} from '../paragraphs';

/** A shorter text, such as a refrain or a label in a series, is repeated on purpose. */
const MIN_REPEATED_KEY_LENGTH = 60;
/** A shorter run, such as the features that two products share, is a copy only next to its original. */
const MIN_SECTION_KEY_LENGTH = 800;
/** A subtitle can stand between a heading and its copy. */
const MAX_HEADING_DISTANCE = 2;

/** Each item of a series has its question, or its fact after a label. */
function isTemplateField({ text, spans }: TextBlock): boolean {
  return spans.every(({ href }) => href === null) && /^[^.:]{3,30}: |\?$/.test(text);
}

/** "Sunk." after "Sunk?" */
function isReply(block: TextBlock, previous: TextBlock): boolean {
  return /\?\W?$/.test(previous.text) && /[.!]\W?$/.test(block.text);
}

/** Finds the paragraphs that repeat an earlier one, except after a colon or a repeated label. */
export function findDuplicates(paragraphs: Paragraph[]): Paragraph[] {
  const earlierKeys = new Set<string>();
  const introducedIndexes = findIntroducedIndexes(paragraphs);
  let followsRepeatedLabel = false;
  return paragraphs.filter(({ block, blockIndex, key }, index) => {
    const isRepeated = earlierKeys.has(key);
    const isIntroduced =
      followsRepeatedLabel ||
      introducedIndexes.has(blockIndex) ||
      (isRepeated && isTemplateField(block));
    const isLongRepetition = isRepeated && key.length >= MIN_REPEATED_KEY_LENGTH && !isIntroduced;
    followsRepeatedLabel = isRepeated && !isLongRepetition;
    const previous = paragraphs[index - 1];
    // Two quantities or scores in a row can be equal.
    const isImmediateRepetition =
      key === previous?.key && !/^\d/.test(key) && !isReply(block, previous.block);
    const isEchoedHeading =
      isHeading(block) &&
      /[.?!]$/.test(block.text) &&
      paragraphs[index + 1]?.block.text.startsWith(`${block.text} `);
    earlierKeys.add(key);
    return !isInList(block) && (isLongRepetition || isImmediateRepetition || isEchoedHeading);
  });
}

/** Finds the headings that another in the same stack has too, as "Ayr" next to "2. Ayr". */
export function findDoubledHeadings(paragraphs: Paragraph[]): Paragraph[] {
  return listRuns(paragraphs, ({ block }) => isHeading(block)).flatMap((stack) =>
    stack.filter(({ key }, index) => {
      const previous = stack.slice(Math.max(0, index - MAX_HEADING_DISTANCE), index);
      const following = stack.slice(index + 1, index + 1 + MAX_HEADING_DISTANCE);
      return [...previous, ...following.filter((other) => other.key !== key)].some(
        (other) => other.key === key || other.key.replace(/^\d+/, '') === key,
      );
    }),
  );
}

/** Finds the later copies of a run of paragraphs, which a page has once for each screen size. */
export function findRepeatedSections(paragraphs: Paragraph[]): Paragraph[] {
  const joinKeys = (run: Paragraph[]): string => run.map(({ key }) => key).join('');
  const storyKey = joinKeys(paragraphs);
  const originals = new Set(uniqBy(paragraphs, ({ key }) => key));
  // Two plans or variants can have the same content, each under a heading of its own.
  const sectionStarts = new Set(
    paragraphs.filter((_, index) => (paragraphs[index - 1]?.block.tag ?? 'p') !== 'p'),
  );
  return listRuns(paragraphs, (paragraph) => !originals.has(paragraph))
    .filter((run) => {
      const runKey = joinKeys(run);
      if (runKey.length < MIN_REPEATED_KEY_LENGTH) return false;
      const isVariant = run[0] !== undefined && sectionStarts.has(run[0]);
      if (isVariant || runKey.length < MIN_SECTION_KEY_LENGTH) {
        return storyKey.includes(runKey + runKey);
      }
      return storyKey.indexOf(runKey) < storyKey.lastIndexOf(runKey);
    })
    .flat();
}
