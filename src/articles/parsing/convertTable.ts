import type { Element } from 'domhandler';
import type { Block, TableCell } from '../blocks';
import {
  findChildren,
  findDescendant,
  findDescendants,
  getIntegerAttribute,
  getText,
} from './elements';

const MAX_CELL_SPAN = 50;
/** In a table without headers, a longer cell is prose that the table only positions. */
const MAX_DATA_CELL_LENGTH = 400;

function getSpan(cell: Element, attributeName: string): number {
  return Math.min(getIntegerAttribute(cell, attributeName) || 1, MAX_CELL_SPAN);
}

function readCell(cell: Element): TableCell {
  return {
    text: getText(cell),
    isHeader: cell.name === 'th',
    columnSpan: getSpan(cell, 'colspan'),
    rowSpan: getSpan(cell, 'rowspan'),
  };
}

function isTabularData(rows: TableCell[][]): boolean {
  const cells = rows.flat();
  if (cells.some((cell) => cell.isHeader && cell.text)) return true;
  const hasColumns = rows.some((row) => row.filter((cell) => cell.text).length > 1);
  const hasProse = cells.some((cell) => cell.text.length > MAX_DATA_CELL_LENGTH);
  return rows.length > 1 && hasColumns && !hasProse;
}

/** Returns null for a layout table, whose content is ordinary text and images. */
export function convertTable(element: Element): Block | null {
  if (element.attribs.role === 'presentation' || findDescendant(element, 'table')) return null;
  const rows = findDescendants(element, 'tr')
    .map((row) => findChildren(row, 'th', 'td').map(readCell))
    .filter((row) => row.length > 0);
  if (!isTabularData(rows)) return null;
  return { type: 'table', rows, caption: getText(findChildren(element, 'caption')[0]) };
}
