import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { TableBlock } from '../../articles/blocks';
import { layOutTable } from '../../articles/layOutTable';
import { Button } from '../Button';
import { Caption } from '../Caption';
import { Card } from '../Card';
import { IconLabel } from '../IconLabel';
import { useStyles } from './DataTable.styles';
import { TableRow } from './TableRow';

const ROWS_PER_PAGE = 40;

/** A table that fills the column, and scrolls sideways if it is wider. */
export function DataTable({ block }: { block: TableBlock }): ReactNode {
  const styles = useStyles();
  const [shownRowCount, setShownRowCount] = useState(ROWS_PER_PAGE);
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  // React Compiler would also repeat `layOutTable` for each measured width.
  const layout = useMemo(
    () => layOutTable(block.rows.slice(0, shownRowCount)),
    [block, shownRowCount],
  );

  return (
    <>
      {contentWidth > visibleWidth && (
        <View style={styles.scrollHint}>
          <IconLabel icon={MoveHorizontal} label="Swipe for more columns" />
        </View>
      )}
      <Card>
        <ScrollView
          horizontal
          persistentScrollbar
          onLayout={({ nativeEvent }) => setVisibleWidth(Math.ceil(nativeEvent.layout.width))}
          onContentSizeChange={(width) => setContentWidth(width)}
          contentContainerStyle={styles.grow}
        >
          <View role="table" style={styles.grow}>
            {layout.rows.map((cells, index) => (
              <TableRow key={index} cells={cells} layout={layout} hasSeparator={index > 0} />
            ))}
          </View>
        </ScrollView>
        {block.rows.length > shownRowCount && (
          <Button
            variant="text"
            label="Show more rows"
            onPress={() => setShownRowCount(shownRowCount + ROWS_PER_PAGE)}
          />
        )}
      </Card>
      <Caption content={block.caption} />
    </>
  );
}
