import { storeFullText } from '../../src/database/repositories/articleRepository';
import { getOrCreateFolder } from '../../src/database/repositories/folderRepository';
import { createListener } from '../support/createListener';
import { buildText, createCommuteFixture } from './commuteFixture';

test('one press in the car plays the remembered commute ahead of the queue', async () => {
  const car = await createCommuteFixture();
  const refId = await car.insertArticle(5, { title: 'Queued' });
  await car.playback.appendItems([{ refType: 'article', refId }]);
  await car.insertArticle(5, { title: 'Saved', saved: true });
  await car.insertArticle(5, { title: 'Unread' });
  car.settingsStore.setState({ commuteView: 'saved' });

  await car.selectItem('Feeds', 'Fill my commute');

  expect(car.getQueueTitles()).toEqual(['Saved', 'Queued']);
});

test('plans from all unread articles once the remembered folder is deleted', async () => {
  const car = await createCommuteFixture();
  await car.insertArticle(5, { title: 'Unread' });
  car.settingsStore.setState({ commuteFolderId: 99 });

  await car.selectItem('Feeds', 'Fill my commute');

  expect(car.getQueueTitles()).toEqual(['Unread']);
});

test('plans from all unread articles if the remembered folder has only videos', async () => {
  const car = await createCommuteFixture();
  const { id: folderId } = await getOrCreateFolder(car.database, 'Videos');
  await car.insertArticle(5, { videoOnly: true }, await car.insertOtherFeed({ folderId }));
  await car.insertArticle(5, { title: 'Unread' });
  car.settingsStore.setState({ commuteFolderId: folderId });

  await car.selectItem('Feeds', 'Fill my commute');

  expect(car.getQueueTitles()).toEqual(['Unread']);
});

test('says that nothing fits', async () => {
  const car = await createCommuteFixture();

  await car.selectItem('Feeds', 'Fill my commute');

  expect(await createListener(car.audioPlayer, car.fileStore).listenToEnd()).toEqual([
    'There are no new stories that fit your commute.',
  ]);
});

describe('while the server hangs', () => {
  async function startCommute() {
    const car = await createCommuteFixture();
    await car.insertArticle(5, { title: 'Stored' });
    await car.insertArticle(1, { extractState: 'pending' });
    jest.spyOn(car.articles, 'fetchFullTextInBackground').mockReturnValue(new Promise(() => {}));
    const completion = car.selectItem('Feeds', 'Fill my commute');
    return {
      car,
      completion,
      silence: await createListener(car.audioPlayer, car.fileStore).getSound(),
    };
  }

  test('plays the stored articles after the timeout', async () => {
    const { car, completion, silence } = await startCommute();

    silence!.finish();
    await completion;

    expect(car.getQueueTitles()).toEqual(['Stored']);
  });

  test('a pause cancels the commute', async () => {
    const { car, completion } = await startCommute();

    await car.sendCommand({ type: 'pause' });
    await completion;

    expect(car.getQueueTitles()).toEqual([]);
  });
});

test('fetches excerpts only until their full texts can fill the commute, however often it runs', async () => {
  const { articles, buildRequest, commute, database, insertArticle } = await createCommuteFixture();
  for (let index = 0; index < 12; index += 1) await insertArticle(1, { extractState: 'pending' });
  const fetchSpy = jest
    .spyOn(articles, 'fetchFullTextInBackground')
    .mockImplementation(async (id) => {
      await storeFullText(database, id, { fullHtml: null, bodyText: buildText(300) });
      return 'complete';
    });

  await commute.measureExcerpts(buildRequest(20));
  await commute.measureExcerpts(buildRequest(20));

  expect(fetchSpy).toHaveBeenCalledTimes(6);
});
