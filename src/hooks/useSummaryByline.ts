import type { Summary } from '../types';
import { countWords } from '../utils/countWords';
import { formatCount, formatDay, joinMetadata } from '../utils/formatting';
import { useSpeechDuration } from './useSpeechDuration';

/** "Today · 12 stories · 3 min listen". */
export function useSummaryByline({ articleIds, createdAt, text }: Summary): string {
  const duration = useSpeechDuration(countWords(text));
  return joinMetadata(
    formatDay(createdAt),
    formatCount(articleIds.length, 'story', 'stories'),
    `${duration} listen`,
  );
}
