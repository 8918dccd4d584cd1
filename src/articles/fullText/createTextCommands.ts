import type { CoreServices } from '../../core/createCoreServices';
import { assertOnline } from '../../core/network';
import {
  type ArticleDetail,
  getArticle,
  setExtractionState,
} from '../../database/repositories/articleRepository';
import type { TextSource } from '../../database/schema';
import { UserError } from '../../utils/userError';
import { describeExtractionFailure } from '../describeExtractionFailure';

export interface TextCommands {
  /** Shows the text of `source` from now on. Rejects with the cause if the page cannot be fetched. */
  switchText(id: number, source: TextSource): Promise<void>;
  /** Fetches the page past the server's cache. Rejects with the cause, and keeps the text, if that fails. */
  refetchPage(id: number): Promise<void>;
}

export function createTextCommands(
  { database, networkMonitor }: Pick<CoreServices, 'database' | 'networkMonitor'>,
  fetchFullText: (id: number) => Promise<unknown>,
): TextCommands {
  async function replaceText(article: ArticleDetail, textSource: TextSource | null): Promise<void> {
    await setExtractionState(database, article.id, { extractState: 'pending', textSource });
    await fetchFullText(article.id);
    const result = await getArticle(database, article.id);
    if (result?.extractState !== 'failed') return;
    await setExtractionState(database, article.id, article);
    assertOnline(networkMonitor);
    throw new UserError(describeExtractionFailure(result.extractErrorCode));
  }

  return {
    async switchText(id, source) {
      const article = await getArticle(database, id);
      if (article) await replaceText(article, source);
    },
    async refetchPage(id) {
      const article = await getArticle(database, id);
      if (article) await replaceText(article, article.textSource);
    },
  };
}
