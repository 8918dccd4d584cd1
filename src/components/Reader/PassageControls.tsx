import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { ControlBar } from '../ControlBar';
import { Text } from '../Text';
import { getPassageId } from './articleSelectors';
import { buildPassage } from './buildPassage';
import { useStyles } from './Reader.styles';
import type { PassageSelection } from './usePassageSelection';

interface PassageControlsProps {
  article: ArticleDetail;
  selection: PassageSelection;
}

/** Replaces the Reader's playback controls while sentences are selected. */
export function PassageControls({ article, selection }: PassageControlsProps): ReactNode {
  const styles = useStyles();
  const { playback } = useServices();
  const id = getPassageId(article.id);
  const isSpeaking = usePlaybackState((state) => state.passage?.id === id);

  // No other screen has a control for the passage, so it ends with the selection.
  useEffect(
    () => () => {
      if (playback.store.getState().passage?.id === id) playback.pausePlayback();
    },
    [playback, id],
  );

  function playSelection(): void {
    playback.playPassage(buildPassage(article, selection.narration, selection.sentences));
  }

  return (
    <ControlBar divider={<View style={styles.divider} />} rowStyle={styles.passageControls}>
      <Text variant="secondary" color="onSurfaceVariant" style={styles.fill}>
        Tap another sentence to select up to it.
      </Text>
      {isSpeaking ? (
        <Button label="Stop reading" icon={Square} isIconFilled onPress={playback.pausePlayback} />
      ) : (
        <Button label="Read selection" icon={Play} isIconFilled onPress={playSelection} />
      )}
    </ControlBar>
  );
}
