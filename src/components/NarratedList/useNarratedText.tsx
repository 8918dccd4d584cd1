import { type ComponentProps, type ReactNode, useMemo, useRef } from 'react';
import {
  type GestureResponderHandlers,
  type PressableProps,
  Text,
  type TextProps,
} from 'react-native';
import type { CharacterRange, RichText, TextRange } from '../../articles/blocks';
import { splitIntoRuns, type TextRun } from '../../articles/splitIntoRuns';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import type { PlaybackState } from '../../playback/playbackStore';
import { SpokenText } from '../SpokenText';
import { TextSpans } from '../TextSpans';
import { useStyles } from './NarratedList.styles';

export interface SentenceHandlers<Sentence extends TextRange> {
  selectSpokenRange: (state: PlaybackState) => TextRange | null;
  onPressSentence: (sentence: Sentence) => void;
  onLongPressSentence?: (sentence: Sentence) => void;
}

export interface BlockNarration<Sentence extends TextRange> extends SentenceHandlers<Sentence> {
  blockIndex: number;
  sentences: Sentence[] | undefined;
  selectedRange: CharacterRange | null;
}

const SELECT_ACTION = { name: 'longpress', label: 'Select text' };
const ACTIVATE_ACTION = { name: 'activate' };

function isInRange({ startOffset }: TextRun, range: CharacterRange | null): boolean {
  return range !== null && startOffset >= range.startOffset && startOffset < range.endOffset;
}

/**
 * Renders the range of a block's text that `content.spans` cover, as sentences. It subscribes to the
 * block's own part of the playback state, so that no other block re-renders.
 */
export function useNarratedText<Sentence extends TextRange>(
  content: RichText,
  fontProps: Omit<ComponentProps<typeof TextSpans>, keyof RichText>,
  {
    blockIndex,
    sentences,
    selectedRange,
    selectSpokenRange,
    onPressSentence,
    onLongPressSentence,
  }: BlockNarration<Sentence>,
): { pressableProps: PressableProps; textProps: TextProps } {
  const styles = useStyles();
  // React Compiler does not memoize this value.
  const runs = useMemo(
    () => splitIntoRuns(content, sentences ?? []).filter(({ spans }) => spans.length > 0),
    [content, sentences],
  );
  const touchedOffsetRef = useRef(0);
  const wasBlockSpoken = usePlaybackState(
    (state) => (selectSpokenRange(state)?.blockIndex ?? 0) > blockIndex,
  );
  const spokenRange = usePlaybackState((state) => {
    const range = selectSpokenRange(state);
    return range?.blockIndex === blockIndex ? range : null;
  });

  function reportPress(touchedOffset: number, isLongPress: boolean): void {
    const offset = Math.max(touchedOffset, runs[0]?.startOffset ?? 0);
    const sentence =
      sentences?.findLast(({ startOffset }) => startOffset <= offset) ?? sentences?.[0];
    const handler = isLongPress ? onLongPressSentence : onPressSentence;
    if (sentence) handler?.(sentence);
  }

  function renderRun(run: TextRun): ReactNode {
    const spans = <TextSpans {...fontProps} text={content.text} spans={run.spans} />;
    const isDimmed = wasBlockSpoken || run.endOffset <= (spokenRange?.startOffset ?? 0);
    // A text run's touch handler only records its sentence. The enclosing `Pressable` handles the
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
        {isInRange(run, spokenRange) ? <SpokenText>{spans}</SpokenText> : spans}
      </Text>
    );
  }

  return {
    pressableProps: {
      accessible: false,
      onPress: () => reportPress(touchedOffsetRef.current, false),
      onLongPress: () => reportPress(touchedOffsetRef.current, true),
    },
    textProps: {
      accessible: true,
      accessibilityActions: onLongPressSentence
        ? [ACTIVATE_ACTION, SELECT_ACTION]
        : [ACTIVATE_ACTION],
      onAccessibilityAction: ({ nativeEvent }) =>
        reportPress(0, nativeEvent.actionName === SELECT_ACTION.name),
      children: runs.map(renderRun),
    },
  };
}
