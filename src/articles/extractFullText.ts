import { ApiError, type ApiErrorCode } from '../api/apiError';
import { type ExtractedPage, requestExtraction } from '../api/articleApi';
import type { CoreServices } from '../core/createCoreServices';
import type { Database } from '../database/createDatabase';
import {
  findArticleIdByUrl,
  getArticle,
  mergeArticles,
  recordExtraction,
  recordExtractionFailure,
  setManualArticleUrl,
} from '../database/repositories/articleRepository';
import { getUrlKey, normalizePageUrl } from '../utils/urlKeys';
import { needsExtraction } from './buildArticleDocument';
import { chooseFullText } from './chooseFullText';

export type ExtractionDependencies = Pick<
  CoreServices,
  'apiClient' | 'database' | 'networkMonitor' | 'ready'
>;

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
  const { apiClient, database, networkMonitor, ready } = dependencies;
  await ready;
  const article = await getArticle(database, articleId);
  if (!article || !needsExtraction(article)) return { outcome: 'complete', articleId };

  try {
    if (!networkMonitor.getState().isOnline) {
      throw new ApiError('serverUnreachable', 'The device is offline');
    }
    // A full text that is due again predates a correction, and so may the server's copy.
    const bypassCache = article.content.fullHtml !== null || undefined;
    const page = await requestExtraction(apiClient, { url: article.url, bypassCache });
    const targetId = await database.transaction((transaction) =>
      storePage(transaction, articleId, page),
    );
    return { outcome: 'complete', articleId: targetId };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const isOutage = OUTAGE_CODES.includes(error.code);
    await recordExtractionFailure(database, articleId, { errorCode: error.code, isOutage });
    return { outcome: isOutage ? 'outage' : 'pageFailure', articleId };
  }
}

/** Loads the article again, because a refresh may have changed it during the request. */
async function storePage(database: Database, id: number, page: ExtractedPage): Promise<number> {
  const targetId = await followRedirect(database, id, page);
  const article = await getArticle(database, targetId);
  if (article && needsExtraction(article)) {
    await recordExtraction(database, targetId, chooseFullText(article, page));
  }
  return targetId;
}

/** Gives a manual article the URL that it redirects to, or merges it into the article there. */
async function followRedirect(
  database: Database,
  id: number,
  { finalUrl }: ExtractedPage,
): Promise<number> {
  const article = await getArticle(database, id);
  // A server of an earlier release sends no `finalUrl`.
  if (!finalUrl || article?.feed.kind !== 'manual' || !article.url) return id;
  if (getUrlKey(finalUrl) === getUrlKey(article.url)) return id;
  const url = normalizePageUrl(finalUrl);
  const originalId = await findArticleIdByUrl(database, url, id);
  if (originalId === undefined) await setManualArticleUrl(database, id, url);
  else await mergeArticles(database, { copyId: id, originalId });
  return originalId ?? id;
}
