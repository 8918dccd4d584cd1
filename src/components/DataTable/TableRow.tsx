import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { PositionedCell, TableColumn, TableLayout } from '../../articles/layOutTable';
import { RichTextView } from '../RichTextView';
import { CELL_PADDING, useStyles } from './DataTable.styles';

interface TableRowProps {
  cells: PositionedCell[];
  layout: TableLayout;
  hasSeparator: boolean;
}

const CHARACTER_WIDTH = 9;

function estimateWidth(columns: TableColumn[], fontScale: number): number {
  const characterCount = sumBy(columns, (column) => column.characterCount + 1);
  return characterCount * CHARACTER_WIDTH * fontScale + columns.length * 2 * CELL_PADDING;
}

export function TableRow({ cells, layout, hasSeparator }: TableRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isHeaderRow = cells.every((cell) => cell.isHeader || !cell.text);

  function renderCell({
    isHeader,
    columnIndex,
    columnSpan,
    ...content
  }: PositionedCell): ReactNode {
    const columns = layout.columns.slice(columnIndex, columnIndex + columnSpan);
    const width = estimateWidth(columns, fontScale);
    const isNumeric = columnIndex > 0 && columns.every((column) => column.isNumeric);
    return (
      <RichTextView
        key={columnIndex}
        content={content}
        role={isHeader ? 'columnheader' : 'cell'}
        variant={isHeader ? 'bodyBold' : 'body'}
        style={[styles.cell, isNumeric && styles.numericCell, { width, flexGrow: width }]}
      />
    );
  }

  return (
    <View
      role="row"
      style={[
        layout.isRightToLeft ? styles.rightToLeftRow : styles.row,
        hasSeparator && styles.separatedRow,
        isHeaderRow && styles.headerRow,
      ]}
    >
      {cells.map(renderCell)}
    </View>
  );
}
