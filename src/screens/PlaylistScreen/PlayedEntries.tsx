import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconLabel } from '../../components/IconLabel';
import { ENTRY_ICONS } from '../../components/QueueArtwork';
import { Section } from '../../components/Section';
import type { QueueEntry } from '../../database/repositories/queueRepository';
import { useClearPlayed } from '../../queries/queueQueries';
import { useStyles } from './PlaylistScreen.styles';
import { RemovableRow } from './RemovableRow';
import { useRowHeight } from './rowLayout';

/** These rows are not virtualized, so only the most recent are shown. */
const MAX_ROW_COUNT = 20;

export function PlayedEntries({ entries }: { entries: QueueEntry[] }): ReactNode {
  const styles = useStyles();
  const height = useRowHeight();
  const clearPlayed = useClearPlayed();
  if (entries.length === 0) return null;

  const recentEntries = entries.slice(-MAX_ROW_COUNT).reverse();
  const checkMark = (
    <View style={styles.accessory}>
      <Icon icon={Check} color="success" />
    </View>
  );
  return (
    <>
      <View style={styles.sectionHeader}>
        <Section title="Played" action={{ label: 'Clear played', onPress: clearPlayed }} />
      </View>
      {recentEntries.map((entry) => (
        <RemovableRow key={entry.id} entry={entry} accessory={checkMark} style={{ height }}>
          <IconLabel icon={ENTRY_ICONS[entry.refType]} label={entry.sourceName} />
        </RemovableRow>
      ))}
    </>
  );
}
