import { ApiError, type ApiErrorCode, type ApiSchemas } from '../api/apiClient';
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

/** Exceeds the server's 15 s deadline, so that a slow page is not mistaken for an outage. */
const REQUEST_TIMEOUT_MS = 16_000;
const OUTAGE_CODES: ApiErrorCode[] = ['serverUnreachable', 'databaseUnavailable', 'rateLimited'];

/** Stores the article's full text, or the cause of the failure, unless it needs no extraction. */
export async function extractFullText(
  dependencies: ExtractionDependencies,
  articleId: number,
): Promise<ExtractionOutcome> {
  const { database, ready } = dependencies;
  await ready;
  const article = await getArticle(database, articleId);
  if (!article || !needsExtraction(article)) return 'complete';

  try {
    const page = await requestExtraction(dependencies, article.url);
    await recordExtraction(database, articleId, chooseFullText(article, page));
    return 'complete';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const isOutage = OUTAGE_CODES.includes(error.code);
    await recordExtractionFailure(database, articleId, { errorCode: error.code, isOutage });
    return isOutage ? 'outage' : 'pageFailure';
  }
}

async function requestExtraction(
  { apiClient, networkMonitor }: ExtractionDependencies,
  url: string,
): Promise<ApiSchemas['ExtractResponse']> {
  if (!networkMonitor.getState().isOnline) {
    throw new ApiError('serverUnreachable', 'The device is offline');
  }
  const request: ApiSchemas['ExtractRequest'] = { url };
  const response = await apiClient.post<ApiSchemas['ExtractResponse']>('/extract', request, {
    timeout: REQUEST_TIMEOUT_MS,
  });
  return response.data;
}
