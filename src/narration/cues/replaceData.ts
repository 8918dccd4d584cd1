import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import {
  type Block,
  createPlainText,
  EMPTY_TEXT,
  listLinks,
  type TableBlock,
  type TextBlock,
} from '../../articles/blocks';
import { isHeading, isMostlyLink, listRuns, type SpokenParagraph } from '../omissions/paragraphs';
import { isDataList } from './isDataList';
import { isSourceCode } from './isSourceCode';

/** A short command, or the signature that heads an entry of a manual, is said in a few words. */
const MAX_SPOKEN_CODE_LENGTH = 40;
const MAX_ROW_LENGTH = 160;
const MIN_INLINE_LINK_COUNT = 20;
/** At least twelve numbers, with no word among them. */
const NUMBER_ROW_PATTERN = /^(?:\d[\d.,]*[^A-Za-zÀ-\uffff\d.,]+){11}[^A-Za-zÀ-\uffff]*$/;

/**
 * Turns the text that is code or data into the blocks that the voice skips and names. The result's
 * `blocks` have the same indexes as `blocks`.
 */
export function replaceData(
  paragraphs: SpokenParagraph[],
  blocks: Block[],
): { paragraphs: SpokenParagraph[]; blocks: Block[] } {
  const newBlocks = [...blocks];
  const isSpoken = ({ blockIndex }: SpokenParagraph): boolean =>
    newBlocks[blockIndex]?.type === 'text';

  function hideParagraph({ block, blockIndex }: SpokenParagraph): void {
    newBlocks[blockIndex] = { type: 'note', content: block };
  }

  function replaceRun(run: SpokenParagraph[], replacement: Block | null): void {
    if (!run[0] || !replacement) return;
    run.forEach(hideParagraph);
    newBlocks[run[0].blockIndex] = replacement;
  }

  for (const run of listRuns(paragraphs, ({ block }) => isSourceCode(block))) {
    const code = listLines(run).join('\n');
    if (code.length > MAX_SPOKEN_CODE_LENGTH) replaceRun(run, { type: 'code', code });
  }
  const rowRuns = listRuns(paragraphs, (item) => isSpoken(item) && hasRows(item.block));
  const isStoryOfLists = measureLength(rowRuns.flat()) > measureLength(paragraphs) / 2;
  for (const run of rowRuns) {
    const rows = listLines(run);
    if (isDataList(rows, isStoryOfLists)) replaceRun(run, createTable(rows, 'list'));
  }
  for (const paragraph of paragraphs.filter(isSpoken)) {
    replaceRun([paragraph], convertParagraph(paragraph.block));
  }

  const prose = paragraphs.filter(isSpoken);
  return prose.length > 0 ? { paragraphs: prose, blocks: newBlocks } : { paragraphs, blocks };
}

function listLines(run: SpokenParagraph[]): string[] {
  return run.flatMap(({ block }) => {
    const rank = block.listMarker?.endsWith('.') ? `${block.listMarker} ` : '';
    return (rank + block.text).split('\n');
  });
}

function measureLength(paragraphs: SpokenParagraph[]): number {
  return sumBy(paragraphs, ({ block }) => block.text.length);
}

/** Whether `block` is a short item of a list, or short lines that are no sentences. */
function hasRows(block: TextBlock): boolean {
  const { text, listMarker } = block;
  if (listMarker === null && '.!?:…"”。：'.includes(text.slice(-1))) return false;
  return !isHeading(block) && text.split('\n').every((line) => line.length <= MAX_ROW_LENGTH);
}

/** Converts a table or a list that its author has flattened into one paragraph. */
function convertParagraph(block: TextBlock): TableBlock | null {
  if (NUMBER_ROW_PATTERN.test(block.text)) {
    return createTable(block.text.split(' '), 'table');
  }
  if (block.spans.length < MIN_INLINE_LINK_COUNT || !isMostlyLink(block)) return null;
  const titles = listLinks(block).map(({ title }) => title);
  return titles.length >= MIN_INLINE_LINK_COUNT ? createTable(titles, 'list') : null;
}

/** A list is a table with one column, and a grid has a label and a value in each row. */
function createTable(texts: string[], kind: 'table' | 'list'): TableBlock {
  const cells = texts.map((text) => ({
    ...createPlainText(text),
    isHeader: false,
    columnSpan: 1,
    rowSpan: 1,
  }));
  return { type: 'table', rows: chunk(cells, kind === 'list' ? 1 : 2), caption: EMPTY_TEXT };
}
