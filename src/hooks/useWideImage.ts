import type { ImageLoadEventData } from 'expo-image';
import { useState } from 'react';
import { PixelRatio } from 'react-native';
import { useFailedImageUrls } from './useFailedImageUrls';

interface WideImage {
  /** An image is `wide` until it fails, or loads and proves `small`. */
  status: 'wide' | 'small' | 'missing';
  onLoad: (event: ImageLoadEventData) => void;
  onError: () => void;
}

/** In pixels. A narrower image would be blurred at the width of a column. */
const MIN_WIDE_IMAGE_WIDTH = 400;
/** In points, on the narrowest phone. */
const MIN_COLUMN_WIDTH = 280;

/** Decides whether `imageUrl` can span a column, from the events of the image that shows it. */
export function useWideImage(imageUrl: string | null): WideImage {
  const [failedUrls, addFailedUrl] = useFailedImageUrls();
  // The URL is stored, not a flag, because lists recycle a component for other images.
  const [smallUrl, setSmallUrl] = useState<string | null>(null);

  function getStatus(): WideImage['status'] {
    if (imageUrl === null || failedUrls.includes(imageUrl)) return 'missing';
    return imageUrl === smallUrl ? 'small' : 'wide';
  }

  return {
    status: getStatus(),
    onLoad({ source }) {
      // Android reports the width after downscaling to the view, which is narrow at a low density.
      const columnWidth = PixelRatio.getPixelSizeForLayoutSize(MIN_COLUMN_WIDTH);
      if (source.width < Math.min(MIN_WIDE_IMAGE_WIDTH, columnWidth)) setSmallUrl(imageUrl);
    },
    onError() {
      if (imageUrl !== null) addFailedUrl(imageUrl);
    },
  };
}
