import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { ArticleService } from '../articles/createArticleService';
import type { CoreServices } from '../core/createCoreServices';
import { listUntranslatedIds } from '../database/repositories/articleRepository';
import { listSubscribedFeeds } from '../database/repositories/feedRepository';
import type { EntitlementService } from '../entitlements/createEntitlementService';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import { addFailure, isRetryDue, type RetryState } from '../utils/retryPolicy';
import { UserError } from '../utils/userError';
import type { LanguagePair } from './languages';
import { inspectArticle, translateArticle, type TranslationContext } from './translateArticle';
import { TranslationOutageError } from './translateOnline';

/** By feed id: how many articles the last run could not translate, and why. */
type FeedFailures = Record<number, { articleCount: number; message: string } | undefined>;

export interface FeedTranslator {
  failureStore: ReadonlyStore<FeedFailures>;
  /** Translates unread articles of the feeds with `translateAll`. The next run does what is left. */
  translateFeeds(): Promise<void>;
  /** Like `translateFeeds`, without waiting for the retry delays. */
  retryTranslations(): Promise<void>;
  /** Returns the languages of a model that the feed's untranslated articles are waiting for. */
  findMissingModel(feedId: number): Promise<LanguagePair | null>;
}

export interface FeedTranslatorDependencies extends Pick<
  CoreServices,
  'appLifecycle' | 'database'
> {
  articles: Pick<ArticleService, 'fetchFullTextInBackground'>;
  entitlements: Pick<EntitlementService, 'isProUnlocked'>;
}

const MAX_ARTICLES_PER_FEED = 20;

export function createFeedTranslator(
  { appLifecycle, articles, database, entitlements }: FeedTranslatorDependencies,
  getContext: () => TranslationContext,
): FeedTranslator {
  const mutex = pLimit(1);
  const failureStore = createStore<FeedFailures>(() => ({}));
  const failuresByArticleId = new Map<number, RetryState & { error: UserError }>();

  function listDueIds(feedId: number): Promise<number[]> {
    const language = getContext().targetLanguage;
    return listUntranslatedIds(database, { feedId, language, limit: MAX_ARTICLES_PER_FEED });
  }

  function canTranslate(): boolean {
    const { mode, deviceTranslator } = getContext();
    const needsForeground = mode === 'device' && deviceTranslator.requiresForeground;
    return (
      entitlements.isProUnlocked() && (!needsForeground || appLifecycle.getState().isForeground)
    );
  }

  /** Returns the failure that keeps the article in its own language, or null. */
  async function translateDueArticle(id: number): Promise<UserError | null> {
    const failure = failuresByArticleId.get(id);
    if (failure && !isRetryDue(failure)) return failure.error;
    try {
      const { status } = await inspectArticle(getContext(), id);
      if (status === 'untranslated') await articles.fetchFullTextInBackground(id);
      await translateArticle(getContext(), id);
      failuresByArticleId.delete(id);
      return null;
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      const isOutage = error instanceof TranslationOutageError;
      if (!isOutage) failuresByArticleId.set(id, { ...addFailure(failure), error });
      return error;
    }
  }

  /** After an outage, the remaining articles count as failed without being attempted. */
  async function translateFeeds(): Promise<void> {
    const feeds = await listSubscribedFeeds(database);
    let outage: UserError | null = null;
    for (const feed of feeds.filter(({ translateAll }) => translateAll)) {
      const errors: UserError[] = [];
      for (const id of await listDueIds(feed.id)) {
        if (!canTranslate()) return;
        const error: UserError | null = outage ?? (await translateDueArticle(id));
        if (error) errors.push(error);
        if (error instanceof TranslationOutageError) outage = error;
      }
      const message = errors.at(-1)?.message;
      const failure = message ? { articleCount: errors.length, message } : undefined;
      failureStore.setState({ [feed.id]: failure });
    }
  }

  return {
    failureStore,
    translateFeeds: () => mutex(translateFeeds),

    retryTranslations() {
      failuresByArticleId.clear();
      return mutex(translateFeeds);
    },
    async findMissingModel(feedId) {
      for (const id of await listDueIds(feedId)) {
        const { status, languages } = await inspectArticle(getContext(), id);
        if (status === 'modelMissing') return languages;
      }
      return null;
    },
  };
}
