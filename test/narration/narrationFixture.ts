import { parseBlocks } from '../../src/articles/parseBlocks';
import { buildNarration, type NarrationOptions } from '../../src/narration/buildNarration';

interface Story extends NarrationOptions {
  title?: string;
  sourceName?: string;
}

export function narrateHtml(
  html: string,
  { title = 'Ferry', sourceName = 'Harbor Post', ...options }: Story = {},
) {
  const blocks = parseBlocks(html, 'https://harbor.test/');
  const document = { title, sourceName, blocks, isExcerpt: false, translatedLanguage: null };
  return buildNarration(document, 'en', { language: 'en', ...options });
}

export function listUtteranceTexts(html: string, story?: Story) {
  return narrateHtml(html, story).utterances.map(({ text, tone }) => (tone ? `(${tone})` : text));
}

export function listBodyTexts(html: string, story?: Story) {
  return listUtteranceTexts(html, story).slice(1);
}
