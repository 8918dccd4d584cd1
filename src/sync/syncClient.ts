import type { RemoteState } from '../database/schema';
import type { RawEnclosure } from '../feeds/parsing/rawFeed';

export interface RemoteArticle {
  remoteId: string;
  remoteFeedId: string;
  title: string | null;
  url: string | null;
  author: string | null;
  html: string | null;
  publishedAt: Date | null;
  enclosures?: RawEnclosure[];
  /** Set only where the id sets may omit the item. */
  state?: ItemState;
}

export type ItemState = Record<'read' | 'saved', boolean>;

export type StoredItem = Pick<RemoteArticle, 'remoteId' | 'remoteFeedId'> & ItemState;

/** Lists the items whose acknowledged state on this device differs from `previousState`. */
type ListPushedItems = () => Promise<StoredItem[]>;

interface HistoryPage {
  articles: RemoteArticle[];
  /** Absent on the last page. */
  nextCursor?: string;
}

/** The feeds and items that the id sets of a pull lack, which may not mean that they are read. */
export interface Absences {
  /** The feeds with no id in the unread set: each is read, or omitted from the sets. */
  remoteFeedIds: string[];
  /** Their articles that the sets would mark read or unsaved, with their local state. */
  items: StoredItem[];
}

/** Sets one field to one value on several items. */
export interface StateChange {
  field: 'read' | 'saved';
  value: boolean;
  remoteIds: string[];
}

/** One account's protocol. Every method rejects with a `SyncError`, and `login` comes first. */
export interface SyncClient {
  login(): Promise<void>;
  /** Idempotent: it is repeated when its response is lost. */
  pushDirty(change: StateChange): Promise<void>;
  /** Lists the feeds after the ids, so that an item of a new subscription has its feed. */
  pullChanges(
    previousState: RemoteState | null,
    listPushedItems: ListPushedItems,
  ): Promise<RemoteState>;
  /** Returns `state` with the ids of the feeds that the service omits from its id sets. */
  completeState?(state: RemoteState, listAbsences: () => Promise<Absences>): Promise<RemoteState>;
  /** Lists the items whose text may have changed between two pulls, if the protocol reports it. */
  listRevisedIds?(state: RemoteState, previousState: RemoteState): string[];
  /** Pages through the read and unread items of a feed, or of every feed, from the newest. */
  fetchHistory(remoteFeedId: string | null, cursor?: string): Promise<HistoryPage>;
  /** Takes ids from the latest `pullChanges`, and omits the items that no longer exist. */
  fetchArticles(remoteIds: string[]): Promise<RemoteArticle[]>;
  /** When each saved item was saved, by remote id, if the service reports it. */
  fetchSavedTimes?(): Promise<Map<string, Date | null>>;
  /** Absent if the protocol cannot edit subscriptions. */
  subscriptions?: {
    /** Returns the feed's remote id, or null if the response has none. */
    addFeed(feedUrl: string, folderName: string | null): Promise<string | null>;
    removeFeed(remoteFeedId: string): Promise<void>;
  };
}
