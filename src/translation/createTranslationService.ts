import { createStore } from 'zustand/vanilla';
import type { ArticleService } from '../articles/createArticleService';
import type { CoreServices } from '../core/createCoreServices';
import { setTranslationActive } from '../database/repositories/articleRepository';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import {
  createFeedTranslator,
  type FeedTranslator,
  type FeedTranslatorDependencies,
} from './createFeedTranslator';
import { createModelRegistry, type ModelRegistry } from './createModelRegistry';
import { resolveTranslationSettings, type TranslationAdapters } from './resolveTranslationSettings';
import {
  translateArticle,
  type TranslationContext,
  type TranslationResult,
} from './translateArticle';
import { type OnlineDependencies, TranslationBudgetError } from './translateOnline';

export interface TranslationService extends FeedTranslator, Pick<ModelRegistry, 'downloadModel'> {
  /** By article id: whether a translation is being redone, because the article's text has changed. */
  renewalStore: ReadonlyStore<Record<number, boolean | undefined>>;
  /** Switches the Reader and the voice to the translation, if the result is `translated`. */
  showTranslation(articleId: number): Promise<TranslationResult>;
  showOriginal(articleId: number): Promise<void>;
}

type Dependencies = FeedTranslatorDependencies &
  OnlineDependencies &
  TranslationAdapters &
  Pick<CoreServices, 'notices' | 'settingsStorage' | 'settingsStore'> & {
    articles: Pick<ArticleService, 'fetchFullText' | 'outdatedTranslations'>;
  };

export function createTranslationService(dependencies: Dependencies): TranslationService {
  const { articles, database, deviceTranslator, notices, settingsStore } = dependencies;
  const models = createModelRegistry(dependencies);

  function getContext(): TranslationContext {
    const settings = resolveTranslationSettings(settingsStore.getState(), dependencies);
    return { ...dependencies, ...settings, models };
  }

  const renewalStore = createStore<Record<number, boolean | undefined>>(() => ({}));
  articles.outdatedTranslations.subscribe((articleId) => {
    renewalStore.setState({ [articleId]: true });
    translateArticle(getContext(), articleId)
      .finally(() => renewalStore.setState({ [articleId]: false }))
      .catch(notices.showError);
  });

  return {
    renewalStore,
    ...createFeedTranslator(dependencies, getContext),
    downloadModel: models.downloadModel,
    async showTranslation(articleId) {
      await articles.fetchFullText(articleId);
      try {
        return await translateArticle(getContext(), articleId);
      } catch (error) {
        if (!(error instanceof TranslationBudgetError) || !deviceTranslator.isAvailable) {
          throw error;
        }
        notices.showNotice(`${error.message}. Translating on this device.`);
        return translateArticle({ ...getContext(), mode: 'device' }, articleId);
      }
    },
    showOriginal: (articleId) => setTranslationActive(database, articleId, false),
  };
}
