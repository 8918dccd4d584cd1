import type { ComponentProps, ReactNode } from 'react';
import type { ArticleListItem } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { Thumbnail } from '../Thumbnail';

interface ArticleThumbnailProps extends Pick<
  ComponentProps<typeof Thumbnail>,
  'size' | 'cornerRadius' | 'onError' | 'onLoad'
> {
  article: ArticleListItem;
}

export function ArticleThumbnail({ article, ...thumbnailProps }: ArticleThumbnailProps): ReactNode {
  const { articles } = useServices();
  return (
    <Thumbnail
      {...thumbnailProps}
      imageUrl={article.imageUrl}
      isDimmed={article.read}
      findSavedUri={(imageUrl) => articles.findSavedImageUri(article.id, imageUrl)}
    />
  );
}
