import { clamp } from 'es-toolkit/math';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Narration, Utterance } from '../narration/buildNarration';
import type { PlayableItem, SpokenItem } from '../queue/queueHandlers';
import { isSameRef } from '../queue/queueRefs';
import type { VoiceOption } from '../speech/voice';
import type { QueueRef } from '../types';
import type { SleepTimer } from './sleepTimer';

/** `interrupted` is a pause that ends by itself, with the call or the prompt that caused it. */
export type PlaybackStatus = 'paused' | 'buffering' | 'playing' | 'interrupted';

/** The part of the state that is replaced together with the current item. */
export interface ItemState {
  currentItem: PlayableItem | null;
  /** `currentItem` with a newer text, which lacks the sentence being spoken. */
  deferredItem: SpokenItem | null;
  /** Why `currentItem` could not play, in the user's words. */
  errorMessage: string | null;
  /** At speed 1, like `durationSec`. Both are estimates for a narration. */
  positionSec: number;
  durationSec: number;
  /** Of a spoken item. It stays 0 for an audio item. */
  utteranceIndex: number;
  /** Of an audio item. After a seek, position 0 no longer means that it is unstarted. */
  hasSeeked: boolean;
}

export interface PlaybackState extends ItemState {
  status: PlaybackStatus;
  /** The show's speed for an episode, and the voice's otherwise. */
  speed: number;
  /** The selection that is being spoken while the queue is paused. */
  passage: { id: string; utterance: Utterance } | null;
  /** The voice whose sample is being spoken while the queue is paused. */
  previewedVoice: VoiceOption | null;
  sleepTimer: SleepTimer | null;
  /** Since when nothing could play for lack of a connection. `status` is `buffering` meanwhile. */
  waitStartTime: number | null;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export const EMPTY_ITEM_STATE: ItemState = {
  currentItem: null,
  deferredItem: null,
  errorMessage: null,
  positionSec: 0,
  durationSec: 0,
  utteranceIndex: 0,
  hasSeeked: false,
};

export function createPlaybackStore(): PlaybackStore {
  return createStore<PlaybackState>(() => ({
    ...EMPTY_ITEM_STATE,
    status: 'paused',
    speed: 1,
    passage: null,
    previewedVoice: null,
    sleepTimer: null,
    waitStartTime: null,
  }));
}

/** Returns the state of `item` at the utterance with `index`, which is clamped to its narration. */
export function buildSpokenItemState(
  item: SpokenItem,
  index: number,
): Omit<ItemState, 'deferredItem' | 'errorMessage' | 'hasSeeked'> {
  const { utterances, durationSec } = item.narration;
  const utteranceIndex = clamp(index, 0, utterances.length - 1);
  const positionSec = utterances[utteranceIndex]?.startSec ?? 0;
  return { currentItem: item, utteranceIndex, positionSec, durationSec };
}

/** An item that has become audible has no error, and ends a wait for a connection. */
export function buildBufferingState(isBuffering: boolean): Partial<PlaybackState> {
  return isBuffering
    ? { status: 'buffering' }
    : { status: 'playing', errorMessage: null, waitStartTime: null };
}

/** Whether the queue is audible or about to be. */
export function selectIsPlaying({ status }: PlaybackState): boolean {
  return status === 'playing' || status === 'buffering';
}

export function selectIsWaiting({ waitStartTime }: PlaybackState): boolean {
  return waitStartTime !== null;
}

export function selectNarration({ currentItem }: PlaybackState): Narration | null {
  return currentItem?.medium === 'speech' ? currentItem.narration : null;
}

export function selectIsAudio({ currentItem }: PlaybackState): boolean {
  return currentItem?.medium === 'audio';
}

export function selectCurrentUtterance(state: PlaybackState): Utterance | null {
  return selectNarration(state)?.utterances[state.utteranceIndex] ?? null;
}

/** Returns null unless `ref` is the current item and has started. */
export function selectItemUtterance(state: PlaybackState, ref: QueueRef): Utterance | null {
  const hasStarted = selectIsPlaying(state) || state.utteranceIndex > 0;
  return hasStarted && isSameRef(state.currentItem, ref) ? selectCurrentUtterance(state) : null;
}

/** From 0 to 1. */
export function selectProgress({ positionSec, durationSec }: PlaybackState): number {
  return durationSec > 0 ? Math.min(1, positionSec / durationSec) : 0;
}

/** Returns -1 before the first chapter. */
export function selectChapterIndex({ currentItem, positionSec }: PlaybackState): number {
  if (currentItem?.medium !== 'audio') return -1;
  return currentItem.chapters.findLastIndex((chapter) => chapter.startSec <= positionSec);
}
