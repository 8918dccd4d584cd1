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
  const [{ width, height }, setSize] = useState({ width: image.width, height: image.height });
  const aspectRatio = width && height ? width / height : DEFAULT_ASPECT_RATIO;

  return (
    <>
      <Touchable
        aria-label={image.alt ? `View photo: ${image.alt}` : 'View photo'}
        onPress={onPress}
      >
        <ArticleImageView
          image={image}
          articleId={articleId}
          onLoad={({ source }) => setSize(source)}
          onFailure={onFailure}
          style={[styles.image, { aspectRatio, maxWidth: width || undefined }]}
        />
      </Touchable>
      <Caption text={image.caption} />
    </>
  );
}
