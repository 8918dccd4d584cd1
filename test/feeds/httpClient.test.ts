import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { Response as ReactNativeResponse } from 'whatwg-fetch';
import { createHttpClient } from '../../src/adapters/createHttpClient';
import { downloadDocument } from '../../src/feeds/fetching/downloadDocument';
import { createRequestSender } from '../../src/sync/clients/createRequestSender';

/** Runs `operation` with the URL of a loopback server that answers with `listener`. */
async function runWithServer<Result>(
  listener: RequestListener,
  operation: (url: string) => Promise<Result>,
) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  try {
    return await operation(`http://127.0.0.1:${port}/`);
  } finally {
    server.close().closeAllConnections();
  }
}

function downloadFromServer(listener: RequestListener, timeoutMs?: number) {
  return runWithServer(listener, (url) => downloadDocument(createHttpClient(), url, { timeoutMs }));
}

function sendSyncRequest(listener: RequestListener, headers = {}) {
  return runWithServer(listener, (url) =>
    createRequestSender(createHttpClient())({ url, headers }),
  );
}

afterEach(() => jest.restoreAllMocks());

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

test('applies one timeout to a chain of redirects', async () => {
  const redirectSlowly = (_request, response) =>
    setTimeout(() => response.writeHead(302, { location: '/' }).end(), 50);

  await expect(downloadFromServer(redirectSlowly, 200)).rejects.toMatchObject({ code: 'timeout' });
});

describe('with an AbortController that drops the reason, as React Native’s does', () => {
  beforeEach(() => {
    const { abort } = AbortController.prototype;
    jest.spyOn(AbortController.prototype, 'abort').mockImplementation(function () {
      abort.call(this);
    });
  });

  test('reports a timeout', async () => {
    await expect(downloadFromServer(() => {}, 100)).rejects.toMatchObject({ code: 'timeout' });
  });

  test('reports a cancellation', async () => {
    const controller = new AbortController();

    const result = runWithServer(
      () => controller.abort(),
      (url) => createHttpClient().get(url, { signal: controller.signal }),
    );

    await expect(result).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });
});

describe('a sync request', () => {
  test('does not reach the other server that a redirect names', async () => {
    const otherListener = jest.fn((_request, response) => response.end());

    const result = runWithServer(otherListener, (location) =>
      sendSyncRequest((_request, response) => response.writeHead(307, { location }).end()),
    );

    await expect(result).rejects.toMatchObject({ code: 'unsafeRedirect' });
    expect(otherListener).not.toHaveBeenCalled();
  });

  test('sends and receives a session cookie', async () => {
    const { headers } = await sendSyncRequest(
      (request, response) => response.setHeader('set-cookie', `${request.headers.cookie}2`).end(),
      { Cookie: 'session=1' },
    );

    expect(String(headers['set-cookie'])).toBe('session=12');
  });

  test('decodes UTF-8 with React Native’s Response', async () => {
    jest
      .spyOn(globalThis, 'Response')
      .mockImplementation((body, options) => new ReactNativeResponse(body, options));

    const { data } = await sendSyncRequest((_request, response) => response.end('["Küstenblatt"]'));

    expect(data).toEqual(['Küstenblatt']);
  });
});
