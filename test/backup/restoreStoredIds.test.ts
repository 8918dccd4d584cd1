import { articles, feeds, folders, summaries } from '../../src/database/schema';
import { createDeviceWithArticle, editBackup } from './backupFixtures';

test('keeps the feeds of the week summary selected', async () => {
  const device = await createDeviceWithArticle();
  device.summaries.prefsStore.setState({ weekFeedIds: [device.feed.id] });

  await device.restoreBackup(await device.exportBackup());

  const [feed] = await device.database.select().from(feeds);
  expect(device.summaries.prefsStore.getState().weekFeedIds).toEqual([feed!.id]);
});

test('keeps a folder collapsed', async () => {
  const device = await createDeviceWithArticle();
  await device.database.insert(folders).values({ id: 1, name: 'News', sort: 0 });
  device.settingsStore.setState({ collapsedFolderIds: [1] });

  await device.restoreBackup(await device.exportBackup());

  const [folder] = await device.database.select().from(folders);
  expect(device.settingsStore.getState().collapsedFolderIds).toEqual([folder!.id]);
});

test('keeps a summary attached to its article', async () => {
  const { database, articleId, exportBackup, restoreBackup } = await createDeviceWithArticle();
  await database.insert(summaries).values({
    scope: 'single',
    articleIds: [articleId],
    provider: 'openai',
    model: 'model',
    title: 'Night trains',
    text: 'They are back.',
    createdAt: new Date(),
  });

  await restoreBackup(await exportBackup());

  const [article] = await database.select().from(articles);
  expect(await database.select().from(summaries)).toMatchObject([{ articleIds: [article!.id] }]);
});

test('resets stored ids for which the backup has no value', async () => {
  const device = await createDeviceWithArticle();
  device.summaries.prefsStore.setState({ weekFeedIds: [device.feed.id] });
  const filePath = await device.exportBackup();
  await editBackup(
    filePath,
    "UPDATE manifest SET json = json_remove(json, '$.preferences.summaryPrefs')",
  );

  await device.restoreBackup(filePath);

  expect(device.summaries.prefsStore.getState().weekFeedIds).toBeNull();
});
