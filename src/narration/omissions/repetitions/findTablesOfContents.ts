import { groupBy, partition } from 'es-toolkit/array';
import { completesSentence } from '../completesSentence';
import { isHeading, isInList, isLink, listRuns, type Paragraph } from '../paragraphs';

const MIN_CONTENTS_ITEM_COUNT = 3;

/** Finds the lists that only name the story's own headings. */
export function findTablesOfContents(paragraphs: Paragraph[]): Paragraph[] {
  const removeNumber = (key: string): string => key.replace(/^\d+/, '');
  const [items, others] = partition(paragraphs, ({ block }) => isInList(block));
  const headingKeys = new Set(
    others.filter(({ block }) => isHeading(block)).map(({ key }) => removeNumber(key)),
  );
  const namesHeading = ({ key }: Paragraph): boolean => headingKeys.has(removeNumber(key));
  const lists = Object.values(groupBy(items, ({ block }) => block.containers[0]?.id ?? 0)).filter(
    (list) => {
      const count = list.filter((item) => isLink(item.block) && namesHeading(item)).length;
      if (count < Math.max(MIN_CONTENTS_ITEM_COUNT, list.length / 2)) return false;
      return !completesSentence(list, list[0] && paragraphs[paragraphs.indexOf(list[0]) - 1]);
    },
  );
  const unmarkedLists = listRuns(others, (other) => namesHeading(other) && !isHeading(other.block));
  return [
    ...lists,
    ...unmarkedLists.filter(({ length }) => length >= MIN_CONTENTS_ITEM_COUNT),
  ].flat();
}
