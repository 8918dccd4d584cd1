import { clamp } from 'es-toolkit/math';
import type { Narration } from '../narration/buildNarration';
import type { ItemState } from './playbackStore';

type NarrationState = Pick<
  ItemState,
  'narration' | 'utteranceIndex' | 'positionSec' | 'durationSec'
>;

/** Returns the state of `narration` at `index`, which is clamped to its utterances. */
export function buildNarrationState(narration: Narration, index: number): NarrationState {
  const { utterances, durationSec } = narration;
  const utteranceIndex = clamp(index, 0, utterances.length - 1);
  const positionSec = utterances[utteranceIndex]?.startSec ?? 0;
  return { narration, utteranceIndex, positionSec, durationSec };
}
