import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { OPACITY, RADII, useColors } from '../../theme';

interface ThumbnailProps extends Pick<ImageProps, 'onLoad'> {
  imageUrl: string | null | undefined;
  /** The side of a square, or `wide` for a picture that spans its parent. */
  size: number | 'wide';
  isDimmed?: boolean;
  cornerRadius?: number;
  /** Shown when there is no image or it fails to load. Without it the thumbnail collapses. */
  fallback?: ReactNode;
  /** Resolves to a local copy of `imageUrl`, which is shown if `imageUrl` fails to load. */
  findSavedUri?: (imageUrl: string) => Promise<string | null>;
  onError?: () => void;
}

const WIDE_ASPECT_RATIO = 2.1;

export function Thumbnail({
  imageUrl,
  size,
  isDimmed = false,
  cornerRadius = RADII.thumbnail,
  fallback = null,
  findSavedUri,
  onError,
  onLoad,
}: ThumbnailProps): ReactNode {
  const colors = useColors();
  // The URL is stored, not a flag, because lists recycle this component for other images.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const [savedCopy, setSavedCopy] = useState<{ url: string; uri: string } | null>(null);
  if (!imageUrl || imageUrl === failedUrl) return fallback;
  const source = savedCopy?.url === imageUrl ? savedCopy.uri : imageUrl;

  async function handleError(url: string): Promise<void> {
    const uri = source === url && (await findSavedUri?.(url));
    if (uri) {
      setSavedCopy({ url, uri });
      return;
    }
    setFailedUrl(url);
    onError?.();
  }

  return (
    <Image
      source={source}
      recyclingKey={imageUrl}
      cachePolicy="memory-disk"
      accessibilityLabel=""
      onError={() => void handleError(imageUrl)}
      onLoad={onLoad}
      style={{
        ...(size === 'wide'
          ? { width: '100%', aspectRatio: WIDE_ASPECT_RATIO }
          : { width: size, height: size }),
        opacity: isDimmed ? OPACITY.pressed : 1,
        borderRadius: cornerRadius,
        backgroundColor: colors.surfaceVariant,
      }}
    />
  );
}
