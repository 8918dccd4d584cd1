import type { ArticleDocument } from '../../src/articles/buildArticleDocument';
import { parseBlocks } from '../../src/articles/parseBlocks';
import { maskItem } from '../../src/narration/items/maskItem';
import { listLines } from '../../src/narration/items/segments';
import { learnSource } from '../../src/narration/learnSource';

interface Item extends Partial<ArticleDocument> {
  /** The HTML of the source's other stories, by their titles. */
  otherStories?: Record<string, string>;
}

export function maskHtml(html: string, { otherStories = {}, ...fields }: Item = {}) {
  const document: ArticleDocument = {
    title: 'Ferry',
    sourceName: 'Harbor Post',
    blocks: parseBlocks(html, 'https://harbor.test/'),
    isExcerpt: true,
    feedTextKind: 'story',
    translatedLanguage: null,
    ...fields,
  };
  const samples = Object.entries({ ...otherStories, [document.title]: html }).map(
    ([title, storyHtml]) => ({ title, openingHtml: storyHtml, closingHtml: storyHtml }),
  );
  return maskItem(document, 'en', learnSource(samples, 'en').boilerplateKeys);
}

export function listUnmaskedLines(html: string, item?: Item) {
  return listLines(maskHtml(html, item).blocks).map(({ text }) => text.replace(/ +/g, ' '));
}
