import { Image } from 'expo-image';

const BASE_83_DIGITS =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz#$%*+,-.:;=?@[]^_{|}~';
/** The encoder visits every pixel, and a cover has up to 3000 × 3000. */
const SAMPLE_SIZE = 32;

/** The third to sixth digits of a BlurHash are the image's average colour in sRGB. */
export async function readAverageColor(imageUrl: string): Promise<string> {
  const image = await Image.loadAsync(imageUrl, { maxWidth: SAMPLE_SIZE, maxHeight: SAMPLE_SIZE });
  const blurHash = await Image.generateBlurhashAsync(image, [1, 1]).finally(() => image.release());
  if (!blurHash) throw new Error('generateBlurhashAsync returned no hash');
  const color = [...blurHash.slice(2, 6)].reduce(
    (value, digit) => value * 83 + BASE_83_DIGITS.indexOf(digit),
    0,
  );
  return `#${color.toString(16).padStart(6, '0')}`;
}
