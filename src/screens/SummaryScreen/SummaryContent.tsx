import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DocumentHeader } from '../../components/DocumentHeader';
import { Icon } from '../../components/Icon';
import { NarratedList } from '../../components/NarratedList';
import { NarrationControls } from '../../components/NarrationControls';
import { useReadingStyle } from '../../hooks/useReadingStyle';
import { useScrollHairline } from '../../hooks/useScrollHairline';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useSummaryByline } from '../../hooks/useSummaryByline';
import { buildNarration, type Utterance } from '../../narration/buildNarration';
import { type PlaybackState, selectItemUtterance } from '../../playback/playbackStore';
import { useCommand } from '../../queries/useCommand';
import { buildSummaryDocument } from '../../summaries/buildSummaryDocument';
import { PROVIDER_NAMES } from '../../summaries/providers';
import { ReadingStyleContext } from '../../theme';
import type { QueueRef, Summary } from '../../types';
import { joinMetadata } from '../../utils/formatting';

export function SummaryContent({ summary }: { summary: Summary }): ReactNode {
  const { playback } = useServices();
  const [textSize] = useSetting('textSize');
  const readingStyle = useReadingStyle();
  const byline = useSummaryByline(summary);
  const hairline = useScrollHairline();
  const itemRef: QueueRef = { refType: 'summary', refId: summary.id };
  const narration = buildNarration(buildSummaryDocument(summary), null);
  const selectSpokenRange = (state: PlaybackState): Utterance | null =>
    selectItemUtterance(state, itemRef);
  const { mutate: playFrom } = useCommand({
    mutationFn: (sentence: Utterance) => playback.playItemFrom(itemRef, sentence),
  });

  return (
    <ReadingStyleContext value={readingStyle}>
      <View style={hairline.style} />
      <NarratedList
        blocks={narration.document.blocks}
        sentences={narration.utterances}
        fontSize={textSize}
        header={
          <DocumentHeader
            sourceIcon={<Icon icon={Sparkles} size={16} color="primary" />}
            sourceName={joinMetadata('AI summary', PROVIDER_NAMES[summary.provider])}
            title={summary.title}
            byline={byline}
            selectSpokenRange={selectSpokenRange}
          />
        }
        selectSpokenRange={selectSpokenRange}
        onPressSentence={playFrom}
        onScroll={({ contentOffset }) => hairline.setOffset(contentOffset.y)}
      />
      <NarrationControls itemRef={itemRef} />
    </ReadingStyleContext>
  );
}
