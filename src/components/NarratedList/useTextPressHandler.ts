import { useEffect, useRef } from 'react';
import type { Block, TextRange } from '../../articles/blocks';

export interface TextPress {
  blockIndex: number;
  /** An offset into the block's text. */
  offset: number;
  isLongPress: boolean;
}

export interface SentenceHandlers<Sentence extends TextRange> {
  onPressSentence: (sentence: Sentence) => void;
  onLongPressSentence?: (sentence: Sentence) => void;
}

/**
 * Returns a function that passes the pressed sentence to its handler. While `sentences` is undefined,
 * the last press is deferred. It is discarded if `blocks` change meanwhile.
 */
export function useTextPressHandler<Sentence extends TextRange>(
  blocks: Block[],
  sentences: Sentence[] | undefined,
  { onPressSentence, onLongPressSentence }: SentenceHandlers<Sentence>,
): (press: TextPress) => void {
  const deferredRef = useRef<{ press: TextPress; blocks: Block[] } | null>(null);

  function handlePress(press: TextPress): void {
    deferredRef.current = sentences ? null : { press, blocks };
    // A cue has an empty range, and no text to press.
    const candidates = (sentences ?? []).filter(
      (range) => range.blockIndex === press.blockIndex && range.startOffset < range.endOffset,
    );
    const sentence =
      candidates.findLast(({ startOffset }) => startOffset <= press.offset) ?? candidates[0];
    const handler = press.isLongPress ? onLongPressSentence : onPressSentence;
    if (sentence) handler?.(sentence);
  }

  useEffect(() => {
    if (deferredRef.current?.blocks === blocks) handlePress(deferredRef.current.press);
  });

  return handlePress;
}
