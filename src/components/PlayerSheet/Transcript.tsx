import type { ReactNode } from 'react';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import type { Utterance } from '../../narration/buildNarration';
import { selectCurrentUtterance, selectNarration } from '../../playback/playbackStore';
import { useCommand } from '../../queries/useCommand';
import { TYPOGRAPHY, useColors } from '../../theme';
import { NarratedList } from '../NarratedList';
import { TintGradient } from '../TintGradient';
import { BottomFade } from './BottomFade';
import { TOP_FADE_HEIGHT } from './PlayerSheet.styles';
import { useSettledWindowWidth } from './useSettledWindowWidth';

/** The spoken text of the queue's current item, in large type. It fills its parent. */
export function Transcript(): ReactNode {
  const { playback } = useServices();
  const { surface } = useColors();
  const windowWidth = useSettledWindowWidth();
  const narration = usePlaybackState(selectNarration);
  const currentItem = usePlaybackState((state) => state.currentItem);
  const { mutate: playFrom } = useCommand({
    mutationFn: async (sentence: Utterance) =>
      currentItem && playback.playItemFrom(currentItem, sentence),
  });
  if (!narration) return null;

  return (
    <NarratedList
      key={`${currentItem?.id}-${windowWidth}`}
      blocks={narration.document.blocks}
      sentences={narration.utterances}
      fontSize={TYPOGRAPHY.transcript.fontSize}
      isTextOnly
      overlay={
        <>
          <TintGradient color={surface} height={TOP_FADE_HEIGHT} />
          <BottomFade />
        </>
      }
      selectSpokenRange={selectCurrentUtterance}
      onPressSentence={playFrom}
    />
  );
}
