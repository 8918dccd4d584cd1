import { getDocumentAsync } from 'expo-document-picker';
import { systemFileExchange } from '../../src/adapters/systemFileExchange';
import { File, Paths } from '../fakes/native/expoFileSystem';
import { shareAsync } from '../fakes/native/expoSharing';
import { Platform } from '../fakes/native/reactNative';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-file-system', () => jest.requireActual('../fakes/native/expoFileSystem'));
jest.mock('expo-sharing', () => jest.requireActual('../fakes/native/expoSharing'));
jest.mock('react-native', () => jest.requireActual('../fakes/native/reactNative'));

test('returns null when the user cancels the picker', async () => {
  expect(await systemFileExchange.pickFile()).toBeNull();
});

test('reads a picked file whose provider reports no size', async () => {
  const copy = new File(Paths.cache, 'copy');
  copy.write(Uint8Array.of(1, 2, 3));
  const assets = [{ name: 'feeds.opml', uri: copy.uri }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });

  const file = await systemFileExchange.pickFile();

  expect(file).toMatchObject({ name: 'feeds.opml', byteCount: 3 });
  expect(await file!.readBytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test.each([
  ['android', false],
  ['ios', true],
])('on %s, copyToCacheDirectory is %s', async (platform, copyToCacheDirectory) => {
  Platform.OS = platform;

  await systemFileExchange.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory });
});

test('shares a file under its name and type', async () => {
  const file = { name: 'feeds.opml', uri: 'file:///exports/1', mimeType: 'text/xml' };

  await systemFileExchange.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'text/xml',
    dialogTitle: 'feeds.opml',
  });
});
