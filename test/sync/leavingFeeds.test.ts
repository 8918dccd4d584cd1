import { subDays } from 'date-fns/subDays';
import { episodes, feeds } from '../../src/database/schema';
import { buildEpisodeItem, buildRss } from '../feeds/feedFixtures';
import { installFakeTimers } from './installFakeTimers';
import { createAccountFixture, createSyncedFixture, createSyncFixture } from './syncFixture';

installFakeTimers();

describe('a feed of the account that the service no longer lists', () => {
  test('is deleted with a notice', async () => {
    const { sync, server, remoteFeed, shownNotices } = await createSyncedFixture();
    server.removeFeed(remoteFeed.remoteId);

    await sync.syncAccounts();

    expect(shownNotices).toEqual([
      { message: 'FreshRSS no longer lists Harbor Post. Removed from this device.' },
    ]);
  });

  test('has its files deleted', async () => {
    const fixture = await createSyncedFixture();
    const deleteOrphanedImages = jest.spyOn(fixture.articles, 'deleteOrphanedImages');
    fixture.server.removeFeed(fixture.remoteFeed.remoteId);

    await fixture.sync.syncAccounts();

    expect(deleteOrphanedImages).toHaveBeenCalled();
  });

  test('stays if it is a show', async () => {
    const { sync, server, httpServer, database, remoteFeed } = await createAccountFixture();
    httpServer.setRoute(remoteFeed.url, { body: buildRss([buildEpisodeItem('Glacier')]) });
    await sync.syncAccounts();
    server.removeFeed(remoteFeed.remoteId);

    await sync.syncAccounts();

    expect(await database.$count(episodes)).toBe(1);
  });
});

test('a deleted feed’s waiting changes are sent after an outage and a restart', async () => {
  const fixture = await createSyncedFixture();
  fixture.server.errorCode = 'unreachable';
  await fixture.setRead('Ferry');
  await fixture.library.deleteFeeds([(await fixture.listFeeds())[0].id]);
  await fixture.sync.syncAccounts();
  fixture.server.errorCode = null;

  await (await createSyncFixture(fixture)).sync.syncAccounts();

  expect(fixture.item.read).toBe(true);
});

describe('a feed that leaves the account', () => {
  async function removeAndRefresh(fixture, item) {
    const { sync, httpServer, account, remoteFeed } = fixture;
    await sync.removeAccount(account, { keepsFeeds: true });
    const itemXml = `<guid>1</guid><title>${item.title}</title><link>${item.url}?utm_source=rss</link>
      <pubDate>${item.publishedAt.toISOString()}</pubDate>`;
    httpServer.setRoute(remoteFeed.url, { body: buildRss([itemXml]) });
    await fixture.feeds.refreshFeeds();
  }

  test('does not double an article whose link the service had stripped', async () => {
    const fixture = await createSyncedFixture();

    await removeAndRefresh(fixture, fixture.item);

    expect(await fixture.listArticles()).toHaveLength(1);
  });

  test('does not get an article as unread that was read on the service today', async () => {
    const fixture = await createSyncedFixture();
    const item = fixture.server.addItem(fixture.remoteFeed, { title: 'Tide', read: true });

    await removeAndRefresh(fixture, item);

    expect(await fixture.listArticles()).toMatchObject([
      { read: false },
      { title: 'Tide', read: true },
    ]);
  });

  test('gets an old article as unread that the service’s list was too short for', async () => {
    const fixture = await createAccountFixture();
    const { sync, server, remoteFeed, getArticle } = fixture;
    server.truncatedFeedIds = [remoteFeed.remoteId];
    await sync.syncAccounts();
    const item = server.addItem(remoteFeed, { title: 'Tide', publishedAt: subDays(new Date(), 3) });

    await removeAndRefresh(fixture, item);

    expect(await getArticle('Tide')).toMatchObject({ read: false });
  });

  test('keeps a retention date that is later than the last sync', async () => {
    const { sync, database, account, listFeeds } = await createSyncedFixture();
    const prunedThrough = new Date();
    await database.update(feeds).set({ prunedThrough });

    await sync.removeAccount(account, { keepsFeeds: true });

    expect(await listFeeds()).toMatchObject([{ prunedThrough }]);
  });

  test('becomes local although the service is gone', async () => {
    const { sync, server, account, listFeeds } = await createSyncedFixture();
    server.errorCode = 'unreachable';

    await sync.removeAccount(account, { keepsFeeds: true });

    expect(await listFeeds()).toMatchObject([{ accountId: null }]);
  });
});
