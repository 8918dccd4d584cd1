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
import type { TextPress } from './useTextPressHandler';

export interface BlockNarration {
  blockIndex: number;
  sentences: CharacterRange[] | undefined;
  selectedRange: CharacterRange | null;
  isSelectable: boolean;
  selectSpokenRange: (state: PlaybackState) => TextRange | null;
  onPressText: (press: TextPress) => void;
}

const SELECT_ACTION = { name: 'longpress', label: 'Select text' };
const ACTIVATE_ACTION = { name: 'activate' };

const FRAGMENT_PATTERN = /[^\p{Sentence_Terminal}…\n]+[\p{Sentence_Terminal}…]*\s*/gu;

/** Splits `text` wherever a sentence could end, so that a press is located without its sentences. */
function listFragments(text: string): CharacterRange[] {
  return [...text.matchAll(FRAGMENT_PATTERN)].map(({ 0: fragment, index }) => ({
    startOffset: index,
    endOffset: index + fragment.length,
  }));
}

function isInRange({ startOffset }: TextRun, range: CharacterRange | null): boolean {
  return range !== null && startOffset >= range.startOffset && startOffset < range.endOffset;
}

/**
 * Renders the range of a block's text that `content.spans` cover, as sentences. It subscribes to the
 * block's own part of the playback state, so that no other block re-renders.
 */
export function useNarratedText(
  content: RichText,
  fontProps: Omit<ComponentProps<typeof TextSpans>, keyof RichText>,
  {
    blockIndex,
    sentences,
    selectedRange,
    isSelectable,
    selectSpokenRange,
    onPressText,
  }: BlockNarration,
): { pressableProps: PressableProps; textProps: TextProps } {
  const styles = useStyles();
  // React Compiler does not memoize this value.
  const runs = useMemo(
    () =>
      splitIntoRuns(content, sentences ?? listFragments(content.text)).filter(
        ({ spans }) => spans.length > 0,
      ),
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
    onPressText({ blockIndex, offset, isLongPress });
  }

  function renderRun(run: TextRun): ReactNode {
    const spans = <TextSpans {...fontProps} text={content.text} spans={run.spans} />;
    const isDimmed = wasBlockSpoken || run.endOffset <= (spokenRange?.startOffset ?? 0);
    // A text run's touch handler only records its last offset: a fragment can start with the previous
    // sentence's quotation mark. The enclosing `Pressable` handles the gesture.
    const touchHandlers: GestureResponderHandlers = {
      onStartShouldSetResponder() {
        touchedOffsetRef.current = run.endOffset - 1;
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
      accessibilityActions: isSelectable ? [ACTIVATE_ACTION, SELECT_ACTION] : [ACTIVATE_ACTION],
      onAccessibilityAction: ({ nativeEvent }) =>
        reportPress(0, nativeEvent.actionName === SELECT_ACTION.name),
      children: runs.map(renderRun),
    },
  };
}
