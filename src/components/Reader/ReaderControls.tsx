import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsCurrentItem } from '../../hooks/useIsCurrentItem';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { selectIsPlaying } from '../../playback/playbackStore';
import { useCommand } from '../../queries/useCommand';
import { LAYOUT } from '../../theme';
import { Button } from '../Button';
import { ControlBar } from '../ControlBar';
import { IconButton } from '../IconButton';
import { CurrentItemButton } from '../MiniPlayer';
import { NarrationControls } from '../NarrationControls';
import { Text } from '../Text';
import { useStyles } from './Reader.styles';
import type { ListNavigation } from './useListNavigation';

interface ReaderControlsProps {
  articleId: number;
  hasText: boolean;
  /** Whether the bar also stands in for the mini player. */
  isFullScreen: boolean;
  listNavigation: ListNavigation | null;
}

/** The Reader's one bottom bar: the controls of another item that is playing, or else the article's. */
export function ReaderControls({
  articleId,
  hasText,
  isFullScreen,
  listNavigation,
}: ReaderControlsProps): ReactNode {
  const styles = useStyles();
  const { playback } = useServices();
  const itemRef = { refType: 'article', refId: articleId } as const;
  const isCurrent = useIsCurrentItem(itemRef);
  const otherItem = usePlaybackState((state) => (isCurrent ? null : state.currentItem));
  const isWide = useWindowDimensions().width >= LAYOUT.columnWidth;
  const { mutate: playArticle } = useCommand({ mutationFn: () => playback.playItems([itemRef]) });

  // The other item keeps its controls after a pause, so that it can be resumed.
  const isPlaying = usePlaybackState(selectIsPlaying);
  const [hasPlayed, setHasPlayed] = useState(isPlaying);
  if (isPlaying && !hasPlayed) setHasPlayed(true);

  const [previousButton, nextButton] =
    listNavigation?.actions.map((action) => <IconButton key={action.label} {...action} />) ?? [];
  const divider = <View style={styles.divider} />;

  if (isFullScreen && hasPlayed && otherItem) {
    return (
      <ControlBar divider={divider} rowStyle={styles.otherItemControls}>
        <CurrentItemButton item={otherItem} showsSource={isWide} />
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause' : 'Play'}
          isFilled
          onPress={playback.togglePlayback}
        />
        {hasText && <Button label="This story" icon={Play} isIconFilled onPress={playArticle} />}
        {isWide && [previousButton, nextButton]}
      </ControlBar>
    );
  }
  if (hasText || isCurrent) {
    const isSpoken = isCurrent && isPlaying;
    return (
      <NarrationControls
        itemRef={itemRef}
        leading={isSpoken ? undefined : previousButton}
        trailing={isSpoken ? undefined : nextButton}
      />
    );
  }
  return (
    listNavigation && (
      <ControlBar divider={divider} rowStyle={styles.listControls}>
        {previousButton}
        <Text variant="secondary" color="onSurfaceVariant">
          Nothing to read aloud
        </Text>
        {nextButton}
      </ControlBar>
    )
  );
}
