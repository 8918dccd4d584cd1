import type { ImageLoadEventData } from 'expo-image';
import { useState } from 'react';
import { useFailedImageUrls } from './useFailedImageUrls';

interface WideImage {
  /** An image is `wide` until it fails, or loads and proves `small`. */
  status: 'wide' | 'small' | 'missing';
  onLoad: (event: ImageLoadEventData) => void;
  onError: () => void;
}

/** In pixels. A narrower image would be blurred at the width of a column. */
const MIN_WIDE_IMAGE_WIDTH = 400;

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
      if (source.width < MIN_WIDE_IMAGE_WIDTH) setSmallUrl(imageUrl);
    },
    onError() {
      if (imageUrl !== null) addFailedUrl(imageUrl);
    },
  };
}
