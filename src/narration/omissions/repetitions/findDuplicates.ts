import { sumBy } from 'es-toolkit/math';
import { isHeading, isInList, LEAD_IN_PATTERN, listRuns, type Paragraph } from '../paragraphs';

/** A shorter text, such as a refrain or a reply in a dialogue, is repeated on purpose. */
const MIN_COPY_KEY_LENGTH = 60;
/** A shorter run, such as the features that two products share, is a copy only next to its original. */
const MIN_SECTION_KEY_LENGTH = 800;
/** Each entry of a series has its fact after a label, or its question. */
const TEMPLATE_FIELD_PATTERN = /^[^.:]{3,30}: |\?$/;

/** Finds the later copies of a paragraph or a section, which a page can have for each screen size. */
export function findDuplicates(paragraphs: Paragraph[]): Paragraph[] {
  const firstIndexByKey = new Map<string, number>();
  const entries = paragraphs.map((paragraph, index) => {
    const firstIndex = firstIndexByKey.get(paragraph.key) ?? index;
    firstIndexByKey.set(paragraph.key, firstIndex);
    return { paragraph, previous: paragraphs[index - 1], distance: index - firstIndex };
  });
  return listRuns(entries, ({ distance }) => distance > 0).flatMap((run) => {
    const [first] = run;
    if (!first?.previous) return [];
    const copies = run.map(({ paragraph }) => paragraph);
    const isAdjacent = first.distance <= run.length;
    const isCopy = isAdjacent ? isAdjacentCopy(copies) : isDistantCopy(copies, first.previous);
    return isCopy ? copies : [];
  });
}

function isAdjacentCopy(run: Paragraph[]): boolean {
  return (
    sumBy(run, ({ key }) => key.length) >= MIN_COPY_KEY_LENGTH ||
    run.every(({ block }) => isHeading(block))
  );
}

/** After a heading or a colon, the author repeats a text on purpose. */
function isDistantCopy(run: Paragraph[], { block: previous }: Paragraph): boolean {
  if (isHeading(previous) || LEAD_IN_PATTERN.test(previous.text)) return false;
  return (
    sumBy(run, ({ key }) => key.length) >= MIN_SECTION_KEY_LENGTH ||
    run.every(
      ({ block, key }) =>
        key.length >= MIN_COPY_KEY_LENGTH &&
        !isInList(block) &&
        !TEMPLATE_FIELD_PATTERN.test(block.text),
    )
  );
}

/** Finds the headings that a neighbour has with a number, as "Ayr" next to "2. Ayr". */
export function findDoubledHeadings(paragraphs: Paragraph[]): Paragraph[] {
  return listRuns(paragraphs, ({ block }) => block.tag !== 'p').flatMap((headings) => {
    const numberedKeys = new Set(headings.map(({ key }) => /^\d+(.*)/.exec(key)?.[1]));
    return headings.filter(({ key }) => numberedKeys.has(key));
  });
}
