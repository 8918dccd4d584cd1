import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';
import { normalizeForMatching } from '../../utils/normalizeForMatching';
import { RowLayout } from '../RowLayout';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { SheetFrame } from '../SheetFrame';
import { Text } from '../Text';
import { VirtualList } from '../VirtualList';
import { styles } from './ListSheet.styles';

interface LabeledItem {
  label: string;
}

interface ListSheetProps<Item> {
  title: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  onClose: () => void;
}

const MAX_UNFILTERED_COUNT = 15;

/** A sheet of rows. A long list fills the window, is virtualized and can be filtered by label. */
export function ListSheet<Item extends LabeledItem>(props: ListSheetProps<Item>): ReactNode {
  const { title, items, renderItem, onClose } = props;
  if (items.length > MAX_UNFILTERED_COUNT) return <FilterableSheet {...props} />;

  return (
    <Sheet title={title} onClose={onClose}>
      {items.map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
    </Sheet>
  );
}

function matchesFilter({ label }: LabeledItem, filterText: string): boolean {
  const normalizedLabel = normalizeForMatching(label);
  return normalizeForMatching(filterText)
    .split(' ')
    .every((word) => normalizedLabel.includes(word));
}

function FilterableSheet<Item extends LabeledItem>({
  title,
  items,
  renderItem,
  onClose,
}: ListSheetProps<Item>): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  const [filterText, setFilterText] = useState('');
  // Until the sheet has measured itself its height is unbounded, and the list would mount every row.
  const maxHeight = useWindowDimensions().height;

  return (
    <SheetFrame label={title} isFullHeight onClose={onClose}>
      <View style={styles.header}>
        <Text variant="sheetTitle" role="heading">
          {title}
        </Text>
        <SearchField label="Filter by name" value={filterText} onChangeText={setFilterText} />
      </View>
      <VirtualList
        // The key resets the scroll offset for each new result.
        key={filterText}
        data={filterText === '' ? items : items.filter((item) => matchesFilter(item, filterText))}
        renderItem={({ item }) => renderItem(item)}
        ListEmptyComponent={<RowLayout title="Nothing matches" titleColor="onSurfaceVariant" />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={{ maxHeight }}
        contentContainerStyle={{ paddingBottom }}
      />
    </SheetFrame>
  );
}
