import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CommuteItem } from '../../commute/commutePlan';
import { useCoverColorQuery } from '../../queries/showQueries';
import { getAccentTint } from '../../theme';
import { selectBackgroundColor } from '../Artwork';
import { useStyles } from './CommuteSheet.styles';

/** The share of `item` in the timeline, in the hue of its source's icon or monogram. */
export function SourceSegment({ item }: { item: CommuteItem }): ReactNode {
  const styles = useStyles();
  const { data: iconColor } = useCoverColorQuery(item.imageUrl);
  const backgroundColor = iconColor
    ? getAccentTint(iconColor)
    : selectBackgroundColor(item.sourceName);
  return <View style={[styles.segment, { flex: item.durationSec, backgroundColor }]} />;
}
