import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListStart from 'lucide-react-native/icons/list-start';
import type { ReactNode } from 'react';
import { IconLabel } from '../../components/IconLabel';
import { ENTRY_ICONS } from '../../components/QueueArtwork';
import type { SwipeAction } from '../../components/SwipeableRow';
import { Touchable } from '../../components/Touchable';
import type { QueueEntry } from '../../database/repositories/queueRepository';
import { useNetworkRestriction } from '../../hooks/useNetworkRestriction';
import { useVoicePrefs } from '../../hooks/useVoicePrefs';
import { useMoveEntry } from '../../queries/queueQueries';
import { getEntryRemainingSec } from '../../queue/getEntryRemainingSec';
import { joinMetadata } from '../../utils/formatting';
import { formatRemainingTime } from '../../utils/remainingTime';
import { GripIcon } from './GripIcon';
import { useStyles } from './PlaylistScreen.styles';
import { RemovableRow } from './RemovableRow';
import { useRowHeight } from './rowLayout';

interface UpcomingEntryRowProps {
  entry: QueueEntry;
  /** The list does not re-render a row when its index changes. */
  getIndex: () => number | undefined;
  isDragged: boolean;
  onDragStart: () => void;
}

export function UpcomingEntryRow({
  entry,
  getIndex,
  isDragged,
  onDragStart,
}: UpcomingEntryRowProps): ReactNode {
  const styles = useStyles();
  const height = useRowHeight();
  const remainingSec = useVoicePrefs((prefs) => getEntryRemainingSec(entry, prefs));
  const isWaiting = useNetworkRestriction() === 'offline' && entry.needsConnection;
  const status = isWaiting ? 'Needs a connection' : formatRemainingTime(remainingSec, entry);
  const moveEntry = useMoveEntry();

  const moveByOffset = (offset: number): void =>
    moveEntry(entry, Math.max(0, (getIndex() ?? 0) + offset));
  const playNextAction: SwipeAction = {
    label: 'Play next',
    icon: ListStart,
    color: 'primary',
    onPress: () => moveEntry(entry, 0),
  };
  const moveActions = [
    playNextAction,
    { label: 'Move up', onPress: () => moveByOffset(-1) },
    { label: 'Move down', onPress: () => moveByOffset(1) },
  ];

  return (
    <RemovableRow
      entry={entry}
      rightSwipeAction={playNextAction}
      screenReaderActions={moveActions}
      style={[{ height }, isDragged && styles.draggedRow]}
      accessory={
        <Touchable
          aria-label={`Reorder ${entry.title}`}
          // Unlike `onPressIn`, this is never delayed until after a quick release.
          onStartShouldSetResponderCapture={() => {
            onDragStart();
            return false;
          }}
          screenReaderActions={moveActions}
          style={styles.accessory}
        >
          <GripIcon />
        </Touchable>
      }
    >
      <IconLabel
        icon={isWaiting ? CloudOff : ENTRY_ICONS[entry.refType]}
        label={joinMetadata(entry.sourceName, status)}
      />
    </RemovableRow>
  );
}
