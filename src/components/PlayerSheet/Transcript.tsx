import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import type { Utterance } from '../../narration/buildNarration';
import { selectCurrentUtterance, selectNarration } from '../../playback/playbackStore';
import { useCommand } from '../../queries/useCommand';
import { TYPOGRAPHY } from '../../theme';
import { NarratedList } from '../NarratedList';
import { BottomFade } from './BottomFade';

/** The sheet animates to its size after a rotation, and a scroll during that misses its target. */
const RESIZE_DURATION_MS = 500;

/** The spoken text of the queue's current item, in large type. It fills its parent. */
export function Transcript(): ReactNode {
  const { playback } = useServices();
  const windowWidth = useDebouncedValue(useWindowDimensions().width, RESIZE_DURATION_MS);
  const narration = usePlaybackState(selectNarration);
  const currentItem = usePlaybackState((state) => state.currentItem);
  const { mutate: playFrom } = useCommand({
    mutationFn: async (sentence: Utterance) =>
      currentItem && playback.playItemFrom(currentItem, sentence),
  });
  if (!narration) return null;

  return (
    <NarratedList
      // A rotation remounts the list, which then scrolls to the spoken sentence.
      key={`${currentItem?.id}-${windowWidth}`}
      blocks={narration.document.blocks}
      sentences={narration.utterances}
      fontSize={TYPOGRAPHY.transcript.fontSize}
      isTextOnly
      overlay={<BottomFade />}
      selectSpokenRange={selectCurrentUtterance}
      onPressSentence={playFrom}
    />
  );
}
