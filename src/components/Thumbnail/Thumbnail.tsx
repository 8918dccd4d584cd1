import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { RADII, useColors } from '../../theme';

interface ThumbnailProps {
  imageUrl: string | null | undefined;
  size: number;
  cornerRadius?: number;
  /** Shown when there is no image or it fails to load. Without it the thumbnail collapses. */
  fallback?: ReactNode;
}

export function Thumbnail({
  imageUrl,
  size,
  cornerRadius = RADII.thumbnail,
  fallback = null,
}: ThumbnailProps): ReactNode {
  const colors = useColors();
  // The URL is stored, not a flag, because lists recycle this component for other images.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (!imageUrl || imageUrl === failedUrl) return fallback;

  return (
    <Image
      source={imageUrl}
      recyclingKey={imageUrl}
      accessibilityLabel=""
      onError={() => setFailedUrl(imageUrl)}
      style={{
        width: size,
        height: size,
        borderRadius: cornerRadius,
        backgroundColor: colors.surfaceVariant,
      }}
    />
  );
}
