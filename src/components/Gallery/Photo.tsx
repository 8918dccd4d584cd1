import { type ReactNode, useState } from 'react';
import type { ArticleImage } from '../../articles/blocks';
import { ArticleImageView } from '../ArticleImageView';
import { Caption } from '../Caption';
import { Touchable } from '../Touchable';
import { DEFAULT_ASPECT_RATIO, useStyles } from './Gallery.styles';

interface PhotoProps {
  image: ArticleImage;
  articleId: number | undefined;
  onPress: () => void;
  onFailure: () => void;
}

/** An image in its own proportions, never wider than its pixels. */
export function Photo({ image, articleId, onPress, onFailure }: PhotoProps): ReactNode {
  const styles = useStyles();
  const [loadedSize, setLoadedSize] = useState<{ width: number; height: number } | null>(null);
  const { width, height } = loadedSize ?? image;
  const aspectRatio = width && height ? width / height : DEFAULT_ASPECT_RATIO;

  return (
    <>
      <Touchable
        kind="card"
        aria-label={image.alt ? `View photo: ${image.alt}` : 'View photo'}
        onPress={onPress}
      >
        <ArticleImageView
          image={image}
          articleId={articleId}
          onLoad={({ source }) => setLoadedSize(source)}
          onFailure={onFailure}
          style={[
            styles.image,
            loadedSize && styles.loadedImage,
            { aspectRatio, maxWidth: width || undefined },
          ]}
        />
      </Touchable>
      <Caption content={image.caption} />
    </>
  );
}
