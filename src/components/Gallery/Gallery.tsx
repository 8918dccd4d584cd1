import { type ReactNode, useState } from 'react';
import type { ArticleImage } from '../../articles/blocks';
import { useFailedImageUrls } from '../../hooks/useFailedImageUrls';
import { ImageViewer } from '../ImageViewer';
import { Carousel } from './Carousel';
import { MissingPhotos } from './MissingPhotos';
import { Photo } from './Photo';

interface GalleryProps {
  images: ArticleImage[];
  articleId: number | undefined;
}

/** One photo or a row of them, which open in the viewer. A failed one is retried on reconnection. */
export function Gallery({ images: allImages, articleId }: GalleryProps): ReactNode {
  const [failedUrls, addFailedUrl] = useFailedImageUrls();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  const images = allImages.filter((image) => !failedUrls.includes(image.url));
  const [firstImage] = images;
  if (!firstImage) return <MissingPhotos images={allImages} />;

  function removeImage({ url }: ArticleImage): void {
    addFailedUrl(url);
  }

  return (
    <>
      {images.length === 1 ? (
        <Photo
          key={firstImage.url}
          image={firstImage}
          articleId={articleId}
          onPress={() => setViewerIndex(0)}
          onFailure={() => removeImage(firstImage)}
        />
      ) : (
        <Carousel
          images={images}
          articleId={articleId}
          onPress={setViewerIndex}
          onFailure={removeImage}
        />
      )}
      {viewerIndex !== null && (
        <ImageViewer
          images={images}
          articleId={articleId}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}
