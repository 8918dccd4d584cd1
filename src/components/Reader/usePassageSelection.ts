import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import type { Narration, Utterance } from '../../narration/buildNarration';

export interface PassageSelection {
  /** The text in which the selection was made. It stays on screen even if newer text arrives. */
  narration: Narration;
  /** The long-pressed sentence, which is one end of `sentences`. */
  anchor: Utterance;
  sentences: Utterance[];
}

interface SelectionControls {
  selection: PassageSelection | null;
  startSelection: (sentence: Utterance) => void;
  extendSelection: (sentence: Utterance) => void;
  clearSelection: () => void;
}

/** A selection speaks the text that a cue replaces, and can hold only one of a quotation's two cues. */
function removeCuesOfSpokenBlocks(utterances: Utterance[]): Utterance[] {
  const spokenIndexes = new Set(
    utterances.flatMap(({ blockIndex, isCue }) => (isCue ? [] : blockIndex)),
  );
  return utterances.filter(({ blockIndex, isCue }) => !isCue || !spokenIndexes.has(blockIndex));
}

function extendTo(selection: PassageSelection, sentence: Utterance): PassageSelection {
  const { utterances } = selection.narration;
  const endIndices = [utterances.indexOf(selection.anchor), utterances.indexOf(sentence)];
  const passage = utterances.slice(Math.min(...endIndices), Math.max(...endIndices) + 1);
  return { ...selection, sentences: removeCuesOfSpokenBlocks(passage) };
}

export function usePassageSelection(currentNarration: Narration | null): SelectionControls {
  const [selection, setSelection] = useState<PassageSelection | null>(null);
  const narration = selection?.narration ?? currentNarration;

  const startSelection = (anchor: Utterance): void => {
    setSelection(narration && { narration, anchor, sentences: [anchor] });
    selectionAsync().catch(console.error);
  };
  const extendSelection = (sentence: Utterance): void => {
    setSelection((current) => current && extendTo(current, sentence));
  };

  return { selection, startSelection, extendSelection, clearSelection: () => setSelection(null) };
}
