import { meanBy, sumBy } from 'es-toolkit/math';
import { listLinks, type TextBlock } from '../../articles/blocks';
import { countWords } from '../../utils/countWords';
import {
  isHeading,
  isInList,
  isLink,
  isMostlyLink,
  LEAD_IN_PATTERN,
  listRuns,
  type Paragraph,
} from './paragraphs';

/** A story with less text outside its links, such as a reading list, consists of those links. */
const MIN_PROSE_FRACTION = 0.7;
/** A shorter link is the name of a product or a place. */
const MIN_HEADLINE_WORD_COUNT = 5;
const MIN_MENU_LINK_COUNT = 3;
const MAX_MENU_LABEL_LENGTH = 30;
const MAX_INTRODUCTION_LENGTH = 120;
const MAX_TITLE_LENGTH = 120;
const READING_LEAD_IN_PATTERN =
  /\b(?:articles|guides|posts|stories|read on|artikel|beiträge|artículos|articoli|artigos|artikelen)\b[^.:]{0,40}:$/i;
const FURTHER_READING_PATTERN =
  /\b(?:more|related|other|read(?:ing)?|articles|posts|stories|resources|mehr|weitere|lesen|aussi|lire|también|más|anche|também|mais|ook|meer)\b/i;

/** Finds the menus and the lists of other stories within prose, with the line that introduces them. */
export function findLinkLists(paragraphs: Paragraph[]): Paragraph[] {
  const proseLength = sumBy(paragraphs, ({ block, key }) => (isLink(block) ? 0 : key.length));
  if (proseLength < sumBy(paragraphs, ({ key }) => key.length) * MIN_PROSE_FRACTION) return [];
  const previousByParagraph = new Map(
    paragraphs.map((paragraph, index) => [paragraph, paragraphs[index - 1]]),
  );

  const lists = listRuns(paragraphs, ({ block }) => isInList(block)).flatMap((list) => {
    const previous = list[0] && previousByParagraph.get(list[0]);
    if (previous ? isReadingList(list, previous.block) : isQuestionMenu(list)) return list;
    if (!list.every(({ block }) => isLink(block))) return [];
    if (previous && (isHeading(previous.block) || LEAD_IN_PATTERN.test(previous.block.text))) {
      const { text } = previous.block;
      return text.length <= MAX_INTRODUCTION_LENGTH && FURTHER_READING_PATTERN.test(text)
        ? [previous, ...list]
        : [];
    }
    return meanBy(list, ({ block }) => countWords(block.text)) >= MIN_HEADLINE_WORD_COUNT
      ? list
      : [];
  });
  return [
    ...lists,
    ...findTeaserRuns(paragraphs),
    ...paragraphs.filter(({ block }) => isMenu(block)),
  ];
}

function isTitle({ text }: TextBlock): boolean {
  return text.length <= MAX_TITLE_LENGTH && !text.endsWith('.');
}

/** Whether `list` is the titles of other stories, of which some may have lost their links. */
function isReadingList(list: Paragraph[], leadIn: TextBlock): boolean {
  return (
    READING_LEAD_IN_PATTERN.test(leadIn.text.slice(-MAX_INTRODUCTION_LENGTH)) &&
    list.every(({ block }) => isTitle(block)) &&
    list.filter(({ block }) => isMostlyLink(block)).length >= list.length / 2
  );
}

/** Whether `list`, which opens its story, is a widget's questions without their answers. */
function isQuestionMenu(list: Paragraph[]): boolean {
  return list.length >= MIN_MENU_LINK_COUNT && list.every(({ block }) => block.text.endsWith('?'));
}

/** Finds the runs of linked headlines that have at most a line, such as a publisher, under each. */
function findTeaserRuns(paragraphs: Paragraph[]): Paragraph[] {
  const isHeadline = (paragraph: Paragraph | undefined): boolean =>
    paragraph !== undefined && paragraph.block.tag !== 'p' && isLink(paragraph.block);
  return listRuns(
    [...paragraphs.entries()],
    ([index, paragraph]) =>
      isHeadline(paragraph) ||
      (isHeadline(paragraphs[index - 1]) &&
        paragraph.block.tag === 'p' &&
        isTitle(paragraph.block)),
  ).flatMap((entries) => {
    const run = entries.map(([, paragraph]) => paragraph);
    const headlines = run.filter(isHeadline);
    const isTeaserRun =
      headlines.length > MIN_MENU_LINK_COUNT &&
      meanBy(headlines, ({ block }) => countWords(block.text)) >= MIN_HEADLINE_WORD_COUNT &&
      // Numbered headings are the story's own ranking.
      !headlines.some(({ block }) => /^\d+[.)]/.test(block.text));
    return isTeaserRun ? run : [];
  });
}

/** As in "Jump to: Fares | Piers | Weather". */
function isMenu(block: TextBlock): boolean {
  if (isInList(block) || !/[|•·]/.test(block.text)) return false;
  const links = listLinks(block);
  const labelLength = links[0]?.startOffset ?? 0;
  const spans = block.spans.filter(({ startOffset }) => startOffset >= labelLength);
  return (
    links.length >= MIN_MENU_LINK_COUNT &&
    labelLength <= MAX_MENU_LABEL_LENGTH &&
    isLink({ ...block, spans })
  );
}
