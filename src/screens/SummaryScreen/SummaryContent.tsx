import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useCallback, useMemo } from 'react';
import { NarratedList } from '../../components/NarratedList';
import { NarrationControls } from '../../components/NarrationControls';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { buildSummaryDocument } from '../../playback/createNarrationLoader';
import { buildNarration, type Utterance } from '../../playback/narration';
import { type PlaybackState, selectItemUtterance } from '../../stores/playbackStore';
import type { QueueRef, Summary } from '../../types';
import { SummaryHeader } from './SummaryHeader';

export function SummaryContent({ summary }: { summary: Summary }): ReactNode {
  const { playback } = useServices();
  const [textSize] = useSetting('textSize');
  const itemRef = useMemo<QueueRef>(
    () => ({ refType: 'summary', refId: summary.id }),
    [summary.id],
  );
  const narration = useMemo(() => buildNarration(buildSummaryDocument(summary), null), [summary]);
  const selectSpokenRange = useCallback(
    (state: PlaybackState) => selectItemUtterance(state, itemRef),
    [itemRef],
  );
  const { mutate: playFrom } = useMutation({
    mutationFn: (sentence: Utterance) => playback.playItemFrom(itemRef, sentence),
  });

  return (
    <>
      <NarratedList
        blocks={narration.document.blocks}
        sentences={narration.utterances}
        fontSize={textSize}
        header={<SummaryHeader summary={summary} />}
        selectSpokenRange={selectSpokenRange}
        onPressSentence={playFrom}
      />
      <NarrationControls itemRef={itemRef} />
    </>
  );
}
