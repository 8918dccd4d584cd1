import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type TextRange, TITLE_BLOCK_INDEX } from '../../articles/blocks';
import { isRightToLeft } from '../../articles/isRightToLeft';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import type { PlaybackState } from '../../playback/playbackStore';
import { BidiText } from '../BidiText';
import { SpokenText } from '../SpokenText';
import { Text } from '../Text';
import { styles } from './DocumentHeader.styles';

interface DocumentHeaderProps {
  sourceIcon: ReactNode;
  sourceName: string;
  title: string;
  byline: string;
  selectSpokenRange: (state: PlaybackState) => TextRange | null;
}

/** The top of an article or a summary. Its title is highlighted while the voice announces it. */
export function DocumentHeader({
  sourceIcon,
  sourceName,
  title,
  byline,
  selectSpokenRange,
}: DocumentHeaderProps): ReactNode {
  const isTitleSpoken = usePlaybackState(
    (state) => selectSpokenRange(state)?.blockIndex === TITLE_BLOCK_INDEX,
  );
  return (
    <View style={styles.header}>
      <View style={[styles.source, isRightToLeft(title) && styles.reversedSource]}>
        {sourceIcon}
        <Text variant="sectionLabel" color="primary" numberOfLines={1} style={styles.sourceName}>
          {sourceName}
        </Text>
      </View>
      <BidiText text={title} variant="articleTitle" role="heading">
        {isTitleSpoken ? <SpokenText>{title}</SpokenText> : title}
      </BidiText>
      <Text variant="secondary" color="onSurfaceVariant">
        {byline}
      </Text>
    </View>
  );
}
