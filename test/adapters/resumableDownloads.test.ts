import { deviceFileStore } from '../../src/adapters/deviceFileStore';
import { File, remoteFile } from '../fakes/native/expoFileSystem';
import { Platform } from '../fakes/native/reactNative';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/native/expoFileSystem'));
jest.mock('react-native', () => jest.requireActual('../fakes/native/reactNative'));

const EPISODE = { directory: 'episodes', name: '1.mp3' } as const;

/** Returns the downloaded text. */
async function downloadEpisode({
  validator = remoteFile.etag,
  url = 'https://audio.test/1.mp3',
  ...options
} = {}) {
  const version = { validator, byteCount: remoteFile.content.length };
  return new File(await deviceFileStore.downloadFile(EPISODE, url, { ...options, version })).text();
}

async function abortAfterSixBytes() {
  const controller = new AbortController();
  const onProgress = ({ bytesWritten }) => bytesWritten === 6 && controller.abort();
  await expect(downloadEpisode({ signal: controller.signal, onProgress })).rejects.toThrow(
    'paused',
  );
}

describe.each([
  ['android', 5],
  ['ios', 6],
])('on %s', (os, expectedOffset) => {
  beforeEach(() => {
    Platform.OS = os;
  });

  test('an aborted download continues where it stopped', async () => {
    await abortAfterSixBytes();

    expect(await downloadEpisode()).toBe('0123456789');
    expect(remoteFile.requests).toMatchObject([{ offset: 0 }, { offset: expectedOffset }]);
  });

  test('a changed file is downloaded whole', async () => {
    await abortAfterSixBytes();
    Object.assign(remoteFile, { content: 'abcdefghij', etag: '"2"' });

    expect(await downloadEpisode()).toBe('abcdefghij');
    expect(await deviceFileStore.listFiles('partials')).toEqual([]);
  });

  test('a file that changes after its version was read is downloaded whole', async () => {
    await abortAfterSixBytes();
    Object.assign(remoteFile, { content: 'abcdefghij', etag: '"2"' });

    expect(await downloadEpisode({ validator: '"1"' })).toBe('abcdefghij');
  });

  test('a host that ignores ranges sends the whole file', async () => {
    await abortAfterSixBytes();
    remoteFile.acceptsRanges = false;

    expect(await downloadEpisode()).toBe('0123456789');
  });
});

test('on android, a download continues after a lost connection', async () => {
  remoteFile.failureOffset = 6;
  await expect(downloadEpisode()).rejects.toThrow('unexpected end of stream');
  remoteFile.failureOffset = null;

  expect(await downloadEpisode()).toBe('0123456789');
  expect(remoteFile.requests[1]).toMatchObject({ offset: 5 });
});

test('a login is sent as a header, not in the URL', async () => {
  await downloadEpisode({ url: 'https://ada:s%C3%A9%40@audio.test/1.mp3' });

  expect(remoteFile.requests).toMatchObject([
    {
      url: 'https://audio.test/1.mp3',
      headers: { Authorization: `Basic ${Buffer.from('ada:sé@').toString('base64')}` },
    },
  ]);
});
