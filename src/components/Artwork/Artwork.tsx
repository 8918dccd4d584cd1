import type { ComponentProps, ReactNode } from 'react';
import { RADII } from '../../theme';
import { Thumbnail } from '../Thumbnail';
import { Monogram } from './Monogram';

interface ArtworkProps extends Pick<ComponentProps<typeof Thumbnail>, 'findSavedUri'> {
  /** The name of the feed or show, from which the monogram is made. */
  name: string;
  imageUrl: string | null | undefined;
  size: number;
}

/** A square icon or cover that becomes a monogram when its image is missing or fails. */
export function Artwork({ name, imageUrl, size, findSavedUri }: ArtworkProps): ReactNode {
  const cornerRadius = Math.min(RADII.thumbnail, size / 4);
  const monogram = <Monogram name={name} size={size} cornerRadius={cornerRadius} />;
  return (
    <Thumbnail
      imageUrl={imageUrl}
      size={size}
      cornerRadius={cornerRadius}
      fallback={monogram}
      findSavedUri={findSavedUri}
    />
  );
}
