import { createHttpClient } from '../../src/adapters/createHttpClient';

/**
 * After an error that precedes the first read, `NativeResponse.startStreaming` sends no event, and
 * `FetchResponse.finalize` has removed the listener of the signal.
 */
function failBeforeFirstRead(onRead = () => {}) {
  const body = new ReadableStream({ pull: onRead }, { highWaterMark: 0 });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body));
}

afterEach(() => jest.restoreAllMocks());

test('a connection that fails before the first read times out', async () => {
  failBeforeFirstRead();

  const request = createHttpClient().get('https://feeds.test/', { timeout: 20 });

  await expect(request).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

test('a connection that fails before the first read can be cancelled', async () => {
  const controller = new AbortController();
  failBeforeFirstRead(() => controller.abort());

  const request = createHttpClient().get('https://feeds.test/', { signal: controller.signal });

  await expect(request).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});
