import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { PlayButton } from '../../components/PlayButton';
import { ProgressBar } from '../../components/ProgressBar';
import type { QueueEntry } from '../../database/repositories/queueEntryRepository';
import { usePlayback } from '../../hooks/usePlayback';
import { selectProgress, selectRemainingSeconds } from '../../stores/playbackStore';
import { formatDuration, joinMetadata } from '../../utils/formatting';
import { useStyles } from './PlaylistScreen.styles';
import { RemovableRow } from './RemovableRow';

export function CurrentEntryCard({ entry }: { entry: QueueEntry }): ReactNode {
  const styles = useStyles();
  const progress = usePlayback(selectProgress);
  const remainingSec = usePlayback(selectRemainingSeconds);
  const timeLabel = remainingSec > 0 && `${formatDuration(remainingSec)} left`;

  return (
    <View style={styles.currentCard}>
      <Card>
        <RemovableRow
          entry={entry}
          accessory={<PlayButton size="small" />}
          style={styles.currentRow}
        >
          <IconLabel icon={AudioLines} label={joinMetadata(entry.sourceTitle, timeLabel)} />
          <ProgressBar label="Progress" fraction={progress} style={styles.progress} />
        </RemovableRow>
      </Card>
    </View>
  );
}
