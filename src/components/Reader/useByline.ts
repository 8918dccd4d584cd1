import { format } from 'date-fns/format';
import { needsExtraction } from '../../articles/buildArticleDocument';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { useSpeechDuration } from '../../hooks/useSpeechDuration';
import { formatDay, joinMetadata } from '../../utils/formatting';

function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** Returns the author, the date and, once the length of the text is known, the listening time. */
export function useByline(article: ArticleDetail): string {
  const { author, content, publishedAt, videoOnly, wordCount } = article;
  const duration = useSpeechDuration(wordCount);
  const hasFullText = !needsExtraction(article) && !videoOnly && wordCount > 0;
  const translationLabel =
    content.translationEngine === 'google' ? 'Powered by Google Translate' : 'Translated';
  return joinMetadata(
    author,
    preventWrapping(`${formatDay(publishedAt)}, ${format(publishedAt, 'HH:mm')}`),
    hasFullText && preventWrapping(`${duration} listen`),
    content.translationActive && preventWrapping(translationLabel),
  );
}
