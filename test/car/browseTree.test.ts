import { setArticlesRead } from '../../src/database/repositories/articleRepository';
import { saveEpisodeProgress } from '../../src/database/repositories/episodeRepository';
import { getOrCreateFolder } from '../../src/database/repositories/folderRepository';
import { flushPromises } from '../support/createListener';
import { createCarFixture } from './carFixture';

test('offers four tabs', async () => {
  const car = await createCarFixture();

  expect(await car.listTitles()).toEqual(['Feeds', 'Folders', 'Playlist', 'Podcasts']);
});

test('lists feeds with unread articles first', async () => {
  const car = await createCarFixture();
  await car.insertFeed({ title: 'Field Notes' });
  await car.insertFeed({ title: 'Harbor Post' }, [{}, {}]);

  expect(await car.listItems('Feeds')).toMatchObject([
    { title: 'Fill my commute', subtitle: '30 min · All unread' },
    { title: 'All sources', subtitle: '2 unread stories' },
    { title: 'Saved' },
    { title: 'Harbor Post', subtitle: '2 unread stories' },
    { title: 'Field Notes', subtitle: 'All caught up' },
  ]);
});

test('lists no show or video channel among the feeds', async () => {
  const car = await createCarFixture();
  await car.insertFeed({ title: 'Harbor Post' }, [{}]);
  await car.insertFeed({ title: 'Workshop Hours', kind: 'channel' }, [{ videoOnly: true }]);
  await car.insertShow({ title: 'Slow Science' });

  expect(await car.listTitles('Feeds')).toEqual([
    'Fill my commute',
    'All sources',
    'Saved',
    'Harbor Post',
  ]);
});

test("lists a feed's articles newest first, after Play all", async () => {
  const car = await createCarFixture();
  await car.insertFeed({ title: 'Harbor Post' }, [{ title: 'Newer' }, { title: 'Older' }]);

  expect(await car.listTitles('Feeds', 'Harbor Post')).toEqual([
    'Play all',
    'Play headlines',
    'Newer',
    'Older',
  ]);
});

test.each(['read', 'hidden', 'videoOnly'])(
  'omits an article whose %s flag is set',
  async (flag) => {
    const car = await createCarFixture();
    await car.insertFeed({ title: 'Harbor Post' }, [{ title: 'Listed' }, { [flag]: true }]);

    expect(await car.listTitles('Feeds', 'Harbor Post')).toEqual(['Listed']);
  },
);

test("lists a folder's shows and articles", async () => {
  const car = await createCarFixture();
  const { id: folderId } = await getOrCreateFolder(car.database, 'Science');
  await car.insertFeed({ folderId }, [{ title: 'In the folder' }]);
  await car.insertFeed({}, [{ title: 'Elsewhere' }]);
  await car.insertShow({ title: 'Slow Science', folderId });
  await car.insertShow({ title: 'Map Room' });

  expect(await car.listTitles('Folders', 'Science')).toEqual(['Slow Science', 'In the folder']);
});

test("lists a show's episodes with their progress", async () => {
  const car = await createCarFixture();
  await car.insertShow({ title: 'Slow Science' }, [
    { durationSec: 1800 },
    { durationSec: 1800, positionSec: 600 },
    { played: true },
  ]);

  const items = await car.listItems('Podcasts', 'Slow Science');

  const progressLabels = items.map(({ subtitle }) => subtitle.split(' · ')[1]);
  expect(progressLabels).toEqual(['30 min', '20 min left', 'Played']);
});

test.each(['', 'unknown', 'feed', 'feed:999', 'feed:1 or 1', 'article:1'])(
  'lists nothing under the id "%s"',
  async (parentId) => {
    const car = await createCarFixture();
    await car.insertFeed({}, [{}]);

    expect(await car.session.getDelegate().listChildren(parentId)).toEqual([]);
  },
);

test('reports only the open lists that a write changed', async () => {
  const car = await createCarFixture();
  const articleIds = await car.insertFeed({}, [{}]);
  await car.listItems('Feeds');
  await car.listItems('Podcasts');

  await setArticlesRead(car.database, articleIds, true);
  await flushPromises();

  expect(car.session.changedParentIds).toEqual(['feeds']);
});

test('does not reload the episodes for a saved position', async () => {
  const car = await createCarFixture();
  const [episodeId] = await car.insertShow({ title: 'Slow Science' }, [
    { durationSec: 1800, positionSec: 600 },
  ]);
  await car.listItems('Podcasts', 'Slow Science');

  await saveEpisodeProgress(car.database, episodeId, { positionSec: 605 });
  await flushPromises();

  expect(car.session.changedParentIds).toEqual([]);
});

test('stops tracking its lists when the car has gone', async () => {
  const car = await createCarFixture();
  const articleIds = await car.insertFeed({}, [{}]);
  await car.listItems('Feeds');
  car.session.carConnection.setState({ isConnected: false });

  await setArticlesRead(car.database, articleIds, true);
  await flushPromises();

  expect(car.session.changedParentIds).toEqual([]);
});
