import { getOrCreateFolder, listFolders } from '../../src/database/repositories/folderRepository';
import { summarizeImport } from '../../src/feeds/importOpml';
import { parseOpml } from '../../src/feeds/parseOpml';
import { buildSyntheticUrl } from '../../src/feeds/syntheticUrls';
import { restartTestApp } from '../support/createTestApp';
import { insertTestFeed } from '../support/libraryFixtures';
import {
  buildArticleItem,
  buildEpisodeItem,
  buildOpml,
  createFeedFixture,
  FEED_URL,
} from './feedFixtures';

const FEED_OUTLINE = `<outline xmlUrl="${FEED_URL}"/>`;

async function createOpmlFixture() {
  const fixture = await createFeedFixture();
  fixture.publishItems([buildArticleItem('Ferry')]);

  function importOutlines(outlines: string) {
    const bytes = Buffer.from(buildOpml(outlines));
    return fixture.service.importOpml({ byteCount: bytes.length, readBytes: async () => bytes });
  }

  return { ...fixture, importOutlines };
}

test('imports a feed into its folder, under the title in the file', async () => {
  const { database, importOutlines, listFeeds } = await createOpmlFixture();

  await importOutlines(
    `<outline text="News"><outline text="Mine" xmlUrl="${FEED_URL}"/></outline>`,
  );

  const [folder] = await listFolders(database);
  expect(await listFeeds()).toMatchObject([{ title: 'Mine', folderId: folder.id }]);
});

async function createInterruptedImport() {
  const fixture = await createOpmlFixture();
  await new Promise<void>((resolve) => {
    fixture.httpServer.setRoute(FEED_URL, () => new Promise(() => resolve()));
    void fixture.importOutlines(FEED_OUTLINE);
  });
  return fixture;
}

test('the refresh after a restart completes an interrupted import', async () => {
  const fixture = await createInterruptedImport();
  fixture.publishItems([buildArticleItem('Ferry')]);
  const { library } = await restartTestApp(fixture);

  await library.refreshLibrary();

  expect(await fixture.listArticles()).toMatchObject([{ title: 'Ferry' }]);
});

test('the report of an import that was resumed in the background survives a restart', async () => {
  const fixture = await createInterruptedImport();
  fixture.httpServer.setRoute(FEED_URL, { status: 404 });
  fixture.appLifecycle.setState({ isForeground: false });
  const { library } = await restartTestApp(fixture);
  await library.refreshLibrary();

  const { settingsStore } = await restartTestApp(fixture);

  expect(settingsStore.getState().resumedImportReport).toEqual({
    failedTitles: [new URL(FEED_URL).host],
  });
});

test('a restart does not repeat a completed import', async () => {
  const fixture = await createOpmlFixture();
  const { addedFeeds } = await fixture.importOutlines(FEED_OUTLINE);
  await fixture.library.deleteFeeds([addedFeeds[0].id]);
  const { library } = await restartTestApp(fixture);

  await library.refreshLibrary();

  expect(await fixture.listFeeds()).toEqual([]);
});

test('skips a feed that the file repeats', async () => {
  const { importOutlines } = await createOpmlFixture();

  const report = await importOutlines(FEED_OUTLINE + FEED_OUTLINE);

  expect(summarizeImport(report)).toBe('1 added, 1 skipped');
});

test.each([FEED_URL, 'https://moved.test/feed'])(
  'skips %s, which leads to a followed feed',
  async (url) => {
    const { httpServer, importOutlines, subscribeToItems } = await createOpmlFixture();
    httpServer.setRoute('https://moved.test/feed', {
      status: 301,
      headers: { location: FEED_URL },
    });
    await subscribeToItems([]);

    const report = await importOutlines(`<outline xmlUrl="${url}"/>`);

    expect(summarizeImport(report)).toBe('0 added, 1 skipped');
  },
);

test.each(['not a url', 'https://gone.test/', 'https://page.test/'])(
  'counts the entry %s as an error and adds the others',
  async (url) => {
    const { httpServer, importOutlines } = await createOpmlFixture();
    httpServer.setRoute('https://gone.test/', { status: 404 });
    httpServer.setRoute('https://page.test/', { body: '<html></html>' });

    const report = await importOutlines(`<outline xmlUrl="${url}"/>${FEED_OUTLINE}`);

    expect(summarizeImport(report)).toBe('1 added, 0 skipped, 1 error');
  },
);

test('adds a YouTube feed that answers 404', async () => {
  const { httpServer, importOutlines } = await createOpmlFixture();
  const url = 'https://www.youtube.com/feeds/videos.xml?channel_id=UCworkshop';
  httpServer.setRoute(url, { status: 404 });

  const report = await importOutlines(`<outline xmlUrl="${url}"/>`);

  expect(report.addedFeeds).toMatchObject([{ url, errorCode: 'notFound' }]);
});

test('completes a feed that was down during the import at the next refresh', async () => {
  const { service, httpServer, importOutlines, publishItems, listFeeds } =
    await createOpmlFixture();
  httpServer.setRoute(FEED_URL, { status: 503 });
  await importOutlines(FEED_OUTLINE);
  publishItems([buildEpisodeItem('Glacier')]);

  await service.refreshFeeds();

  expect(await listFeeds()).toMatchObject([{ title: 'Harbor Post', kind: 'podcast' }]);
});

test('exports the titles, URLs and folders that it imported', async () => {
  const { importOutlines, exportOpmlText } = await createOpmlFixture();
  const outlines = `<outline text="R&amp;D">
      <outline text="&quot;Tide&quot; &lt;3" xmlUrl="${FEED_URL}?a=1&amp;b=2"/>
    </outline>
    <outline text="Küstenblatt" xmlUrl="https://coast.test/feed"/>`;
  await importOutlines(outlines);

  const exported = await exportOpmlText();

  expect(parseOpml(Buffer.from(exported))).toEqual(parseOpml(Buffer.from(buildOpml(outlines))));
});

test('does not export a feed that exists only on a sync service', async () => {
  const { database, importOutlines, exportOpmlText } = await createOpmlFixture();
  await importOutlines(FEED_OUTLINE);
  await insertTestFeed(database, { title: 'Newsletter', url: buildSyntheticUrl(1, '7') });

  expect(await exportOpmlText()).not.toContain('Newsletter');
});

test('refuses to export an empty library', async () => {
  const { service } = await createOpmlFixture();

  await expect(service.exportOpml()).rejects.toThrow('no sources to export');
});

test('a round trip keeps an empty folder', async () => {
  const source = await createFeedFixture();
  await source.subscribeToItems([]);
  await getOrCreateFolder(source.database, 'Later');
  const bytes = Buffer.from(await source.exportOpmlText());
  const { service, database } = await createFeedFixture();

  await service.importOpml({ byteCount: bytes.length, readBytes: async () => bytes });

  expect(await listFolders(database)).toMatchObject([{ name: 'Later' }]);
});
