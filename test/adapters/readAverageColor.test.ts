import { readAverageColor } from '../../src/adapters/readAverageColor';
import { Image, loadedImage } from '../fakes/native/expoImage';

jest.mock('expo-image', () => jest.requireActual('../fakes/native/expoImage'));

const COVER_URL = 'https://slow.test/cover.png';

test('decodes the average colour of the image’s BlurHash', async () => {
  expect(await readAverageColor(COVER_URL)).toBe('#974695');
});

test('releases the image if it cannot be encoded', async () => {
  loadedImage.release.mockClear();
  Image.generateBlurhashAsync.mockRejectedValueOnce(new Error('Unable to generate blurhash'));

  await expect(readAverageColor(COVER_URL)).rejects.toThrow();

  expect(loadedImage.release).toHaveBeenCalledTimes(1);
});
