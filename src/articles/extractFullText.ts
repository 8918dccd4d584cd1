import { ApiError, type ApiErrorCode } from '../api/apiError';
import { requestExtraction } from '../api/articleApi';
import type { CoreServices } from '../core/createCoreServices';
import {
  getArticle,
  recordExtraction,
  recordExtractionFailure,
} from '../database/repositories/articleRepository';
import { needsExtraction } from './buildArticleDocument';
import { chooseFullText } from './chooseFullText';

export type ExtractionDependencies = Pick<
  CoreServices,
  'apiClient' | 'database' | 'networkMonitor' | 'ready'
>;

/** An `outage` is a failure of the network or of Earshot's server, whatever the page. */
export type ExtractionOutcome = 'complete' | 'pageFailure' | 'outage';
const OUTAGE_CODES: ApiErrorCode[] = ['serverUnreachable', 'databaseUnavailable', 'rateLimited'];

/** Stores the article's full text, or the cause of the failure, unless it needs no extraction. */
export async function extractFullText(
  dependencies: ExtractionDependencies,
  articleId: number,
): Promise<ExtractionOutcome> {
  const { apiClient, database, networkMonitor, ready } = dependencies;
  await ready;
  const article = await getArticle(database, articleId);
  if (!article || !needsExtraction(article)) return 'complete';

  try {
    if (!networkMonitor.getState().isOnline) {
      throw new ApiError('serverUnreachable', 'The device is offline');
    }
    const page = await requestExtraction(apiClient, { url: article.url });
    await recordExtraction(database, articleId, chooseFullText(article, page));
    return 'complete';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const isOutage = OUTAGE_CODES.includes(error.code);
    await recordExtractionFailure(database, articleId, { errorCode: error.code, isOutage });
    return isOutage ? 'outage' : 'pageFailure';
  }
}
