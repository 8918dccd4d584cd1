import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { TableBlock } from '../../articles/blocks';
import { layOutTable, type PositionedCell, type TableColumn } from '../../articles/layOutTable';
import { Button } from '../Button';
import { Caption } from '../Caption';
import { Card } from '../Card';
import { Text } from '../Text';
import { CELL_PADDING, useStyles } from './DataTable.styles';

const CHARACTER_WIDTH = 9;
/** Longer cells wrap. */
const MAX_LINE_LENGTH = 22;
const ROWS_PER_PAGE = 40;

function estimateWidth(columns: TableColumn[], fontScale: number): number {
  return columns.reduce((width, { characterCount }) => {
    const textWidth = Math.min(characterCount + 1, MAX_LINE_LENGTH) * CHARACTER_WIDTH * fontScale;
    return width + textWidth + 2 * CELL_PADDING;
  }, 0);
}

function isHeaderRow(row: PositionedCell[]): boolean {
  return row.some((cell) => cell.isHeader) && row.every((cell) => cell.isHeader || !cell.text);
}

/** A table that fills the column, and scrolls sideways if it is wider. */
export function DataTable({ block }: { block: TableBlock }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [shownRowCount, setShownRowCount] = useState(ROWS_PER_PAGE);
  const { rows, columns } = useMemo(() => layOutTable(block.rows), [block]);

  function renderCell({ text, isHeader, columnIndex, columnSpan }: PositionedCell): ReactNode {
    const width = estimateWidth(columns.slice(columnIndex, columnIndex + columnSpan), fontScale);
    const isNumeric = columnIndex > 0 && columns[columnIndex]?.isNumeric;
    return (
      <Text
        key={columnIndex}
        role={isHeader ? 'columnheader' : 'cell'}
        variant={isHeader ? 'bodyBold' : 'body'}
        style={[styles.cell, isNumeric && styles.numericCell, { width, flexGrow: width }]}
      >
        {text}
      </Text>
    );
  }

  return (
    <>
      <Card>
        <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.grow}>
          <View role="table" style={styles.grow}>
            {rows.slice(0, shownRowCount).map((row, index) => (
              <View
                key={index}
                role="row"
                style={[
                  styles.row,
                  index > 0 && styles.separatedRow,
                  isHeaderRow(row) && styles.headerRow,
                ]}
              >
                {row.map(renderCell)}
              </View>
            ))}
          </View>
        </ScrollView>
        {rows.length > shownRowCount && (
          <Button
            variant="text"
            label="Show more rows"
            onPress={() => setShownRowCount(shownRowCount + ROWS_PER_PAGE)}
          />
        )}
      </Card>
      <Caption text={block.caption} />
    </>
  );
}
