import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { QueueArtwork } from '../../components/QueueArtwork';
import { SwipeableRow, type SwipeAction } from '../../components/SwipeableRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { QueueEntry } from '../../database/repositories/queueRepository';
import { usePlayItem, useRemoveEntry } from '../../queries/queueQueries';
import type { Action } from '../../types';
import { useStyles } from './PlaylistScreen.styles';
import { ARTWORK_SIZE, TITLE_LINE_COUNT } from './rowLayout';

interface RemovableRowProps extends PropsWithChildren {
  entry: QueueEntry;
  accessory: ReactNode;
  /** By default a press plays the entry. */
  onPress?: () => void;
  rightSwipeAction?: SwipeAction;
  screenReaderActions?: Action[];
  style?: StyleProp<ViewStyle>;
}

/** A queue entry that a left swipe removes. `children` appear under its title. */
export function RemovableRow({
  entry,
  accessory,
  onPress,
  rightSwipeAction,
  screenReaderActions = [],
  style,
  children,
}: RemovableRowProps): ReactNode {
  const styles = useStyles();
  const playEntry = usePlayItem();
  const removeEntry = useRemoveEntry();
  const removeAction: SwipeAction = {
    label: 'Remove',
    icon: Trash,
    color: 'error',
    onPress: () => removeEntry(entry.id),
  };

  return (
    <SwipeableRow leftSwipeAction={removeAction} rightSwipeAction={rightSwipeAction}>
      <View testID={`queue-entry-${entry.state}`} style={[styles.row, style]}>
        <Touchable
          kind="row"
          onPress={onPress ?? (() => playEntry(entry))}
          screenReaderActions={[...screenReaderActions, removeAction]}
          style={styles.rowContent}
        >
          <QueueArtwork entry={entry} size={ARTWORK_SIZE} />
          <View style={styles.rowText}>
            <Text
              variant="headline"
              color={entry.state === 'done' ? 'onSurfaceVariant' : 'onSurface'}
              numberOfLines={TITLE_LINE_COUNT}
            >
              {entry.title}
            </Text>
            {children}
          </View>
        </Touchable>
        {accessory}
      </View>
    </SwipeableRow>
  );
}
