import { deviceFileStore } from '../../src/adapters/deviceFileStore';
import { File, Paths, streamResponse } from '../fakes/native/expoFileSystem';

jest.mock('react-native', () => jest.requireActual('../fakes/native/reactNative'));
jest.mock('expo-file-system', () => jest.requireActual('../fakes/native/expoFileSystem'));

const EPISODE = { directory: 'episodes', name: '1' } as const;

function* streamTruncatedResponse() {
  yield 'aud';
  throw new Error('unexpected end of stream');
}

test.each([
  ['https://audio.test/ep[12].mp3', 'https://audio.test/ep%5B12%5D.mp3'],
  ['https://audio.test/1.mp3?tags=a|b', 'https://audio.test/1.mp3?tags=a%7Cb'],
  ['https://audio.test/100%.mp3', 'https://audio.test/100%25.mp3'],
  ['https://audio.test/{é} ^.mp3?id={1}', 'https://audio.test/%7B%C3%A9%7D%20%5E.mp3?id=%7B1%7D'],
  ['https://audio.test/1.mp3#t=5#intro', 'https://audio.test/1.mp3'],
  [
    'https://audio.test/a%20b.mp3?ids[]=1&sig=x%2By',
    'https://audio.test/a%20b.mp3?ids[]=1&sig=x%2By',
  ],
  ['http://[2001:db8::1]:8080/1.mp3', 'http://[2001:db8::1]:8080/1.mp3'],
])('downloads %s as %s', async (url, expectedUrl) => {
  await deviceFileStore.downloadFile(EPISODE, url);

  expect(streamResponse).toHaveBeenLastCalledWith(expectedUrl);
});

test('a download replaces an existing file', async () => {
  await deviceFileStore.writeFile(EPISODE, 'old');

  const uri = await deviceFileStore.downloadFile(EPISODE, 'https://audio.test/1.mp3');

  expect(await new File(uri).text()).toBe('audio');
});

test('an interrupted download leaves no file', async () => {
  streamResponse.mockImplementationOnce(streamTruncatedResponse);

  const download = deviceFileStore.downloadFile(EPISODE, 'https://audio.test/1.mp3');

  await expect(download).rejects.toThrow('unexpected end of stream');
  expect(await deviceFileStore.getFileUri(EPISODE)).toBeNull();
  expect(Paths.cache.list()).toEqual([]);
});

test.each([
  ['clips', 'cache'],
  ['episodes', 'document'],
] as const)('stores %s in the %s directory', async (directory, expectedParent) => {
  const uri = await deviceFileStore.writeFile({ directory, name: '1' }, 'audio');

  expect(uri).toBe(new File(Paths[expectedParent], directory, '1').uri);
});

test('lists files with their sizes', async () => {
  await deviceFileStore.writeFile(EPISODE, 'audio');

  expect(await deviceFileStore.listFiles('episodes')).toEqual([{ name: '1', byteCount: 5 }]);
});

test('reads the header of a file', async () => {
  await deviceFileStore.writeFile(EPISODE, Uint8Array.of(1, 2, 3));

  expect(await deviceFileStore.readFileHeader(EPISODE, 2)).toEqual(Uint8Array.of(1, 2));
});

test('deleting a file twice succeeds', async () => {
  await deviceFileStore.writeFile(EPISODE, 'audio');
  await deviceFileStore.deleteFile(EPISODE);

  await deviceFileStore.deleteFile(EPISODE);

  expect(await deviceFileStore.getFileUri(EPISODE)).toBeNull();
});
