import { eq, inArray } from 'drizzle-orm';
import { getCurrentEntry } from '../../src/database/repositories/queueRepository';
import { articles } from '../../src/database/schema';
import { HEADLINE_PHRASES } from '../../src/narration/phrases/headlines';
import { addBackupHelpers, createDevice } from '../backup/backupFixtures';
import { flushPromises } from '../support/createListener';
import { announce, createFixture, startHeadlines } from './headlineFixture';

const { closing } = HEADLINE_PHRASES;

async function deleteFirstArticles(car: Awaited<ReturnType<typeof startHeadlines>>, count: number) {
  await car.database.delete(articles).where(inArray(articles.id, car.articleIds.slice(0, count)));
  await flushPromises();
}

test('omits an article that is deleted during the run', async () => {
  const car = await startHeadlines();
  await car.listenToHeadline('Trains');

  await car.database.delete(articles).where(eq(articles.id, car.articleIds[1]!));

  expect(await car.listener.listenUntil(closing.en)).toEqual([
    announce('Trains'),
    announce('Glaciers'),
  ]);
});

test('omits the articles that are deleted together with the audible one', async () => {
  const car = await startHeadlines();
  await car.listenToHeadline('Trains');

  await deleteFirstArticles(car, 2);

  expect(await car.listener.listenUntil(closing.en)).toEqual([
    announce('Trains'),
    announce('Glaciers'),
  ]);
});

test('skips no headline after the paused one and an earlier one are deleted', async () => {
  const car = await startHeadlines();
  await car.insertFeed({}, [{ title: 'Comets' }]);
  await car.requestHeadlines();
  await car.listenToHeadline('Trains');
  await car.sendCommand({ type: 'pause' });
  await car.database.delete(articles).where(inArray(articles.title, ['Comets', 'Trains']));

  const restartedCar = await createFixture(car);
  await restartedCar.sendCommand({ type: 'play' });

  expect(await restartedCar.listener.listenToEnd()).toContain(announce('Ferries'));
});

test('the queue entry counts only the remaining articles', async () => {
  const car = await startHeadlines();

  await deleteFirstArticles(car, 2);

  expect(await getCurrentEntry(car.database)).toMatchObject({ sourceName: '1 story' });
});

test('leaves the queue when its last article is deleted', async () => {
  const car = await startHeadlines();
  await car.listenToHeadline('Trains');

  await deleteFirstArticles(car, 3);

  expect(await getCurrentEntry(car.database)).toBeNull();
  expect(await car.listener.listenToEnd()).toEqual([]);
});

test('continues at the same headline after a restore over another library', async () => {
  const car = await startHeadlines(await createDevice());
  await car.listenToHeadline('Ferries');
  await car.sendCommand({ type: 'pause' });
  const backupPath = await addBackupHelpers(car).exportBackup();
  const otherCar = await createFixture(await createDevice());
  await otherCar.insertFeed({}, [{ title: 'Comets' }]);

  await addBackupHelpers(otherCar).restoreBackup(backupPath);
  await flushPromises();
  await otherCar.sendCommand({ type: 'play' });

  expect(await otherCar.listener.listenUntil(closing.en)).toEqual([
    announce('Ferries'),
    announce('Glaciers'),
  ]);
});

test('continues with the queue when the passed articles are marked read at the closing note', async () => {
  const car = await startHeadlines();
  await car.playback.appendItems([{ refType: 'article', refId: car.articleIds[1]! }]);
  await car.listener.listenUntil(closing.en);

  await car.headlines.markPassedRead();

  expect(await car.listener.listenToEnd()).toContain('All about Ferries.');
});
