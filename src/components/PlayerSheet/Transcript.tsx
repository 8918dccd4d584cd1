import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import type { Utterance } from '../../playback/narration';
import { selectCurrentUtterance } from '../../stores/playbackStore';
import { TYPOGRAPHY } from '../../theme';
import { NarratedList } from '../NarratedList';
import { BottomFade } from './BottomFade';

/** The spoken text of the queue's current item, in large type. It fills its parent. */
export function Transcript(): ReactNode {
  const { playback } = useServices();
  const narration = usePlaybackState((state) => state.narration);
  const currentItem = usePlaybackState((state) => state.currentItem);
  const { mutate: playFrom } = useMutation({
    mutationFn: async (sentence: Utterance) =>
      currentItem && playback.playItemFrom(currentItem, sentence),
  });
  if (!narration) return null;

  return (
    <NarratedList
      key={currentItem?.id}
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
