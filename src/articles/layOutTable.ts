import type { TableCell } from './blocks';

export interface PositionedCell extends TableCell {
  columnIndex: number;
}

export interface TableColumn {
  /** The length of the column's longest cell. */
  characterCount: number;
  /** Whether no data cell holds anything but an amount. */
  isNumeric: boolean;
}

interface TableLayout {
  /** Each row covers every column. */
  rows: PositionedCell[][];
  columns: TableColumn[];
}

const AMOUNT_PATTERN = /^[^\p{L}]*$|^\P{L}*\d\s?\p{L}{1,3}$/u;

function createEmptyCell(columnIndex: number, columnSpan: number): PositionedCell {
  return { text: '', isHeader: false, rowSpan: 1, columnIndex, columnSpan };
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
      row.push({ ...cellAbove, text: '', rowSpan: cellAbove.rowSpan - 1 });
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

function measureColumns(rows: PositionedCell[][]): TableColumn[] {
  const columnCount = rows.reduce((count, row) => Math.max(count, countColumns(row)), 0);
  const columns = Array.from({ length: columnCount }, () => ({
    characterCount: 0,
    isNumeric: true,
  }));
  for (const { columnIndex, columnSpan, text, isHeader } of rows.flat()) {
    const column = columns[columnIndex];
    if (!column || columnSpan > 1) continue;
    column.characterCount = Math.max(column.characterCount, text.length);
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
  return { rows, columns };
}
