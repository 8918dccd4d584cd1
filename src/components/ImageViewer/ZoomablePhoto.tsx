import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import type { ArticleImage } from '../../articles/blocks';
import { ArticleImageView } from '../ArticleImageView';
import { styles } from './ImageViewer.styles';

interface ZoomablePhotoProps {
  image: ArticleImage;
  articleId: number | undefined;
  width: number;
  height: number;
}

/** With `allowDownscaling={false}` there is no bound, and Android crashes past 25 megapixels. */
const MAX_DECODED_PIXEL_COUNT = 20_000_000;
export const MAX_ZOOM_SCALE = 4;

/** An image is decoded at the size of its view, so a larger view, scaled down, stays sharp in a zoom. */
export function ZoomablePhoto({ width, height, ...imageProps }: ZoomablePhotoProps): ReactNode {
  const pixelCount = width * height * PixelRatio.get() ** 2;
  const factor = Math.min(MAX_ZOOM_SCALE, Math.sqrt(MAX_DECODED_PIXEL_COUNT / pixelCount));
  return (
    <View style={[styles.page, { width, height }]}>
      <ArticleImageView
        {...imageProps}
        contentFit="contain"
        style={{
          width: width * factor,
          height: height * factor,
          transform: [{ scale: 1 / factor }],
        }}
      />
    </View>
  );
}
