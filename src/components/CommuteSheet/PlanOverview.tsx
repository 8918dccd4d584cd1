import { partition } from 'es-toolkit/array';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import {
  type CommuteItem,
  type CommuteRequest,
  MIN_FILLED_FRACTION,
  sumDurations,
} from '../../commute/commutePlan';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { isArticleRef } from '../../queue/queueRefs';
import { formatArticleCount, formatDuration, joinMetadata } from '../../utils/formatting';
import { IconLabel } from '../IconLabel';
import { useStyles } from './CommuteSheet.styles';
import { SourceSegment } from './SourceSegment';

interface PlanOverviewProps {
  items: CommuteItem[];
  request: CommuteRequest;
  isMeasuring: boolean;
}

/** The journey as a bar with a segment for each item, and whether the plan needs a connection. */
export function PlanOverview({ items, request, isMeasuring }: PlanOverviewProps): ReactNode {
  const styles = useStyles();
  const [articles, episodes] = partition(items, isArticleRef);
  const freeSec = Math.max(0, request.durationSec - sumDurations(articles));
  const episodeSec = Math.min(freeSec, sumDurations(episodes));
  const isShort = sumDurations(items) < request.durationSec * MIN_FILLED_FRACTION;
  const counts = [
    articles.length > 0 && formatArticleCount(articles.length),
    request.endsWithEpisode && (episodes.length > 0 ? '1 episode' : 'no episode'),
  ];
  const contents = joinMetadata(
    counts.filter(Boolean).join(' and '),
    isShort && `only ${formatDuration(sumDurations(items))}`,
  );
  const { icon, label, color } = describeReadiness(items, isMeasuring);
  const status = joinMetadata(contents, label);
  useVoiceOverAnnouncement(status);

  return (
    <View style={styles.overview}>
      <View aria-hidden style={styles.timeline}>
        {articles.map((item) => (
          <SourceSegment key={item.refId} item={item} />
        ))}
        {episodeSec > 0 && (
          <View style={[styles.segment, styles.episodeSegment, { flex: episodeSec }]} />
        )}
        {freeSec > episodeSec && <View style={[styles.segment, { flex: freeSec - episodeSec }]} />}
      </View>
      <View role="status" aria-live="polite">
        <IconLabel icon={icon} color={color} label={status} numberOfLines={3} />
      </View>
    </View>
  );
}

function describeReadiness(
  items: CommuteItem[],
  isMeasuring: boolean,
): ComponentProps<typeof IconLabel> {
  if (isMeasuring) return { icon: Hourglass, label: 'finding more…' };
  return items.every(({ isStored }) => isStored)
    ? { icon: CircleCheck, label: 'ready offline', color: 'success' }
    : { icon: Wifi, label: 'episode not downloaded' };
}
