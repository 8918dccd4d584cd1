import type { Feed } from '../types';

/** `undetermined` means that the system's prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ArticleGroup {
  /** Null on the free tier, whose one group counts the articles of all feeds. */
  feed: Pick<Feed, 'id' | 'title'> | null;
  articleCount: number;
  /** Newest first; empty if the feed's headlines are not to be shown. */
  headlines: string[];
  /** Set if `articleCount` includes a feed whose alerts were disabled while PRO was unlocked. */
  includesMutedFeed?: boolean;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, if it can still be shown, and resolves once the user has answered. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Shows one notification for `groups`, which replaces the previous one. */
  notifyNewArticles(groups: ArticleGroup[]): Promise<void>;
  /**
   * Reports each tap, including one that launched the app. `feedId` is set if the notification named
   * a single feed. Returns a function that unsubscribes.
   */
  subscribeToTaps(listener: (feedId: number | undefined) => void): () => void;
}
