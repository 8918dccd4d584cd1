import CheckCheck from 'lucide-react-native/icons/check-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { OverflowMenu } from '../../components/OverflowMenu';
import { TabHeader } from '../../components/TabHeader';
import type { QueueEntry } from '../../database/repositories/queueRepository';
import { useVoicePrefs } from '../../hooks/useVoicePrefs';
import { useClearPlayed, useClearQueue } from '../../queries/queueQueries';
import { getEntryRemainingSec } from '../../queue/getEntryRemainingSec';
import { formatTotalDuration, joinMetadata } from '../../utils/formatting';
import { QueueDownloadButton } from './QueueDownloadButton';

export function PlaylistHeader({ entries }: { entries: QueueEntry[] }): ReactNode {
  const voicePrefs = useVoicePrefs((prefs) => prefs);
  const clearPlayed = useClearPlayed();
  const clearAll = useClearQueue();
  if (entries.length === 0) return <TabHeader title="Playlist" />;

  const unplayedEntries = entries.filter((entry) => entry.state !== 'done');
  const durations = unplayedEntries.map((entry) => getEntryRemainingSec(entry, voicePrefs));
  const subtitle =
    unplayedEntries.length > 0
      ? joinMetadata(`${unplayedEntries.length} to play`, formatTotalDuration(durations))
      : 'All played';

  return (
    <TabHeader title="Playlist" subtitle={subtitle}>
      <QueueDownloadButton />
      <OverflowMenu
        items={[
          {
            label: 'Clear played',
            icon: CheckCheck,
            isDisabled: unplayedEntries.length === entries.length,
            onPress: clearPlayed,
          },
          { label: 'Clear all', icon: Trash, isDestructive: true, onPress: clearAll },
        ]}
      />
    </TabHeader>
  );
}
