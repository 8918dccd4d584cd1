import { type ArticleDocument, buildArticleDocument } from '../articles/buildArticleDocument';
import { detectDocumentLanguage } from '../articles/detectLanguage';
import { serializeBlocks } from '../articles/serializeBlocks';
import type { Database } from '../database/createDatabase';
import {
  getArticle,
  setTranslationActive,
  storeTranslation,
} from '../database/repositories/articleRepository';
import { rewindFilterRules } from '../database/repositories/filterRuleRepository';
import type { ArticleContent } from '../types';
import { UserError } from '../utils/userError';
import type { ModelRegistry } from './createModelRegistry';
import type { DeviceTranslator } from './deviceTranslator';
import type { LanguagePair } from './languages';
import type { TranslationSettings } from './resolveTranslationSettings';
import { translateDocument } from './translateDocument';
import { translateOnDevice } from './translateOnDevice';
import { type OnlineDependencies, translateOnline } from './translateOnline';

export interface TranslationContext extends OnlineDependencies, TranslationSettings {
  database: Database;
  deviceTranslator: DeviceTranslator;
  models: ModelRegistry;
}

export interface TranslationResult {
  status: 'translated' | 'sameLanguage' | 'modelMissing';
  languages: LanguagePair;
}

interface Inspection {
  status: TranslationResult['status'] | 'untranslated';
  languages: LanguagePair;
  feedId: number;
  content: ArticleContent;
  original: ArticleDocument;
}

/** Determines what translating an article would take. It sends no request and changes nothing. */
export async function inspectArticle(
  { database, mode, models, targetLanguage: target }: TranslationContext,
  articleId: number,
): Promise<Inspection> {
  const article = await getArticle(database, articleId);
  if (!article) throw new UserError('This story is gone');
  const { content, feed } = article;
  const original = buildArticleDocument({
    ...article,
    content: { ...content, translationActive: false },
  });
  const languages = { source: detectDocumentLanguage(original, feed.language), target };
  const details = { languages, feedId: feed.id, content, original };

  if (content.translatedLang === target && content.translatedHtml !== null) {
    return { ...details, status: 'translated' };
  }
  if (languages.source === target) return { ...details, status: 'sameLanguage' };
  const lacksModel = mode === 'device' && !(await models.hasModel(languages));
  return { ...details, status: lacksModel ? 'modelMissing' : 'untranslated' };
}

/** Activates the article's translation, creating it if necessary. It never downloads a model. */
export async function translateArticle(
  context: TranslationContext,
  articleId: number,
): Promise<TranslationResult> {
  const { database, deviceTranslator, mode } = context;
  const { status, languages, feedId, content, original } = await inspectArticle(context, articleId);
  const translatedLang = languages.target;
  if (status === 'translated') await setTranslationActive(database, articleId, true);
  if (status === 'sameLanguage') {
    await storeTranslation(database, content, {
      translatedLang,
      translatedTitle: null,
      translatedHtml: null,
      translationEngine: null,
    });
  }
  if (status !== 'untranslated') return { status, languages };

  const { title, blocks } = await translateDocument(original, (texts) =>
    mode === 'device'
      ? translateOnDevice(deviceTranslator, texts, languages)
      : translateOnline(context, texts, languages),
  );
  const isStored = await storeTranslation(database, content, {
    translatedLang,
    translatedTitle: title,
    translatedHtml: serializeBlocks(blocks),
    translationEngine: mode === 'device' ? deviceTranslator.engine : 'server',
  });
  // The full text can replace the excerpt while the excerpt is being translated.
  if (!isStored) return translateArticle(context, articleId);
  await rewindFilterRules(database, feedId, articleId);
  return { status: 'translated', languages };
}
