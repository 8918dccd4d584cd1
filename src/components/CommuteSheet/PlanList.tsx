import Route from 'lucide-react-native/icons/route';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type CommuteItem, type CommuteRequest, sumDurations } from '../../commute/commutePlan';
import { isArticleRef } from '../../queue/queueRefs';
import { formatDuration } from '../../utils/formatting';
import { Artwork } from '../Artwork';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { ListSkeleton } from '../ListSkeleton';
import { Text } from '../Text';
import { useStyles } from './CommuteSheet.styles';
import { PlanOverview } from './PlanOverview';

interface PlanListProps {
  items: CommuteItem[];
  request: CommuteRequest;
  isMeasuring: boolean;
  onRemove: (item: CommuteItem) => void;
}

/** "5 min", or "20 of 41 min" for an episode that runs past the arrival. */
function describeDuration(item: CommuteItem, overrunSec: number): string {
  const { durationSec } = item;
  const duration = formatDuration(durationSec);
  if (isArticleRef(item) || overrunSec < 60) return duration;
  const minutes = Math.max(0, Math.round((durationSec - overrunSec) / 60));
  return `${minutes} of ${Math.round(durationSec / 60)} min`;
}

export function PlanList({ items, request, isMeasuring, onRemove }: PlanListProps): ReactNode {
  const styles = useStyles();
  const overrunSec = sumDurations(items) - request.durationSec;

  if (items.length === 0) {
    return isMeasuring ? (
      <ListSkeleton layout="listRow" />
    ) : (
      <EmptyPlan isOnline={request.isOnline} />
    );
  }
  return (
    <View style={styles.plan}>
      <PlanOverview items={items} request={request} isMeasuring={isMeasuring} />
      <View role="list">
        {items.map((item) => (
          <View key={`${item.refType}:${item.refId}`} role="listitem" style={styles.row}>
            <Artwork name={item.sourceName} imageUrl={item.imageUrl} size={24} />
            <Text variant="headline" numberOfLines={1} style={styles.rowTitle}>
              {item.title}
            </Text>
            <Text variant="metadata" color="onSurfaceVariant">
              {describeDuration(item, overrunSec)}
            </Text>
            <View style={styles.removeButton}>
              <IconButton
                icon={X}
                size={16}
                label={`Remove ${item.title}`}
                color="onSurfaceVariant"
                onPress={() => onRemove(item)}
              />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

function EmptyPlan({ isOnline }: { isOnline: boolean }): ReactNode {
  return isOnline ? (
    <EmptyState
      icon={Route}
      title="Nothing new fits"
      message="Try more minutes or other stories. Those in your Playlist are left out."
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      title="You’re offline"
      message="No story on this phone fits. Try more minutes, or connect to fetch others."
    />
  );
}
