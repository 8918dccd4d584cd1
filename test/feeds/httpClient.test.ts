import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { createHttpClient } from '../../src/adapters/createHttpClient';
import { downloadDocument } from '../../src/feeds/fetching/downloadDocument';

/** Downloads with the phone's client from a loopback server that answers with `listener`. */
async function downloadFromServer(listener: RequestListener, timeoutMs?: number) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  try {
    return await downloadDocument(createHttpClient(), `http://127.0.0.1:${port}/`, { timeoutMs });
  } finally {
    server.close().closeAllConnections();
  }
}

test('sees the status of a redirect', async () => {
  const download = await downloadFromServer((request, response) => {
    if (request.url === '/') response.writeHead(301, { location: '/moved' });
    response.end();
  });

  expect(download.permanentUrl).toMatch(/\/moved$/);
});

test('returns a body of many chunks unchanged', async () => {
  const body = 'Küstenblatt '.repeat(50_000);

  const { bytes } = await downloadFromServer((_request, response) => response.end(body));

  expect(Buffer.from(bytes).toString()).toBe(body);
});

test('refuses an endless body', async () => {
  const endlessBody = new Readable({ read: () => endlessBody.push(Buffer.alloc(65_536)) });

  const download = downloadFromServer((_request, response) => endlessBody.pipe(response));

  await expect(download).rejects.toMatchObject({ code: 'tooLarge' });
});

test('times out on a body that stalls', async () => {
  const download = downloadFromServer((_request, response) => response.write('<rss>'), 100);

  await expect(download).rejects.toMatchObject({ code: 'timeout' });
});
