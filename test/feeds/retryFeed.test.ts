import { addHours } from 'date-fns/addHours';
import { insertTestFeed } from '../support/libraryFixtures';
import { createFeedFixture, FEED_URL } from './feedFixtures';

const FAILING_FEED = {
  url: FEED_URL,
  errorCode: 'rateLimited',
  retryAfter: addHours(new Date(), 1),
} as const;

test('refreshes a feed during its retry delay', async () => {
  const { service, database, publishItems, listFeeds } = await createFeedFixture();
  const feed = await insertTestFeed(database, FAILING_FEED);
  publishItems([]);

  await service.retryFeed(feed);

  expect(await listFeeds()).toMatchObject([{ errorCode: null }]);
});

test('rejects with the cause of another failure', async () => {
  const { service, database, httpServer } = await createFeedFixture();
  const feed = await insertTestFeed(database, FAILING_FEED);
  httpServer.setRoute(FEED_URL, { status: 403 });

  await expect(service.retryFeed(feed)).rejects.toThrow('refused access');
});
