import { eq } from 'drizzle-orm';
import { listImages } from '../../src/articles/blocks';
import { articles as articleTable } from '../../src/database/schema';
import { SERVER_URL } from '../fakes/createFakeAdapters';
import { CAPTIVE_PORTAL_RESPONSE, IMAGE_RESPONSE } from '../fakes/createFakeHttpServer';
import { createArticleFixture } from './articleFixture';

const PUBLISHER_URL = 'https://harbor.test/dawn.jpg';
const CACHE_URL = `${SERVER_URL}/images/dawn?width=1280`;
const IMAGE_HTML = `<img src="${PUBLISHER_URL}" data-image-id="dawn">`;

test.each([CACHE_URL, PUBLISHER_URL])('prefers an image that was saved from %s', async (url) => {
  const { articles, httpServer, insertArticle, loadDocument } = await createArticleFixture();
  const id = await insertArticle({ excerptHtml: IMAGE_HTML });
  const [image] = listImages((await loadDocument(id)).blocks);
  httpServer.setRoute(url, IMAGE_RESPONSE);

  await articles.saveImages(id);

  expect(await articles.listImageUris(image!, id)).toEqual([
    expect.stringMatching(/^file:/),
    CACHE_URL,
    PUBLISHER_URL,
  ]);
});

test('downloads a repeated or already saved image once', async () => {
  const { articles, httpServer, insertArticle } = await createArticleFixture();
  const id = await insertArticle({ excerptHtml: `${IMAGE_HTML}Text${IMAGE_HTML}` });
  httpServer.setRoute(CACHE_URL, IMAGE_RESPONSE);

  await articles.saveImages(id);
  await articles.saveImages(id);

  expect(httpServer.requests).toHaveLength(1);
});

test('reports that an unreachable image was not saved', async () => {
  const { articles, insertArticle } = await createArticleFixture();

  expect(await articles.saveImages(await insertArticle({ excerptHtml: IMAGE_HTML }))).toBe(false);
});

test('deletes only the images of deleted articles', async () => {
  const { articles, database, fileStore, httpServer, insertArticle } = await createArticleFixture();
  const deletedId = await insertArticle({ excerptHtml: IMAGE_HTML });
  const keptId = await insertArticle({ excerptHtml: IMAGE_HTML });
  httpServer.setRoute(CACHE_URL, IMAGE_RESPONSE);
  await Promise.all([deletedId, keptId].map(articles.saveImages));
  await database.delete(articleTable).where(eq(articleTable.id, deletedId));

  await articles.deleteOrphanedImages();

  expect(await fileStore.listFiles('images')).toMatchObject([
    { name: expect.stringMatching(`^${keptId}-`) },
  ]);
});

test.each([
  ['a captive portal’s page', CAPTIVE_PORTAL_RESPONSE.body, 0],
  ['a page with an inline SVG logo', '<!doctype html><html><svg></svg></html>', 0],
  ['an SVG image', '<?xml version="1.0"?>\n<svg width="90"></svg>', 1],
])('stores only an image, given %s', async (_content, body, expectedCount) => {
  const { articles, fileStore, httpServer, insertArticle } = await createArticleFixture();
  httpServer.setRoute(CACHE_URL, { body });

  await articles.saveImages(await insertArticle({ excerptHtml: IMAGE_HTML }));

  expect(await fileStore.listFiles('images')).toHaveLength(expectedCount);
});

describe('a thumbnail that is not in the text', () => {
  const imageUrl = 'https://harbor.test/thumbnail.jpg';

  test('is saved', async () => {
    const { articles, httpServer, insertArticle } = await createArticleFixture();
    const id = await insertArticle({ excerptHtml: IMAGE_HTML, imageUrl });
    httpServer.setRoute(imageUrl, IMAGE_RESPONSE);

    await articles.saveImages(id);

    expect(await articles.findSavedImageUri(id, imageUrl)).toMatch(/^file:/);
  });

  test('does not fail the save when it is unreachable', async () => {
    const { articles, httpServer, insertArticle } = await createArticleFixture();
    const id = await insertArticle({ excerptHtml: IMAGE_HTML, imageUrl });
    httpServer.setRoute(CACHE_URL, IMAGE_RESPONSE);

    expect(await articles.saveImages(id)).toBe(true);
  });
});
