import AudioLines from 'lucide-react-native/icons/audio-lines';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { PlaybackProgress } from '../../components/PlaybackProgress';
import { PlayButton } from '../../components/PlayButton';
import { PlayerSheet } from '../../components/PlayerSheet';
import type { QueueEntry } from '../../database/repositories/queueRepository';
import { usePlaybackStatus } from '../../hooks/usePlaybackStatus';
import { useStyles } from './PlaylistScreen.styles';
import { RemovableRow } from './RemovableRow';

export function CurrentEntryCard({ entry }: { entry: QueueEntry }): ReactNode {
  const styles = useStyles();
  const status = usePlaybackStatus(entry.sourceName);
  const [isPlayerOpen, setIsPlayerOpen] = useState(false);

  return (
    <View style={styles.currentCard}>
      <Card>
        <RemovableRow
          entry={entry}
          accessory={<PlayButton size="small" />}
          onPress={() => setIsPlayerOpen(true)}
          style={styles.currentRow}
        >
          <IconLabel icon={AudioLines} {...status} />
          <PlaybackProgress style={styles.progress} />
        </RemovableRow>
      </Card>
      {isPlayerOpen && <PlayerSheet onClose={() => setIsPlayerOpen(false)} />}
    </View>
  );
}
