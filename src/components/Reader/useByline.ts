import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { useClockText } from '../../hooks/useClockText';
import { useListeningTime } from '../../hooks/useListeningTime';
import { formatDay, formatTime, joinMetadata } from '../../utils/formatting';

function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** Returns the author, the date and, once the length of the text is known, the listening time. */
export function useByline(article: ArticleDetail): string {
  const { author, content, feed, publishedAt } = article;
  const duration = useListeningTime({ ...article, feedSpeed: feed.voiceSpeed });
  const day = useClockText(() => formatDay(publishedAt));
  const translationLabel =
    content.translationEngine === 'google' ? 'Powered by Google Translate' : 'Translated';
  return joinMetadata(
    author,
    preventWrapping(`${day}, ${formatTime(publishedAt)}`),
    duration && preventWrapping(`${duration} listen`),
    content.translationActive && preventWrapping(translationLabel),
  );
}
