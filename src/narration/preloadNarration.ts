import { loadLanguageDetector } from '../articles/detectLanguage';
import { parseBlocks } from '../articles/parseBlocks';
import { buildNarration } from './buildNarration';
import { getPatterns } from './omissions/lexicons/getPatterns';
import { segmentSentences } from './segmentSentences';
import { cleanSpokenText } from './wording/cleanSpokenText';

/**
 * Texts that reach the common rules. An engine may compile a pattern at its first use, and again for
 * the first text with a character outside Latin-1, so each kind occurs in both forms.
 */
const SAMPLE_TEXTS = [
  'We sail at 9:30, said Dr. Ames. Book now.',
  'It sails 2-3 km/h (slowly) & costs $1m. It is 1/2 full [on Jan. 5]!',
].flatMap((text) => [text, text.replaceAll(' ', '’ ')]);

function narrateSample(text: string, language: string): void {
  const document = {
    title: 'Sample',
    sourceName: '',
    blocks: parseBlocks(
      `<h2>Ferry</h2><p>${text}</p><p>See <a href="https://a.test">it</a>. ${text}</p>`,
    ),
    isExcerpt: true,
    feedTextKind: 'story' as const,
    translatedLanguage: null,
  };
  buildNarration(document, language, { language });
}

/**
 * Loads and compiles what narration in `language` needs, so that the first Play does not wait. It
 * awaits `yieldToEventLoop` between the steps, so that input is handled meanwhile.
 */
export async function preloadNarration(
  language: string,
  yieldToEventLoop: () => Promise<void>,
): Promise<void> {
  const steps = [
    ...SAMPLE_TEXTS.flatMap((text) => [
      () => segmentSentences(text, language),
      () => cleanSpokenText(text, language),
      () => Object.values(getPatterns(language)).map((pattern) => pattern.test(text)),
      () => narrateSample(text, language),
    ]),
    loadLanguageDetector,
  ];
  for (const runStep of steps) {
    runStep();
    await yieldToEventLoop();
  }
}
