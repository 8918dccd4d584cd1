import {
  articles,
  articleTags,
  feeds,
  outboxChanges,
  queueItems,
  tags,
} from '../../src/database/schema';
import { buildArticleItem, createFeedFixture } from './feedFixtures';

const OLD_DATE = new Date('2020-01-01');

function buildOldItem(guid = 'ferry') {
  return `${buildArticleItem('Ferry', guid)}<pubDate>${OLD_DATE.toISOString()}</pubDate>`;
}

/** Creates a library with one article, which arrived long ago. */
async function createRetentionFixture() {
  const fixture = await createFeedFixture();
  await fixture.subscribeToItems([buildOldItem()]);
  const [article] = await fixture.database
    .update(articles)
    .set({ fetchedAt: OLD_DATE })
    .returning();
  return { ...fixture, articleId: article.id };
}

test('deletes an article that is older than the retention period', async () => {
  const { service, listArticles } = await createRetentionFixture();

  await service.pruneArticles();

  expect(await listArticles()).toEqual([]);
});

test.each([
  ['is saved', ({ database }) => database.update(articles).set({ saved: true })],
  ['is manual', ({ database }) => database.update(feeds).set({ kind: 'manual' })],
  ['arrived recently', ({ database }) => database.update(articles).set({ fetchedAt: new Date() })],
  [
    'has no retention period',
    ({ settingsStore }) => settingsStore.setState({ retentionDays: null }),
  ],
  [
    'is queued',
    ({ database, articleId }) =>
      database.insert(queueItems).values({ refType: 'article', refId: articleId, order: 0 }),
  ],
  [
    'has a change to sync',
    ({ database, articleId }) =>
      database.insert(outboxChanges).values({ articleId, field: 'read', changedAt: new Date() }),
  ],
  [
    'is tagged',
    async ({ database, articleId }) => {
      const [tag] = await database
        .insert(tags)
        .values({ name: 'Boats', color: 'blue' })
        .returning();
      await database.insert(articleTags).values({ articleId, tagId: tag.id });
    },
  ],
])('keeps an old article that %s', async (_condition, applyCondition) => {
  const fixture = await createRetentionFixture();
  await applyCondition(fixture);

  await fixture.service.pruneArticles();

  expect(await fixture.listArticles()).toHaveLength(1);
});

test.each(['ferry', 'changed-guid'])(
  'does not restore a pruned article that the feed still lists as %s',
  async (guid) => {
    const { service, publishItems, listArticles } = await createRetentionFixture();
    await service.pruneArticles();
    publishItems([buildArticleItem('Bridge'), buildOldItem(guid)]);

    await service.refreshFeeds();

    expect(await listArticles()).toMatchObject([{ title: 'Bridge' }]);
  },
);

test('restores a pruned article as read when the feed drops it and lists it again', async () => {
  const { service, publishItems, listArticles } = await createRetentionFixture();
  await service.pruneArticles();
  publishItems([buildArticleItem('Bridge')]);
  await service.refreshFeeds();
  publishItems([buildOldItem()]);

  await service.refreshFeeds();

  expect(await listArticles()).toMatchObject([
    { title: 'Bridge', read: false },
    { title: 'Ferry', read: true },
  ]);
});
