import { countBy, groupBy, takeWhile } from 'es-toolkit/array';
import { listLinks } from '../../articles/blocks';
import { isCallToAction } from './matchBoilerplate';
import { isHeading, isInList, isLink, type Paragraph } from './paragraphs';

const MAX_LINE_LENGTH = 80;
const MIN_RECURRENCE_COUNT = 3;
const MIN_ENDING_FRACTION = 0.3;
const MAX_SHOP_COUNT = 8;
/** A number is a fact about the item, and final punctuation makes a sentence of the author's. */
const CONTENT_PATTERN = /\d|:|(?<!\.)[.!?"”“»。！？]$/;

/** After a heading or a short label, a line is that label's value. */
const PROSE_PATTERN = /^[^]{120}|[.!]$/;

/** Finds what a template puts under each item of a roundup: buttons, status lines and shops. */
export function findRecurringWidgets(paragraphs: Paragraph[]): Paragraph[] {
  const lines = paragraphs.flatMap((line, index) =>
    line.block.text.length <= MAX_LINE_LENGTH ? { line, index } : [],
  );
  return Object.values(groupBy(lines, ({ line }) => line.key)).flatMap((occurrences) => {
    if (occurrences.length === 1) return [];
    const copies = occurrences.map(({ line }) => line);
    const buttons = copies.filter(({ block }) =>
      listLinks(block).some(({ title }) => isCallToAction(title)),
    );
    if (buttons.length > 1) return buttons;
    if (occurrences.length < MIN_RECURRENCE_COUNT) return [];

    // A line that often ends a section is not the label of what follows it.
    const endings = occurrences.filter(({ index }) => paragraphs[index + 1]?.block.tag !== 'p');
    const isStatusLine =
      endings.length >= occurrences.length * MIN_ENDING_FRACTION &&
      occurrences.every(
        ({ line: { block }, index }) =>
          PROSE_PATTERN.test(paragraphs[index - 1]?.block.text ?? '') &&
          !isHeading(block) &&
          block.containers.length === 0 &&
          !CONTENT_PATTERN.test(block.text),
      );
    if (isStatusLine) return copies;

    const shopLists = occurrences.map(({ index }) =>
      takeWhile(
        paragraphs.slice(index + 1, index + 1 + MAX_SHOP_COUNT),
        ({ block }) => isInList(block) && isLink(block),
      ),
    );
    const shopCounts = Object.values(countBy(shopLists.flat(), ({ key }) => key));
    const listsShops =
      shopLists.every(({ length }) => length > 0) &&
      shopCounts.some((count) => count >= MIN_RECURRENCE_COUNT);
    return listsShops ? [...copies, ...shopLists.flat()] : [];
  });
}
