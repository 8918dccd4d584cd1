import type { ArticleDocument } from '../../articles/buildArticleDocument';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import type { FullTextState } from './useFullText';

export interface ArticleContentProps {
  article: ArticleDetail;
  /** The text on screen, which during a selection or a translation can be older than `article`. */
  document: ArticleDocument;
  fullText: FullTextState;
}
