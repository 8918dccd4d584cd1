import type { RemoteState } from '../database/schema';

export interface RemoteArticle {
  remoteId: string;
  remoteFeedId: string;
  title: string | null;
  url: string | null;
  author: string | null;
  html: string | null;
  publishedAt: Date | null;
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
  pullChanges(previousState: RemoteState | null): Promise<RemoteState>;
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
