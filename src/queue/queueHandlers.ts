import type { Database } from '../database/createDatabase';
import type { Headline } from '../database/repositories/headlineRepository';
import type { QueueEntry } from '../database/repositories/queueRepository';
import type { Chapter } from '../database/schema';
import type { Narration } from '../narration/buildNarration';
import type { QueueItem, RefType } from '../types';

/** An item whose text a voice speaks. */
export interface SpokenItem extends QueueEntry {
  medium: 'speech';
  refType: Exclude<RefType, AudioItem['refType']>;
  narration: Narration;
  /** Of a headline run: the articles that `narration` announces, in order. */
  headlines?: Headline[];
}

/** An item that is an audio file. */
export interface AudioItem extends QueueEntry {
  medium: 'audio';
  refType: 'episode';
  feedId: number;
  /** Can have a login. */
  audioUrl: string;
  downloadedUri: string | null;
  skipStartSec: number;
  skipEndSec: number;
  /** Empty until they have loaded. */
  chapters: Chapter[];
}

/** A queue entry with what playback needs of its content. */
export type PlayableItem = SpokenItem | AudioItem;

/** `excerptEnded` leaves an article unread, because its full text has yet to be heard. */
export type FinishReason = 'ended' | 'excerptEnded' | 'skipped';

/** What differs between the kinds of queue item. Each `id` is a `refId`. */
interface ItemHandler<Item extends PlayableItem> {
  /** Returns null if the entry's row has been deleted. */
  loadItem(entry: QueueEntry): Promise<Item | null>;
  /** Updates the item's own row, in the transaction that moves it to the played items. */
  finishItem?(transaction: Database, id: number, reason: FinishReason): Promise<void>;
  /** Undoes `finishItem` for a skipped item, in the transaction that makes it current again. */
  reopenItem?(transaction: Database, item: QueueItem): Promise<void>;
  /** Starts fetching what newly queued items will need. */
  prefetchItems?(ids: number[]): void;
  /** Makes the items playable offline. */
  downloadItems?(ids: number[]): Promise<void>;
  /** Maps each of `ids` that has the same content as a lower one to that id. */
  findOriginalIds?(database: Database, ids: number[]): Promise<Map<number, number>>;
}

export interface SpokenItemHandler extends ItemHandler<SpokenItem> {
  /** Fetches the rest of a text that is an excerpt. */
  fetchFullText?(id: number): Promise<void>;
  /** Changes the speed of an item that has a `feedSpeed`. */
  saveSpeed?(item: SpokenItem, speed: number): Promise<void>;
  setSaved?(id: number, saved: boolean): Promise<void>;
}

export interface AudioItemHandler extends ItemHandler<AudioItem> {
  /** Runs no query, which could wait behind a backup. */
  getAudioUri(item: AudioItem): Promise<string>;
  loadChapters(id: number): Promise<Chapter[]>;
  /** `durationSec` is 0 while it is unknown. */
  savePosition(id: number, position: { positionSec: number; durationSec: number }): Promise<void>;
  saveSpeed(item: AudioItem, speed: number): Promise<void>;
}

/** One handler for each `refType`. */
export type QueueHandlers = Record<SpokenItem['refType'], SpokenItemHandler> &
  Record<AudioItem['refType'], AudioItemHandler>;
