import { getOrCreateFolder } from '../../src/database/repositories/folderRepository';
import { createListener } from '../support/createListener';
import { createCarFixture } from './carFixture';

async function createLibrary() {
  const car = await createCarFixture();
  await car.insertFeed({ title: 'Field Notes' }, [{ title: 'Soil' }]);
  await car.insertFeed({ title: 'Harbor Post' }, [
    { title: 'Trains' },
    { title: 'Video', videoOnly: true },
    { title: 'Ferries' },
  ]);
  return car;
}

test('queues the articles of a requested source, without its videos', async () => {
  const car = await createLibrary();

  await car.sendCommand({ type: 'playFromSearch', query: 'news from Harbor Post' });

  expect(car.getState().status).toBe('playing');
  expect(await car.listTitles('Playlist')).toEqual(['Trains', 'Ferries']);
});

test('puts Play all ahead of the existing queue', async () => {
  const car = await createLibrary();
  await car.selectItem('Feeds', 'Field Notes', 'Soil');

  await car.selectItem('Feeds', 'Harbor Post', 'Play all');

  expect(car.getQueueTitles()).toEqual(['Trains', 'Ferries', 'Soil']);
});

test('plays an item selected in the queue', async () => {
  const car = await createLibrary();
  await car.selectItem('Feeds', 'All sources', 'Play all');

  await car.selectItem('Playlist', 'Soil');

  expect(car.getQueueTitles()).toEqual(['Soil', 'Trains', 'Ferries']);
});

test('resumes the queue for an empty request', async () => {
  const car = await createLibrary();
  await car.selectItem('Feeds', 'Field Notes', 'Soil');
  await car.sendCommand({ type: 'pause' });

  await car.sendCommand({ type: 'playFromSearch', query: '' });

  expect(car.getState()).toMatchObject({ status: 'playing', queue: [{ title: 'Soil' }] });
});

test('plays the unread articles for an empty request when the queue is empty', async () => {
  const car = await createLibrary();

  await car.sendCommand({ type: 'playFromSearch', query: '' });

  expect(car.getQueueTitles()).toEqual(['Trains', 'Ferries', 'Soil']);
});

test.each([
  ['the newest unplayed episode', [{ played: true }, { title: 'Expected' }, {}]],
  ['a started episode before a newer one', [{}, { title: 'Expected', positionSec: 60 }]],
])('plays %s of a requested show', async (_description, episodes) => {
  const car = await createCarFixture();
  await car.insertShow({ title: 'Slow Science' }, episodes);
  await car.insertShow({ title: 'Map Room' }, [{ positionSec: 60 }]);

  await car.sendCommand({ type: 'playFromSearch', query: 'play the podcast Slow Science' });

  expect(car.getQueueTitles()).toEqual(['Expected']);
});

test('plays an episode for a requested folder that has only shows', async () => {
  const car = await createCarFixture();
  const { id: folderId } = await getOrCreateFolder(car.database, 'Comedy');
  await car.insertShow({ folderId }, [{ title: 'Expected' }]);
  await car.insertShow({ title: 'Map Room' }, [{ positionSec: 60 }]);

  await car.sendCommand({ type: 'playFromSearch', query: 'podcasts from Comedy' });

  expect(car.getQueueTitles()).toEqual(['Expected']);
});

test('keeps playing after a request for an unknown source', async () => {
  const car = await createLibrary();
  await car.selectItem('Feeds', 'Field Notes', 'Soil');

  await car.sendCommand({ type: 'playFromSearch', query: 'news from Evening Star' });
  await createListener(car.audioPlayer, car.fileStore).listenUntil('The ferry left on time.');

  expect(car.getState()).toMatchObject({ status: 'playing', queue: [{ title: 'Soil' }] });
});

test.each([
  ['Evening Star', 'That isn’t one of your sources.'],
  ['Harbor Post', 'There are no new stories to read.'],
  ['my saved stories', 'There are no saved stories to read.'],
  ['Slow Science', 'There are no unplayed episodes.'],
  ['my playlist', 'Your Playlist is empty.'],
])('explains why "%s" plays nothing', async (query, expectedMessage) => {
  const car = await createCarFixture();
  await car.insertFeed({ title: 'Harbor Post' }, [{ read: true }]);
  await car.insertShow({ title: 'Slow Science' }, [{ played: true }]);

  await car.sendCommand({ type: 'playFromSearch', query });

  expect(car.session.shownMessages).toEqual([expectedMessage]);
});
