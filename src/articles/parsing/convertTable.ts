import type { Element } from 'domhandler';
import { type Block, createPlainText, type RichText, type TableCell } from '../blocks';
import { readImage } from './convertMedia';
import {
  findChildren,
  findDescendant,
  findDescendants,
  getIntegerAttribute,
  getText,
} from './elements';
import { readRichText } from './readRichText';

const MAX_CELL_SPAN = 50;
/** Columns are not virtualized, so the cells of a wider table become paragraphs. */
const MAX_CELLS_PER_ROW = 50;
/** In a table without headers, a longer cell is prose that the table only positions. */
const MAX_DATA_CELL_LENGTH = 400;

function getSpan(cell: Element, attributeName: string): number {
  return Math.min(getIntegerAttribute(cell, attributeName) || 1, MAX_CELL_SPAN);
}

/** A cell with only an image, such as a flag or a check mark, shows its alternative text. */
function readCellText(cell: Element, baseUrl?: string): RichText {
  const content = readRichText(cell, baseUrl);
  if (content.text) return content;
  const imageElement = findDescendant(cell, 'img');
  const image = imageElement && readImage(imageElement, baseUrl);
  return createPlainText(image?.alt ?? '');
}

function readCell(cell: Element, baseUrl?: string): TableCell {
  return {
    ...readCellText(cell, baseUrl),
    isHeader: cell.name === 'th',
    columnSpan: getSpan(cell, 'colspan'),
    rowSpan: getSpan(cell, 'rowspan'),
  };
}

/** Ignores alternative text, because a table that puts images beside text is a layout table. */
function isTabularData(rows: Element[][]): boolean {
  if (rows.some((row) => row.length > MAX_CELLS_PER_ROW)) return false;
  if (rows.flat().some((cell) => cell.name === 'th' && getText(cell))) return true;
  const textRows = rows.map((row) => row.map(getText).filter(Boolean));
  const hasColumns = textRows.some((texts) => texts.length > 1);
  const hasProse = textRows.flat().some((text) => text.length > MAX_DATA_CELL_LENGTH);
  return rows.length > 1 && hasColumns && !hasProse;
}

/** Returns null for a layout table, whose content is ordinary text and images. */
export function convertTable(element: Element, baseUrl?: string): Block | null {
  if (element.attribs.role === 'presentation' || findDescendant(element, 'table')) return null;
  const cellElements = findDescendants(element, 'tr')
    .map((row) => findChildren(row, 'th', 'td'))
    .filter((row) => row.length > 0);
  if (!isTabularData(cellElements)) return null;
  const rows = cellElements.map((row) => row.map((cell) => readCell(cell, baseUrl)));
  const caption = readRichText(findChildren(element, 'caption')[0], baseUrl);
  return { type: 'table', rows, caption };
}
