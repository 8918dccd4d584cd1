import type { Database } from '../../src/database/createDatabase';
import { insertArticles, type NewArticle } from '../../src/database/repositories/articleRepository';
import { type NewFeed, upsertFeed } from '../../src/database/repositories/feedRepository';
import { convertHtmlToText } from '../../src/utils/convertHtmlToText';

let sequenceNumber = 0;

export function insertTestFeed(database: Database, overrides: Partial<NewFeed> = {}) {
  sequenceNumber += 1;
  return upsertFeed(database, {
    kind: 'rss',
    title: 'Harbor Post',
    url: `https://harbor.test/feed-${sequenceNumber}`,
    ...overrides,
  });
}

/** Returns the id of the inserted article. Each article is newer than the one before it. */
export async function insertTestArticle(
  database: Database,
  feedId: number,
  overrides: Partial<NewArticle> = {},
) {
  sequenceNumber += 1;
  const excerptHtml = overrides.excerptHtml ?? '<p>The ferry left on time.</p>';
  const [articleId] = await insertArticles(database, feedId, [
    {
      guid: `guid-${sequenceNumber}`,
      title: `Story ${sequenceNumber}`,
      url: `https://harbor.test/stories/${sequenceNumber}`,
      publishedAt: new Date(Date.now() - 60_000 + sequenceNumber),
      excerptHtml,
      bodyText: convertHtmlToText(excerptHtml),
      ...overrides,
    },
  ]);
  return articleId!;
}
