import SkipBack from 'lucide-react-native/icons/skip-back';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Headline } from '../../../database/repositories/headlineRepository';
import { useIsLandscapePhone } from '../../../hooks/useIsLandscapePhone';
import { usePlaybackState } from '../../../hooks/usePlaybackState';
import { useServices } from '../../../hooks/useServices';
import { selectHeadlineIndex } from '../../../playback/headlineSelectors';
import { useCommand } from '../../../queries/useCommand';
import { LAYOUT } from '../../../theme';
import type { QueueRef } from '../../../types';
import { joinMetadata } from '../../../utils/formatting';
import { IconButton } from '../../IconButton';
import { NextButton } from '../../NextButton';
import { PassedHeadlinesOffer } from '../../PassedHeadlinesOffer';
import { PlayButton } from '../../PlayButton';
import { SaveButton } from '../../SaveButton';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { BottomFade } from '../BottomFade';
import { ClosePlayerButton } from '../ClosePlayerButton';
import { PlaybackErrorBanner } from '../PlaybackErrorBanner';
import { SheetDragArea } from '../SheetDragArea';
import { ClosingCard } from './ClosingCard';
import { HeadlineActions } from './HeadlineActions';
import { HeadlineCard } from './HeadlineCard';
import { useStyles } from './HeadlinesView.styles';

interface HeadlinesViewProps {
  run: QueueRef;
  headlines: Headline[];
}

const UPCOMING_COUNT = 12;

/** The Player during a headline run. */
export function HeadlinesView({ run, headlines }: HeadlinesViewProps): ReactNode {
  const styles = useStyles();

  const { fontScale, height } = useWindowDimensions();
  const isLandscapePhone = useIsLandscapePhone();
  const fitsPreviousHeadline = height / fontScale >= LAYOUT.compactHeight;
  const { articles, playback } = useServices();
  const spokenIndex = usePlaybackState(selectHeadlineIndex);
  const index = Math.max(0, spokenIndex);
  const headline = headlines[index];
  const { mutate: toggleSaved } = useCommand({
    mutationFn: ({ id, saved }: Headline) => articles.setSaved([id], !saved),
  });
  const { mutate: playFrom } = useCommand({
    mutationFn: (blockIndex: number) => playback.playItemFrom(run, { blockIndex, startOffset: 0 }),
  });

  const renderNeighbor = (neighbor: Headline): ReactNode => (
    <Touchable
      key={neighbor.id}
      accessibilityHint="Continues from this headline"
      onPress={() => playFrom(neighbor.blockIndex)}
      style={styles.neighbor}
    >
      <Text variant="metadata" color="onSurfaceVariant" numberOfLines={1}>
        {joinMetadata(
          neighbor.feedTitle,
          neighbor.isQueued && 'In Playlist',
          neighbor.saved && 'Saved',
        )}
      </Text>
      <Text variant="headline" color="onSurfaceVariant" numberOfLines={2}>
        {neighbor.title}
      </Text>
    </Touchable>
  );

  return (
    <View style={isLandscapePhone ? styles.row : styles.column}>
      <View style={styles.column}>
        <SheetDragArea style={styles.header}>
          <ClosePlayerButton />
          <Text
            variant="sectionLabel"
            color="onSurfaceVariant"
            role="heading"
            style={styles.position}
          >
            {joinMetadata('Headlines', headline && `${index + 1} of ${headlines.length}`)}
          </Text>
          <View style={styles.headerButton}>
            {headline && (
              <SaveButton isSaved={headline.saved} onPress={() => toggleSaved(headline)} />
            )}
          </View>
        </SheetDragArea>
        {/* The key returns the list to its top, where the current headline is. */}
        <ScrollView key={index} contentContainerStyle={styles.list}>
          {fitsPreviousHeadline &&
            headlines.slice(Math.max(0, index - 1), index).map(renderNeighbor)}
          {headline ? (
            <HeadlineCard headline={headline} isSpoken={index === spokenIndex} />
          ) : (
            <ClosingCard headlines={headlines} />
          )}
          {headlines.slice(index + 1, index + 1 + UPCOMING_COUNT).map(renderNeighbor)}
        </ScrollView>
        <BottomFade />
      </View>
      <View style={[styles.controls, isLandscapePhone && styles.sideControls]}>
        <PlaybackErrorBanner />
        {headline ? <HeadlineActions headline={headline} /> : <PassedHeadlinesOffer isRunClosing />}
        <View style={styles.transport}>
          <IconButton
            icon={SkipBack}
            label="Previous headline"
            isFilled
            onPress={() => playback.seekByStep(-1)}
          />
          <PlayButton size="large" isAlwaysTonal />
          <NextButton />
        </View>
        <Text variant="metadata" color="onSurfaceVariant" style={styles.hint}>
          On your headset, press Previous to hear a story
        </Text>
      </View>
    </View>
  );
}
