import { memo, type ReactNode, useMemo, useRef } from 'react';
import { type GestureResponderHandlers, Pressable, Text } from 'react-native';
import type { CharacterRange, TextBlock, TextRange } from '../../articles/blocks';
import { splitIntoRuns, type TextRun } from '../../articles/splitIntoRuns';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import type { PlaybackState } from '../../playback/playbackStore';
import { getBlockFont, Paragraph } from '../Paragraph';
import { SpokenText } from '../SpokenText';
import { TextSpans } from '../TextSpans';
import { useStyles } from './NarratedList.styles';

export interface SentenceHandlers<Sentence extends TextRange> {
  selectSpokenRange: (state: PlaybackState) => TextRange | null;
  onPressSentence: (sentence: Sentence) => void;
  onLongPressSentence?: (sentence: Sentence) => void;
}

interface NarratedParagraphProps<Sentence extends TextRange> extends SentenceHandlers<Sentence> {
  block: TextBlock;
  blockIndex: number;
  fontSize: number;
  sentences: Sentence[] | undefined;
  selectedRange: CharacterRange | null;
}

const SELECT_ACTION = { name: 'longpress', label: 'Select text' };
const ACTIVATE_ACTION = { name: 'activate' };

function isInRange({ startOffset }: TextRun, range: CharacterRange | null): boolean {
  return range !== null && startOffset >= range.startOffset && startOffset < range.endOffset;
}

/** A text block that subscribes to its own part of the playback state, so that no other re-renders. */
function SubscribedParagraph<Sentence extends TextRange>({
  block,
  blockIndex,
  fontSize,
  sentences,
  selectedRange,
  selectSpokenRange,
  onPressSentence,
  onLongPressSentence,
}: NarratedParagraphProps<Sentence>): ReactNode {
  const styles = useStyles();
  const runs = useMemo(() => splitIntoRuns(block, sentences ?? []), [block, sentences]);
  const touchedOffsetRef = useRef(0);
  const wasBlockSpoken = usePlaybackState(
    (state) => (selectSpokenRange(state)?.blockIndex ?? 0) > blockIndex,
  );
  const spokenRange = usePlaybackState((state) => {
    const range = selectSpokenRange(state);
    return range?.blockIndex === blockIndex ? range : null;
  });

  function reportPress(offset: number, isLongPress: boolean): void {
    const sentence =
      sentences?.findLast(({ startOffset }) => startOffset <= offset) ?? sentences?.[0];
    const handler = isLongPress ? onLongPressSentence : onPressSentence;
    if (sentence) handler?.(sentence);
  }

  function renderRun(run: TextRun): ReactNode {
    const content = (
      <TextSpans
        text={block.text}
        spans={run.spans}
        font={getBlockFont(block)}
        fontSize={fontSize}
      />
    );
    const isDimmed = wasBlockSpoken || run.endOffset <= (spokenRange?.startOffset ?? 0);
    // A text run's touch handler only records its sentence. The paragraph's `Pressable` handles the
    // gesture.
    const touchHandlers: GestureResponderHandlers = {
      onStartShouldSetResponder() {
        touchedOffsetRef.current = run.startOffset;
        return false;
      },
    };
    return (
      <Text
        key={run.startOffset}
        {...touchHandlers}
        // React Native would otherwise announce each touchable run as a link.
        role="none"
        style={[
          isDimmed && styles.dimmedText,
          isInRange(run, selectedRange) && styles.selectedText,
        ]}
      >
        {isInRange(run, spokenRange) ? <SpokenText>{content}</SpokenText> : content}
      </Text>
    );
  }

  return (
    <Pressable
      accessible={false}
      onPress={() => reportPress(touchedOffsetRef.current, false)}
      onLongPress={() => reportPress(touchedOffsetRef.current, true)}
      style={styles.paragraph}
    >
      <Paragraph
        block={block}
        fontSize={fontSize}
        accessible
        accessibilityActions={
          onLongPressSentence ? [ACTIVATE_ACTION, SELECT_ACTION] : [ACTIVATE_ACTION]
        }
        onAccessibilityAction={({ nativeEvent }) =>
          reportPress(0, nativeEvent.actionName === SELECT_ACTION.name)
        }
      >
        {runs.map(renderRun)}
      </Paragraph>
    </Pressable>
  );
}

// `memo` drops the type parameter.
export const NarratedParagraph = memo(SubscribedParagraph) as typeof SubscribedParagraph;
