import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';
import type { ArticleImage } from '../../articles/blocks';
import { useImageUrisQuery } from '../../queries/imageQueries';

interface ArticleImageViewProps extends Pick<ImageProps, 'contentFit' | 'onLoad' | 'style'> {
  image: ArticleImage;
  /** The article whose saved copy of `image` is preferred. */
  articleId: number | undefined;
  /** Called when no source of the image loads. The component then renders nothing. */
  onFailure?: () => void;
}

export function ArticleImageView({
  image,
  articleId,
  onFailure,
  ...imageProps
}: ArticleImageViewProps): ReactNode {
  const [failureCount, setFailureCount] = useState(0);
  const { data: uris } = useImageUrisQuery(image, articleId);
  if (failureCount === uris?.length) return null;

  function tryNextUri(): void {
    setFailureCount(failureCount + 1);
    if (failureCount + 1 === uris?.length) onFailure?.();
  }

  return (
    <Image
      {...imageProps}
      source={uris?.[failureCount]}
      accessibilityLabel={image.alt}
      onError={tryNextUri}
    />
  );
}
