import { createStore, type StoreApi } from 'zustand/vanilla';
import type { QueueEntry } from '../database/repositories/queueEntryRepository';
import type { Chapter } from '../database/schema';
import type { Narration, Utterance } from '../playback/narration';

/** `interrupted` is a pause that ends by itself, with the call or the prompt that caused it. */
export type PlaybackStatus = 'paused' | 'buffering' | 'playing' | 'interrupted';

export type SleepTimer = { type: 'deadline'; endsAt: Date } | { type: 'endOfItem' };

export interface PlaybackState {
  status: PlaybackStatus;
  /** The first unfinished item of the queue. */
  currentItem: QueueEntry | null;
  /** Why `currentItem` could not play, in the user's words. */
  errorMessage: string | null;
  /** At speed 1, like `durationSec`. Both are estimates for a narration. */
  positionSec: number;
  durationSec: number;
  /** The show's speed for an episode, and the voice's otherwise. */
  speed: number;
  /** Null unless `currentItem` is an article or a summary. */
  narration: Narration | null;
  utteranceIndex: number;
  chapters: Chapter[];
  /** A selection or a voice preview that is being spoken while the queue is paused. */
  passage: { id: string; utterance: Utterance } | null;
  sleepTimer: SleepTimer | null;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export function createPlaybackStore(): PlaybackStore {
  return createStore<PlaybackState>(() => ({
    status: 'paused',
    currentItem: null,
    errorMessage: null,
    positionSec: 0,
    durationSec: 0,
    speed: 1,
    narration: null,
    utteranceIndex: 0,
    chapters: [],
    passage: null,
    sleepTimer: null,
  }));
}

/** Whether the queue is audible or about to be. */
export function selectIsPlaying({ status }: PlaybackState): boolean {
  return status === 'playing' || status === 'buffering';
}

export function selectCurrentUtterance(state: PlaybackState): Utterance | null {
  return state.narration?.utterances[state.utteranceIndex] ?? null;
}

/** From 0 to 1. */
export function selectProgress({ positionSec, durationSec }: PlaybackState): number {
  return durationSec > 0 ? Math.min(1, positionSec / durationSec) : 0;
}

/** The listening time that is left at the current speed. */
export function selectRemainingSeconds({ positionSec, durationSec, speed }: PlaybackState): number {
  return Math.max(0, durationSec - positionSec) / speed;
}
