import { chunk } from 'es-toolkit/array';
import { listLinkedArticles } from '../../database/repositories/articleRepository';
import type { RemoteState } from '../../database/schema';
import { updateArticle } from '../../feeds/storing/updateArticle';
import { convertRemoteArticle } from './convertRemoteArticle';
import { IDS_PER_REQUEST, type SyncContext } from './syncContext';

/** Stores the publishers' corrections, if the protocol reports them. */
export async function pullRevisions(
  context: SyncContext,
  state: RemoteState,
  previousState: RemoteState,
): Promise<void> {
  const remoteIds = context.client.listRevisedIds?.(state, previousState) ?? [];
  for (const batch of chunk(remoteIds, IDS_PER_REQUEST)) await updateBatch(context, batch);
}

async function updateBatch(
  { database, account, client }: SyncContext,
  remoteIds: string[],
): Promise<void> {
  const articles = await listLinkedArticles(database, account.id, remoteIds);
  if (articles.length === 0) return;
  const remoteArticles = await client.fetchArticles(articles.map(({ remoteId }) => remoteId));
  const items = remoteArticles.map((article) => convertRemoteArticle(article, account.id));
  await database.transaction(async (transaction) => {
    for (const item of items) {
      // An article with another guid has the feed's own text, which the service's is no revision of.
      const article = articles.find(({ guid }) => guid === item.guid);
      if (article && (article.title !== item.title || article.html !== item.excerptHtml)) {
        await updateArticle(transaction, article.feedId, article, item);
      }
    }
  });
}
