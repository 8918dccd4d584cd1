import { buildArticleDocument } from '../articles/buildArticleDocument';
import type { ArticleService } from '../articles/createArticleService';
import type { CoreServices } from '../core/createCoreServices';
import type { Database } from '../database/createDatabase';
import {
  type ArticleDetail,
  getArticle,
  listArticleSamples,
  setArticlesRead,
} from '../database/repositories/articleRepository';
import { updateFeeds } from '../database/repositories/feedRepository';
import { buildNarration, type Narration, type NarrationOptions } from '../narration/buildNarration';
import { getAgeDays, getNarrationOptions } from '../narration/getNarrationOptions';
import { learnSource, SAMPLE_LIMITS } from '../narration/learnSource';
import type { SpeechService } from '../speech/createSpeechService';
import { selectPausePrefs } from '../speech/pauses';
import { formatArticleCount } from '../utils/formatting';
import { UserError } from '../utils/userError';
import { createNarrationCache } from './createNarrationCache';
import { findOriginalArticleIds } from './findOriginalArticleIds';
import type { SpokenItemHandler } from './queueHandlers';
export interface ArticleHandlerDependencies extends Pick<CoreServices, 'database'> {
  articles: Pick<
    ArticleService,
    'fetchFullText' | 'fetchFullTextInBackground' | 'prefetchFullText' | 'setSaved'
  >;
  speech: Pick<SpeechService, 'voiceStore'>;
}

export function createArticleHandler({
  database,
  articles,
  speech,
}: ArticleHandlerDependencies): SpokenItemHandler {
  const memoizeNarration = createNarrationCache();

  return {
    async loadItem(entry) {
      const article = await getArticle(database, entry.refId);
      if (!article) return null;
      const { title, extractState, content, feed } = article;
      const prefs = speech.voiceStore.getState();
      const options = { ...getNarrationOptions(feed, prefs), pausePrefs: selectPausePrefs(prefs) };
      const narration = await memoizeNarration(
        [title, extractState, content, feed.title, options],
        () => narrateArticle(database, article, options),
      );
      return { ...entry, refType: 'article', medium: 'speech', narration };
    },
    async downloadItems(ids) {
      const outcomes = await Promise.all(ids.map(articles.fetchFullTextInBackground));
      const failedCount = outcomes.filter((outcome) => outcome !== 'complete').length;
      if (failedCount > 0) {
        throw new UserError(`Full text unavailable for ${formatArticleCount(failedCount)}`);
      }
    },
    findOriginalIds: findOriginalArticleIds,
    async reopenItem(transaction, { refId, skippedUnread }) {
      if (skippedUnread) await setArticlesRead(transaction, [refId], false);
    },
    async saveSpeed({ feedId }, voiceSpeed) {
      if (feedId !== null) await updateFeeds(database, [feedId], { voiceSpeed });
    },
    async finishItem(transaction, id, reason) {
      if (reason !== 'excerptEnded') await setArticlesRead(transaction, [id], true);
    },

    prefetchItems: articles.prefetchFullText,
    fetchFullText: articles.fetchFullText,
    setSaved: (id, saved) => articles.setSaved([id], saved),
  };
}

async function narrateArticle(
  database: Database,
  article: ArticleDetail,
  options: NarrationOptions,
): Promise<Narration> {
  const { feed, publishedAt } = article;
  // The manual feed holds the pages of unrelated sites.
  const samples =
    feed.kind === 'manual' ? [] : await listArticleSamples(database, article, SAMPLE_LIMITS);
  const { boilerplateKeys, language } = learnSource(samples, feed.language);
  return buildNarration(buildArticleDocument(article), language, {
    ...options,
    boilerplateKeys,
    ageDays: getAgeDays(publishedAt),
  });
}
