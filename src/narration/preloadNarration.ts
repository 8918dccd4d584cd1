import { loadLanguageDetector } from '../articles/detectLanguage';
import { parseBlocks } from '../articles/parseBlocks';
import { buildNarration } from './buildNarration';

const SAMPLE_HTML =
  '<h2>Ferry</h2><p>It left at 9:30. Fares: $5.</p><p>“It’s late,” said Dr. Ames. It’s full.</p>' +
  '<p>It sails 2-3 km/h (slowly) &amp; costs $1m. It’s 1/2 full [on Jan. 5] – or not…</p>' +
  '<p>We sail. We’re late.</p>';

/** Loads and compiles what narration needs at its first use, so that the first Play does not wait. */
export function preloadNarration(): void {
  loadLanguageDetector();
  const blocks = parseBlocks(SAMPLE_HTML);
  buildNarration(
    {
      title: 'Sample',
      sourceName: 'Earshot',
      blocks,
      isExcerpt: true,
      feedTextKind: 'story',
      translatedLanguage: null,
    },
    'en',
  );
}
