import { sortBy } from 'es-toolkit/array';
import type { RawTranscript } from './rawFeed';

/** The MIME types and extensions of timed transcripts, from the most exact times to the least. */
const FORMAT_PATTERNS = [
  /[./]json(?:$|[;?#])/i,
  /[./]vtt(?:$|[;?#])/i,
  /(?:[./]srt|subrip)(?:$|[;?#])/i,
];

/** Prefers a transcript in `feedLanguage`, which is also the language of one that declares none. */
export function chooseTranscriptUrl(
  transcripts: RawTranscript[],
  feedLanguage = '',
): string | undefined {
  const candidates = transcripts.flatMap(({ url = '', type = '', language = feedLanguage }) => {
    const formatIndex = FORMAT_PATTERNS.findIndex(
      (pattern) => pattern.test(type) || pattern.test(url),
    );
    const isTranslation =
      language.slice(0, 2).toLowerCase() !== feedLanguage.slice(0, 2).toLowerCase();
    return url && formatIndex >= 0 ? { url, formatIndex, isTranslation } : [];
  });
  return sortBy(candidates, ['isTranslation', 'formatIndex'])[0]?.url;
}
