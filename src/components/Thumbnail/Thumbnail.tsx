import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { OPACITY, RADII, useColors } from '../../theme';

interface ThumbnailProps {
  imageUrl: string | null | undefined;
  /** The side of a square, or `wide` for a picture that spans its parent. */
  size: number | 'wide';
  isDimmed?: boolean;
  cornerRadius?: number;
  /** Shown when there is no image or it fails to load. Without it the thumbnail collapses. */
  fallback?: ReactNode;
  onError?: (imageUrl: string) => void;
}

const WIDE_ASPECT_RATIO = 2.1;

export function Thumbnail({
  imageUrl,
  size,
  isDimmed = false,
  cornerRadius = RADII.thumbnail,
  fallback = null,
  onError,
}: ThumbnailProps): ReactNode {
  const colors = useColors();
  // The URL is stored, not a flag, because lists recycle this component for other images.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (!imageUrl || imageUrl === failedUrl) return fallback;

  return (
    <Image
      source={imageUrl}
      recyclingKey={imageUrl}
      cachePolicy="memory-disk"
      accessibilityLabel=""
      onError={() => {
        setFailedUrl(imageUrl);
        onError?.(imageUrl);
      }}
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
