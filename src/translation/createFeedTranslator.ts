import pLimit from 'p-limit';
import type { ArticleService } from '../articles/createArticleService';
import type { CoreServices } from '../core/createCoreServices';
import { listUntranslatedIds } from '../database/repositories/articleRepository';
import { listSubscribedFeeds } from '../database/repositories/feedRepository';
import type { EntitlementService } from '../entitlements/createEntitlementService';
import { UserError } from '../utils/userError';
import type { LanguagePair } from './languages';
import { inspectArticle, translateArticle, type TranslationContext } from './translateArticle';
import { TranslationOutageError } from './translateOnline';

export interface FeedTranslator {
  /** Translates unread articles of the feeds with `translateAll`. The next run does what is left. */
  translateFeeds(): Promise<void>;
  /** Returns the languages of a model that the feed's untranslated articles are waiting for. */
  findMissingModel(feedId: number): Promise<LanguagePair | null>;
}

export interface FeedTranslatorDependencies extends Pick<
  CoreServices,
  'appLifecycle' | 'database'
> {
  articles: Pick<ArticleService, 'fetchFullText' | 'fetchFullTextInBackground'>;
  entitlements: Pick<EntitlementService, 'isProUnlocked'>;
}

const MAX_ARTICLES_PER_FEED = 20;

export function createFeedTranslator(
  { appLifecycle, articles, database, entitlements }: FeedTranslatorDependencies,
  getContext: () => TranslationContext,
): FeedTranslator {
  const mutex = pLimit(1);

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

  /** A failed article stays in its own language and is due again in the next run. */
  async function translateDueArticle(id: number): Promise<'attempted' | 'outage'> {
    try {
      const { status } = await inspectArticle(getContext(), id);
      if (status === 'untranslated') await articles.fetchFullTextInBackground(id);
      await translateArticle(getContext(), id);
      return 'attempted';
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      return error instanceof TranslationOutageError ? 'outage' : 'attempted';
    }
  }

  async function translateFeeds(): Promise<void> {
    const feeds = await listSubscribedFeeds(database);
    for (const feed of feeds.filter(({ translateAll }) => translateAll)) {
      for (const id of await listDueIds(feed.id)) {
        if (!canTranslate() || (await translateDueArticle(id)) === 'outage') return;
      }
    }
  }

  return {
    translateFeeds: () => mutex(translateFeeds),
    async findMissingModel(feedId) {
      for (const id of await listDueIds(feedId)) {
        const { status, languages } = await inspectArticle(getContext(), id);
        if (status === 'modelMissing') return languages;
      }
      return null;
    },
  };
}
