import { EMPTY_TEXT, type TableCell } from './blocks';
import { isRightToLeft } from './isRightToLeft';

export interface PositionedCell extends TableCell {
  columnIndex: number;
}

export interface TableColumn {
  /** The length of the column's longest line, after wrapping. */
  characterCount: number;
  /** Whether no data cell holds anything but an amount. */
  isNumeric: boolean;
}

export interface TableLayout {
  /** Each row has some text, and covers every column. */
  rows: PositionedCell[][];
  columns: TableColumn[];
  isRightToLeft: boolean;
}

/** Longer lines wrap. The lower limit fits two columns on a phone without scrolling. */
const MAX_LINE_LENGTH = 21;
const MAX_TWO_COLUMN_LINE_LENGTH = 13;
const AMOUNT_PATTERN = /^\P{L}*(?:\d\s?\p{L}{1,3})?$/u;

function createEmptyCell(columnIndex: number, columnSpan: number): PositionedCell {
  return { ...EMPTY_TEXT, isHeader: false, rowSpan: 1, columnIndex, columnSpan };
}

/** Positions `cells`, with an empty cell under each cell of `previousRow` that spans this row. */
function positionCells(cells: TableCell[], previousRow: PositionedCell[]): PositionedCell[] {
  const spanningCells = new Map(
    previousRow.filter((cell) => cell.rowSpan > 1).map((cell) => [cell.columnIndex, cell]),
  );
  const row: PositionedCell[] = [];

  function continueSpans(): void {
    let cellAbove = spanningCells.get(countColumns(row));
    while (cellAbove) {
      row.push({ ...cellAbove, ...EMPTY_TEXT, rowSpan: cellAbove.rowSpan - 1 });
      cellAbove = spanningCells.get(countColumns(row));
    }
  }

  continueSpans();
  for (const cell of cells) {
    row.push({ ...cell, columnIndex: countColumns(row) });
    continueSpans();
  }
  return row;
}

function countColumns(row: PositionedCell[]): number {
  const lastCell = row.at(-1);
  return lastCell ? lastCell.columnIndex + lastCell.columnSpan : 0;
}

function measureLongestLine(text: string): number {
  return text.split('\n').reduce((length, line) => Math.max(length, line.length), 0);
}

function measureColumns(rows: PositionedCell[][]): TableColumn[] {
  const columnCount = rows.reduce((count, row) => Math.max(count, countColumns(row)), 0);
  const maxLineLength = columnCount > 2 ? MAX_LINE_LENGTH : MAX_TWO_COLUMN_LINE_LENGTH;
  const columns = Array.from({ length: columnCount }, () => ({
    characterCount: 0,
    isNumeric: true,
  }));
  for (const { columnIndex, columnSpan, text, isHeader } of rows.flat()) {
    const column = columns[columnIndex];
    if (!column || columnSpan > 1) continue;
    const lineLength = Math.min(measureLongestLine(text), maxLineLength);
    column.characterCount = Math.max(column.characterCount, lineLength);
    column.isNumeric &&= isHeader || AMOUNT_PATTERN.test(text);
  }
  return columns;
}

/** Resolves the spans of an HTML table into a grid, which flexbox can draw row by row. */
export function layOutTable(tableRows: TableCell[][]): TableLayout {
  const rows: PositionedCell[][] = [];
  for (const cells of tableRows) rows.push(positionCells(cells, rows.at(-1) ?? []));

  const columns = measureColumns(rows);
  for (const row of rows) {
    const filledCount = countColumns(row);
    if (filledCount < columns.length) {
      row.push(createEmptyCell(filledCount, columns.length - filledCount));
    }
  }
  const rowTexts = rows.map((row) => row.map(({ text }) => text).join(''));
  return {
    rows: rows.filter((_row, index) => rowTexts[index]),
    columns,
    isRightToLeft: isRightToLeft(rowTexts.join('')),
  };
}
