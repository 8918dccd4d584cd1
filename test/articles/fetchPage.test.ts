import { createArticleFixture, EXTRACT_URL, EXTRACTED_PAGE } from './articleFixture';

const PAGE_URL = 'https://harbor.test/ferry';
const PAGE_HTML = '<article>The ferry left on time.</article>';

/** The server extracts any posted HTML, and fails for a URL with the code of its host. */
async function createRefusalFixture(codesByHost: Record<string, string>) {
  const fixture = await createArticleFixture();
  const { articles, httpServer, insertArticle, loadArticle } = fixture;
  httpServer.setRoute(PAGE_URL, { body: PAGE_HTML });
  httpServer.setRoute(EXTRACT_URL, ({ body }) => {
    const { url, html } = JSON.parse(body!);
    return html
      ? { body: EXTRACTED_PAGE }
      : { status: 502, body: { code: codesByHost[new URL(url).host] } };
  });
  return {
    httpServer,
    listContactedHosts: () => httpServer.requests.map(({ url }) => url.host),
    async openArticle(url: string) {
      const id = await insertArticle({ url });
      await articles.fetchFullText(id);
      return loadArticle(id);
    },
  };
}

test('posts the HTML of a page whose publisher refuses the server', async () => {
  const { httpServer, openArticle } = await createRefusalFixture({
    'harbor.test': 'publisherRefused',
  });

  const article = await openArticle(PAGE_URL);

  expect(JSON.parse(httpServer.requests.at(-1)!.body!)).toEqual({ url: PAGE_URL, html: PAGE_HTML });
  expect(article.content.fullHtml).toBe(EXTRACTED_PAGE.html);
});

test('sends the login of an address only to its site', async () => {
  const url = 'https://ada:secret@harbor.test/ferry';
  const { httpServer, openArticle } = await createRefusalFixture({ 'harbor.test': 'noArticle' });

  await openArticle(url);

  const requestsWithLogin = httpServer.requests.filter((request) =>
    JSON.stringify(request).includes('secret'),
  );
  expect(requestsWithLogin.map((request) => request.url.href)).toEqual([url]);
});

test.each([
  ['https://router.test/admin', 'addressNotAllowed'],
  ['https://ada:secret@router.test/admin', 'addressNotAllowed'],
  ['https://ada:secret@router.test/admin', 'fetchFailed'],
])('does not fetch %s after %s', async (url, code) => {
  const { listContactedHosts, openArticle } = await createRefusalFixture({ 'router.test': code });

  await openArticle(url);

  expect(listContactedHosts()).not.toContain('router.test');
});

test('does not follow a redirect to a host that is not public', async () => {
  const { httpServer, listContactedHosts, openArticle } = await createRefusalFixture({
    'harbor.test': 'publisherRefused',
    'router.test': 'addressNotAllowed',
  });
  httpServer.setRoute(PAGE_URL, { status: 302, headers: { location: 'http://router.test/admin' } });

  await openArticle(PAGE_URL);

  expect(listContactedHosts()).not.toContain('router.test');
});

test.each([
  [{ status: 403 }, 'publisherRefused'],
  [{ headers: { 'content-type': 'application/pdf' } }, 'unsupportedContent'],
])('records the response %j to the device as %s', async (response, extractErrorCode) => {
  const { httpServer, openArticle } = await createRefusalFixture({
    'harbor.test': 'publisherRefused',
  });
  httpServer.setRoute(PAGE_URL, response);

  expect(await openArticle(PAGE_URL)).toMatchObject({ extractState: 'failed', extractErrorCode });
});
