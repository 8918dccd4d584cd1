import { ApiError, type ApiErrorCode } from '../../api/apiError';
import type { ExtractedPage } from '../../api/articleApi';
import type { CoreServices } from '../../core/createCoreServices';
import type { Database } from '../../database/createDatabase';
import {
  type ArticleDetail,
  findArticleIdByUrl,
  type FullText,
  getArticle,
  mergeArticles,
  recordExtractionFailure,
  setManualArticleUrl,
  storeFullText,
} from '../../database/repositories/articleRepository';
import type { Emitter } from '../../utils/createEmitter';
import { getUrlKey, normalizePageUrl } from '../../utils/urlKeys';
import { needsExtraction } from '../buildArticleDocument';
import { UNRELATED_PAGE_CODE } from '../describeExtractionFailure';
import { chooseFullText } from './chooseFullText';
import { chooseStoredText, getPageHtml } from './chooseStoredText';
import { fetchPage } from './fetchPage';

export type ExtractionDependencies = Pick<
  CoreServices,
  'apiClient' | 'database' | 'httpClient' | 'networkMonitor' | 'ready'
> & {
  /** Receives the id of each article whose active translation was deleted with its old text. */
  outdatedTranslations: Emitter<number>;
};

/** An `outage` is a failure of the network or of Earshot's server, whatever the page. */
export type ExtractionOutcome = 'complete' | 'pageFailure' | 'outage';
interface ExtractionResult {
  outcome: ExtractionOutcome;
  /** The article that has the text: the requested one, or the one that it was merged into. */
  articleId: number;
}

const OUTAGE_CODES: ApiErrorCode[] = ['serverUnreachable', 'databaseUnavailable', 'rateLimited'];

/** Stores the article's full text, or the cause of the failure, unless it needs no extraction. */
export async function extractFullText(
  dependencies: ExtractionDependencies,
  articleId: number,
): Promise<ExtractionResult> {
  const { database, networkMonitor, ready } = dependencies;
  await ready;
  const article = await getArticle(database, articleId);
  if (!article || !needsExtraction(article)) return { outcome: 'complete', articleId };

  if (await adoptStoredText(dependencies, article)) return { outcome: 'complete', articleId };

  try {
    if (!networkMonitor.getState().isOnline) {
      throw new ApiError('serverUnreachable', 'The device is offline');
    }
    // The server's copy may be the outdated or unrelated page that the last request returned.
    const isRepeated =
      getPageHtml(article) !== null || article.extractErrorCode === UNRELATED_PAGE_CODE;
    const page = await fetchPage(dependencies, {
      url: article.url,
      bypassCache: isRepeated || undefined,
    });
    return await database.transaction((transaction) =>
      storePage({ ...dependencies, database: transaction }, articleId, page),
    );
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const isOutage = OUTAGE_CODES.includes(error.code);
    await recordExtractionFailure(database, articleId, { errorCode: error.code, isOutage });
    return { outcome: isOutage ? 'outage' : 'pageFailure', articleId };
  }
}

/** Completes the article's extraction if that takes no request. Returns whether it did. */
export async function adoptStoredText(
  dependencies: ExtractionDependencies,
  article: ArticleDetail,
): Promise<boolean> {
  const storedText = await chooseStoredText(dependencies.database, article);
  if (storedText) await replaceText(dependencies, article, storedText);
  return storedText !== null;
}

/** Loads the article again, because a refresh may have changed it during the request. */
async function storePage(
  dependencies: ExtractionDependencies,
  id: number,
  page: ExtractedPage,
): Promise<ExtractionResult> {
  const { database } = dependencies;
  const requestedArticle = await getArticle(database, id);
  const article = requestedArticle && (await followRedirect(database, requestedArticle, page));
  const articleId = article?.id ?? id;
  if (!article || !needsExtraction(article)) return { outcome: 'complete', articleId };
  const fullText = chooseFullText(article, page);
  if (fullText) await replaceText(dependencies, article, fullText);
  else {
    await recordExtractionFailure(database, articleId, {
      errorCode: UNRELATED_PAGE_CODE,
      isOutage: false,
    });
  }
  return { outcome: fullText ? 'complete' : 'pageFailure', articleId };
}

async function replaceText(
  { database, outdatedTranslations }: ExtractionDependencies,
  { content, id }: ArticleDetail,
  fullText: FullText,
): Promise<void> {
  await storeFullText(database, id, fullText);
  if (content.translationActive && content.fullHtml !== fullText.fullHtml) {
    outdatedTranslations.emit(id);
  }
}

/** Gives a manual article the URL that it redirects to, or merges it into the article there. */
async function followRedirect(
  database: Database,
  article: ArticleDetail,
  page: ExtractedPage,
): Promise<ArticleDetail | undefined> {
  const { id, feed } = article;
  // A server of an earlier release sends no `finalUrl`.
  if (!page.finalUrl || feed.kind !== 'manual' || !needsExtraction(article)) return article;
  if (getUrlKey(page.finalUrl) === getUrlKey(article.url)) return article;
  if (chooseFullText(article, page) === null) return article;

  const url = normalizePageUrl(page.finalUrl);
  const originalId = await findArticleIdByUrl(database, url, id);
  if (originalId === undefined) await setManualArticleUrl(database, id, url);
  else await mergeArticles(database, { copyId: id, originalId });
  return getArticle(database, originalId ?? id);
}
