import type { TextPosition, Utterance } from '../narration/buildNarration';
import type { QueueEditor } from '../queue/createQueueEditor';
import type { QueueRemoval } from '../queue/queueRemovals';
import type { Phrase } from '../speech/createSpeaker';
import type { VoiceOption } from '../speech/voice';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import type { QueueRef } from '../types';
import type { PlaybackState } from './playbackStore';
import type { SleepDuration, SleepTimer } from './sleepTimer';

/** Speech outside the queue. */
export interface Passage extends Pick<Phrase, 'language' | 'voice' | 'speed'> {
  /** Lets the caller recognize its passage in the store. */
  id: string;
  utterances: Utterance[];
}

/** Includes what ends when a removal empties the queue. */
export interface PlaybackRemoval extends QueueRemoval {
  wasPlaying: boolean;
  sleepTimer: SleepTimer | null;
}

/** Each command resolves when the queue and the store have changed. */
export interface QueueCommands extends Pick<
  QueueEditor,
  'insertItemsNext' | 'appendItems' | 'moveItem'
> {
  /** Puts `refs` ahead of the queue and plays the first that can. A queued item keeps its position. */
  playItems(refs: QueueRef[]): Promise<void>;
  /** Like `playItems`, from the sentence that contains `position`. */
  playItemFrom(ref: QueueRef, position: TextPosition): Promise<void>;
  /** Like the two `clear` commands, returns what `restoreItems` needs to undo it. */
  removeItem(itemId: number): Promise<PlaybackRemoval>;
  clearPlayedItems(): Promise<PlaybackRemoval>;
  clearQueue(): Promise<PlaybackRemoval>;
  restoreItems(removal: PlaybackRemoval): Promise<void>;
}

export type TextUnit = 'sentence' | 'paragraph';

/** These commands show their own failures, so none of them rejects. */
export interface TransportCommands {
  startPlayback(): void;
  /** Also ends a passage or a preview. */
  pausePlayback(): void;
  togglePlayback(): void;
  /** Finishes the current item, which marks an article read, or moves to the next headline. */
  skipToNext(): void;
  /** Restarts the current item or, near its start, returns to the item played before it. */
  skipToPrevious(): void;
  /**
   * Moves by `SEEK_STEP_SEC` in an episode, and in a narration by one `unit`, by default a sentence.
   * A step past the last one finishes the item.
   */
  seekByStep(direction: 1 | -1, unit?: TextUnit): void;
  /** `positionSec` is at speed 1. A narration moves to the start of the sentence at that time. */
  seekToTime(positionSec: number): void;
  /** Sets the show's speed during an episode, and the voice's otherwise. */
  setSpeed(speed: number): void;
  /** Saves or unsaves the current article or summary. */
  toggleSaved(): void;
}

export interface PlaybackService extends QueueCommands, TransportCommands {
  store: ReadonlyStore<PlaybackState>;
  /** Resolves when the store holds the stored queue's current item. Commands need not await it. */
  ready: Promise<void>;
  setSleepTimer(duration: SleepDuration | null): void;
  /** Pauses the queue, leaving it as it is, and speaks `passage`. */
  playPassage(passage: Passage): void;
  /** Speaks `text` or a sample in `voice`, and then resumes the queue if it was playing. */
  previewVoice(voice: VoiceOption, text?: string): void;
  /** Ends the sample early, with the same effect on the queue. */
  stopPreview(): void;
  /** Shows and speaks why a command failed, and then resumes the queue if it was playing. */
  announceError(error: unknown): void;
  /**
   * Holds the queue, shown as loading, until `task` settles or `timeoutMs` have passed. It works on a
   * locked phone. Returns false if another command ended the wait.
   */
  waitForTask(task: Promise<unknown>, timeoutMs: number): Promise<boolean>;
}

export const SEEK_STEP_SEC = 15;
