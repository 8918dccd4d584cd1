import { deleteAllQueueItems } from '../../src/database/repositories/queueRepository';
import { createShowFixture, EPISODES } from './podcastFixture';

const NEW_EPISODES = [
  { title: 'Forest', day: 5 },
  { title: 'Clock', day: 4 },
];

async function createQueueingFixture({ isEnabled = true } = {}) {
  const fixture = await createShowFixture();
  await fixture.podcasts.setAutomaticQueueing(fixture.showId, isEnabled);

  async function refreshShow(addedEpisodes: typeof EPISODES) {
    fixture.publishEpisodes([...addedEpisodes, ...EPISODES]);
    await fixture.feeds.refreshFeeds();
    await fixture.queue.queueNewEpisodes();
  }
  return { ...fixture, refreshShow };
}

test('queues only the episodes published after it was enabled, oldest first', async () => {
  const { refreshShow, listQueuedTitles } = await createQueueingFixture();

  await refreshShow(NEW_EPISODES);

  expect(await listQueuedTitles()).toEqual(['Clock', 'Forest']);
});

test('does not queue an episode again after the user removed it', async () => {
  const { database, refreshShow, listQueuedTitles } = await createQueueingFixture();
  await refreshShow(NEW_EPISODES);
  await deleteAllQueueItems(database);

  await refreshShow(NEW_EPISODES);

  expect(await listQueuedTitles()).toEqual([]);
});

test('does not queue an old episode that the publisher adds to the feed', async () => {
  const { refreshShow, listQueuedTitles } = await createQueueingFixture();

  await refreshShow([{ title: 'Archive', day: -100 }]);

  expect(await listQueuedTitles()).toEqual([]);
});

test('queues nothing when it is disabled', async () => {
  const { refreshShow, listQueuedTitles } = await createQueueingFixture({ isEnabled: false });

  await refreshShow(NEW_EPISODES);

  expect(await listQueuedTitles()).toEqual([]);
});

test.each([
  ['at', 3],
  ['before', 2],
])('queues a new episode that is dated %s the newest one', async (_relation, day) => {
  const { refreshShow, listQueuedTitles } = await createQueueingFixture();

  await refreshShow([{ title: 'Bonus', day }]);

  expect(await listQueuedTitles()).toEqual(['Bonus']);
});

test('does not queue an archive that is uploaded with one new date', async () => {
  const { refreshShow, listQueuedTitles } = await createQueueingFixture();

  await refreshShow(Array.from({ length: 30 }, (_, index) => ({ title: `Old${index}`, day: 4 })));

  expect(await listQueuedTitles()).toEqual([]);
});
