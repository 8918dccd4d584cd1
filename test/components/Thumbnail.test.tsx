import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Thumbnail } from '../../src/components/Thumbnail';

const IMAGE_URL = 'https://harbor.test/dawn.jpg';
const SAVED_URI = 'file:///images/dawn';

function failImageLoad() {
  return act(async () => screen.UNSAFE_getByType(Image).props.onError());
}

test('shows the saved copy of an image that fails to load', async () => {
  render(<Thumbnail imageUrl={IMAGE_URL} size={40} findSavedUri={async () => SAVED_URI} />);

  await failImageLoad();

  expect(screen.UNSAFE_getByType(Image).props.source).toBe(SAVED_URI);
});

test('collapses without a saved copy', async () => {
  render(<Thumbnail imageUrl={IMAGE_URL} size={40} findSavedUri={async () => null} />);

  await failImageLoad();

  expect(screen.toJSON()).toBeNull();
});

test('collapses when the saved copy fails too', async () => {
  render(<Thumbnail imageUrl={IMAGE_URL} size={40} findSavedUri={async () => SAVED_URI} />);

  await failImageLoad();
  await failImageLoad();

  expect(screen.toJSON()).toBeNull();
});
